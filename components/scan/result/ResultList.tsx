import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { ItemFormSheet } from "@/components/item/ItemFormSheet";
import { Button } from "@/components/ui/Button";
import type { ItemFields } from "@/domain/model";
import { sumMoney } from "@/domain/money";
import { getSightedItem, type DraftEntry } from "@/domain/scanDraft";
import { formatCount } from "@/domain/text";
import { useDraftEditor } from "@/hooks/scan/useDraftEditor";
import type { ScanResult } from "@/hooks/scan/useScanResult";
import { useToday } from "@/hooks/useClock";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import { LOCATION_PHRASES } from "../locationPhrases";
import { DraftCard } from "./DraftCard";
import { ResultSection } from "./ResultSection";
import { ResultSummary } from "./ResultSummary";
import { UnseenItems } from "./UnseenItems";

interface OpenForm {
  initialFields?: ItemFields;
  onSubmit(fields: ItemFields): Promise<boolean>;
}

export function ResultList({ result }: { result: ScanResult }) {
  const { scan, newEntries, knownEntries, unseenItems } = result;
  const today = useToday();
  const formatAmount = useMoneyFormat();
  const editor = useDraftEditor(scan.id);
  const [form, setForm] = useState<OpenForm | null>(null);
  const newValue = sumMoney(newEntries.map(({ row }) => row.estValue));
  const hasNewEntries = newEntries.length > 0;

  function openRowForm(rowId: string, initialFields?: ItemFields) {
    setForm({ initialFields, onSubmit: (fields) => editor.writeRow(rowId, fields) });
  }

  function openEntryForm(entry: DraftEntry) {
    const item = getSightedItem(entry);
    if (!item) return openRowForm(entry.row.id, entry.row);
    setForm({ initialFields: item, onSubmit: (fields) => editor.writePantryItem(item.id, fields) });
  }

  function renderEntry(entry: DraftEntry) {
    return (
      <DraftCard
        key={entry.row.id}
        entry={entry}
        scanLocation={scan.location}
        today={today}
        onEdit={() => openEntryForm(entry)}
        onDelete={() => editor.removeRow(entry.row)}
        onToggleAdditional={() => editor.toggleAdditional(entry.row)}
      />
    );
  }

  return (
    <>
      <ResultSummary scan={scan} today={today} />
      <ResultSection
        title="New"
        total={
          hasNewEntries
            ? `${formatCount(newEntries.length, "item")} · ${formatAmount(newValue)}`
            : "Nothing this time"
        }
      >
        {newEntries.map(renderEntry)}
        <Button
          label="Add a missed item"
          icon="add"
          variant="secondary"
          onPress={() => openRowForm(randomUUID())}
        />
      </ResultSection>
      {knownEntries.length > 0 && (
        <ResultSection
          title={`Already ${LOCATION_PHRASES[scan.location]}`}
          total={formatCount(knownEntries.length, "item")}
          description="These keep their dates and aren't added again."
        >
          {knownEntries.map(renderEntry)}
        </ResultSection>
      )}
      {unseenItems.length > 0 && <UnseenItems items={unseenItems} today={today} />}
      {form && (
        <ItemFormSheet {...form} initialLocation={scan.location} onClose={() => setForm(null)} />
      )}
    </>
  );
}
