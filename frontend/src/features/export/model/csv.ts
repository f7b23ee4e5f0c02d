import { decimalMarkOf } from '@dayfarer/core/money';
import type { LocaleSettings } from '@/shared/format/localeSettings';

/** Text, an exact decimal, or an empty cell. */
export type Cell = string | { decimal: string } | null;
type CsvLocale = Pick<LocaleSettings, 'languageTag' | 'regionCode'>;

/** Excel needs it to decode the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** Regions whose list separator is a semicolon although their decimal mark is a point. */
const SEMICOLON_REGIONS = ['CH', 'LI'];
const FORMULA_PREFIX = '[=+\\-@＝＋－＠]';
const FORMULA_AT_START = new RegExp(`^(?=[\\t\\r]|[\\s"]*${FORMULA_PREFIX})`);
const FORMULA_AFTER_DELIMITER = new RegExp(`([,;\\t\\r\\n])(?="*${FORMULA_PREFIX})`, 'g');

/** Serializes `rows` with the delimiter and decimal mark that spreadsheets expect in `locale`. */
export function formatCsv(rows: readonly (readonly Cell[])[], locale: CsvLocale): string {
  const decimalMark = decimalMarkOf(locale.languageTag);
  const usesSemicolon = decimalMark === ',' || SEMICOLON_REGIONS.includes(locale.regionCode ?? '');
  const delimiter = usesSemicolon ? ';' : ',';

  function formatCell(cell: Cell): string {
    if (cell === null) return '';
    if (typeof cell === 'string') return quoteField(escapeFormulas(cell));
    return cell.decimal.replace('.', decimalMark);
  }

  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCell).join(delimiter)}\r\n`).join('');
}

/**
 * A spreadsheet that expects a different delimiter ignores the quotes and splits inside `text`, so
 * a formula prefix after any delimiter is escaped too.
 */
function escapeFormulas(text: string): string {
  return text.replace(FORMULA_AT_START, "'").replace(FORMULA_AFTER_DELIMITER, '$1 ');
}

function quoteField(text: string): string {
  return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}
