import Papa from 'papaparse';

export type Row = Record<string, string | number>;

/** Turns tables of rows into a feed's files. A table's columns are all those that any of its rows has. */
export function csvFiles(tables: Record<string, Row[]>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [
      name,
      Papa.unparse(rows, { columns: [...new Set(rows.flatMap(Object.keys))] }),
    ]),
  );
}
