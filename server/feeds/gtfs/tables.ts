import { type Loss, readGoodRows } from '../csv/bad-rows';
import type { Column } from '../csv/column';
import type { Table, TableReader } from '../csv/table';
import { FeedError, RowError } from '../feed-error';
import { type Finding, note } from '../import-report';
import type { Reading } from './feed';

type Tables = Pick<Reading, 'archive' | 'report'>;

/** Reads a table that a feed may leave out. A bad row costs that row. */
export async function readRows({ archive, report }: Tables, name: string, reader: TableReader): Promise<Loss> {
  return archive.has(name) ? readGoodRows(archive.file(name), report, reader) : { lost: 0, total: 0 };
}

/** The same, for a table that must be there and have rows. */
export async function readRequiredRows({ archive, report }: Tables, name: string, reader: TableReader): Promise<Loss> {
  const rows = await readGoodRows(archive.file(name), report, reader);
  if (rows.total === 0) throw new FeedError(archive.nameOf(name), null, 'it has no rows');
  return rows;
}

/** The same, for a table without which every trip still runs as stated. A bad header costs the table. */
export async function readExtraRows(reading: Tables, name: string, reader: TableReader): Promise<Loss> {
  return readRows(reading, name, reader).catch((error: unknown) => {
    if (!(error instanceof RowError)) throw error;
    note(reading.report.skipped, error.file, 'table that is of no use', `line ${error.line}: ${error.cause}`);
    return { lost: 0, total: 0 };
  });
}

/** All that has been skipped in this feed so far. */
export function skippedFrom({ archive, report }: Tables): Finding[] {
  return report.skipped.filter(({ file }) => file.startsWith(archive.nameOf('')));
}

/** Reads a cell that its row can do without. One of the wrong form is reported, and taken as blank. */
export function optionalCell<Value>(
  { report }: Tables,
  table: Table,
  name: string,
  read: (column: Column) => Value,
  blank: Value,
): () => Value {
  const column = table.optionalColumn(name);
  if (!table.has(name)) return () => blank;
  return () => {
    try {
      return column.isBlank() ? blank : read(column);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      note(
        report.mended,
        error.file,
        'cells with a fault, by taking them as blank',
        `line ${error.line}: ${error.cause}`,
      );
      return blank;
    }
  };
}

/** An address that is safe to link to. Feeds often leave the scheme out. */
export function webAddress(column: Column): string {
  const text = column.text().replace(/^www\./i, 'https://$&');
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) throw column.invalid('a web address');
  return text;
}
