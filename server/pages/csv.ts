import Papa from 'papaparse';

/** Tells a spreadsheet that the file is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa's own pattern lets a formula through if it holds a line break. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

/** Text that a spreadsheet would run is marked as text. Give sums as numbers, so that a negative one stays a number. */
export function csvOf(headings: string[], rows: (string | number)[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse([headings, ...rows], { escapeFormulae: FORMULA })}\r\n`;
}
