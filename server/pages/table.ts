/** Columns that line up. Those from `firstSum` on hold numbers, and sit to the right. */
export function tableOf(rows: string[][], firstSum = Infinity): string {
  const widths = rows[0].map((_, column) => rows.reduce((most, row) => Math.max(most, row[column].length), 0));
  const padded = (cell: string, column: number): string =>
    column >= firstSum ? cell.padStart(widths[column]) : cell.padEnd(widths[column]);
  return rows.map((row) => row.map(padded).join('  ').trimEnd()).join('\n');
}
