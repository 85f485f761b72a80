/** Loads papaparse. Import this module with `import()`, so that launch does not wait. */
import { unparse } from "papaparse";

import { CATEGORY_LABELS } from "./labels";
import { OUTCOME_LABELS, type ReportRow } from "./weekReport";

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = "\uFEFF";

const HEADER = ["Date", "Item", "Outcome", "Category", "Quantity", "Value", "Currency", "Rescue"];

/** papaparse's default pattern misses multi-line cells, leading whitespace and full-width signs. */
const FORMULA_PATTERN = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

/** Returns RFC 4180 text with a header and one record for each of `rows`. */
export function formatWeekCsv(rows: readonly ReportRow[], currency: string): string {
  const valueFormat = createValueFormat(currency);
  const records = rows.map(({ date, outcome, item, rescueTitle }) => [
    date,
    item.name,
    OUTCOME_LABELS[outcome],
    CATEGORY_LABELS[item.category],
    item.quantity,
    valueFormat.format(item.estValue),
    currency,
    rescueTitle,
  ]);
  return BYTE_ORDER_MARK + unparse([HEADER, ...records], { escapeFormulae: FORMULA_PATTERN });
}

/** A plain decimal in every locale, with the decimals that `currency` has: 2.50 EUR, 300 JPY. */
function createValueFormat(currency: string): Intl.NumberFormat {
  const currencyFormat = new Intl.NumberFormat("en-US", { style: "currency", currency });
  const { minimumFractionDigits } = currencyFormat.resolvedOptions();
  return new Intl.NumberFormat("en-US", { minimumFractionDigits, useGrouping: false });
}
