import { type FeedError, RowError, unreadable } from '../feed-error';
import { Column } from './column';
import { ABSENT, CsvRows } from './csv-rows';
import type { TableFile } from './table-file';

/** A CSV file's header, and its current row. Column names match whatever their case, spaces, hyphens or underscores. */
export class Table {
  /** The header, as the file spells it. */
  readonly names: string[];
  private readonly keys: string[];

  constructor(
    readonly fileName: string,
    private readonly rows: CsvRows,
  ) {
    this.names = Array.from({ length: rows.cellCount }, (_, index) => new Column(rows, 'the header', index).text());
    this.keys = this.names.map(keyOf);
  }

  get line(): number {
    return this.rows.line;
  }

  has(name: string): boolean {
    return this.keys.includes(keyOf(name));
  }

  column(name: string): Column {
    if (this.has(name)) return this.optionalColumn(name);
    throw this.error(`there is no ${name} column in the header "${this.names.join(',').slice(0, 200)}"`);
  }

  /** Always blank where the file lacks it. */
  optionalColumn(name: string): Column {
    const index = this.keys.indexOf(keyOf(name));
    if (index !== this.keys.lastIndexOf(keyOf(name))) throw this.error(`there are two ${name} columns`);
    return new Column(this.rows, name, index === -1 ? ABSENT : index);
  }

  error(cause: string): RowError {
    return this.rows.error(cause);
  }

  /** For a fault that the whole file is refused for, such as passing a limit. */
  refusal(cause: string): FeedError {
    return this.rows.refusal(cause);
  }
}

/** Picks its columns from the header, and returns the function to call at each row, or null to read no further. */
export type TableReader = (table: Table) => (() => void) | null;

function keyOf(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

export async function* chunksOf(file: TableFile): AsyncGenerator<Buffer> {
  try {
    yield* file.open();
  } catch (error) {
    throw unreadable(file.name, error);
  }
}

/**
 * Streams a CSV file through a reader, and returns the number of rows that it took. An empty file has none.
 * A fault in a row below the header goes to `onBadRow`, and without that it is thrown.
 */
export async function readTable(
  file: TableFile,
  reader: TableReader,
  onBadRow?: (fault: RowError, rowsTaken: number) => void,
): Promise<number> {
  const rows = new CsvRows(file.name);
  let readRow: ReturnType<TableReader> | undefined;
  let count = 0;

  function readRows(read: () => void): void {
    while (rows.next()) {
      if (rows.cellCount > rows.width) {
        const cause = `the row has ${rows.cellCount} cells and the header ${rows.width}: put quotes round a cell with a comma in it`;
        throw rows.error(cause);
      }
      read();
      count++;
    }
  }

  function drain(): void {
    if (readRow === undefined && rows.next()) {
      rows.width = rows.cellCount;
      readRow = reader(new Table(file.name, rows));
    }
    while (readRow) {
      try {
        return readRows(readRow);
      } catch (error) {
        if (!onBadRow || !(error instanceof RowError)) throw error;
        onBadRow(error, count);
      }
    }
  }

  for await (const chunk of chunksOf(file)) {
    rows.push(chunk);
    drain();
    if (readRow === null) return 0;
  }
  rows.end();
  drain();
  return count;
}
