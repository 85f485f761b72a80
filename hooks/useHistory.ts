import { useEffect, useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { useKitchen, useKitchenState } from "@/context/KitchenContext";
import { useServices } from "@/context/ServicesContext";
import type { HistoryEntry } from "@/domain/model";
import { filterByDateRange, type DateRange } from "@/domain/weekStats";
import { readShards } from "@/store/kitchenStorage";
import type { HistoryShard } from "@/store/storageFormat";

export const ALL_DATES: DateRange = { firstDate: "0000-01-01", lastDate: "9999-12-31" };

interface History {
  status: "loading" | "ready" | "failed";
  /** Oldest first. Until `status` is "ready", only the entries that are not archived. */
  entries: HistoryEntry[];
  retryLoad(): void;
}

interface ArchiveResult {
  shards: HistoryShard[];
  /** Null when the read failed. */
  entries: HistoryEntry[] | null;
}

/** Returns the history within a date range, reading only the shards that overlap it. */
export function useHistory({ firstDate, lastDate }: DateRange): History {
  const { storage } = useServices();
  const journal = useKitchen((kitchen) => kitchen.journal);
  const shards = useKitchenState(
    useShallow((state) =>
      state.shards.filter((shard) => shard.lastDate >= firstDate && shard.firstDate <= lastDate),
    ),
  );
  const [latestResult, setLatestResult] = useState<ArchiveResult | null>(null);
  const result = latestResult?.shards === shards ? latestResult : null;
  const isLoading = shards.length > 0 && result === null;

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    void readShards(storage, shards)
      .catch(() => null)
      .then((entries) => {
        if (isCurrent) setLatestResult({ shards, entries });
      });
    return () => {
      isCurrent = false;
    };
  }, [storage, shards, isLoading]);

  const entries = useMemo(
    () => filterByDateRange([...(result?.entries ?? []), ...journal], { firstDate, lastDate }),
    [result, journal, firstDate, lastDate],
  );

  const settledStatus = result?.entries === null ? "failed" : "ready";
  return {
    status: isLoading ? "loading" : settledStatus,
    entries,
    retryLoad: () => setLatestResult(null),
  };
}
