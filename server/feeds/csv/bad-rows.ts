import { FeedError, RowError } from '../feed-error';
import { type Finding, type ImportReport, note } from '../import-report';
import { readTable, type TableReader } from './table';
import type { TableFile } from './table-file';

const BAD_ROWS = 'rows with a fault';
/** A file that starts with this many bad rows, and no good one, is in some other form. */
const HOPELESS_ROWS = 10_000;

export interface Loss {
  lost: number;
  total: number;
}

/** Too much is over a fifth. A small file may lose ten things if that leaves half, and any file may lose one. */
function misleads({ lost, total }: Loss): boolean {
  return lost > Math.max(1, Math.min(10, total / 2), total / 5);
}

/** Why things were skipped, for a refusal. */
export function causesIn(findings: readonly Finding[]): string {
  const causes = findings.map(({ file, what, count, examples: [first] }) => {
    if (first?.startsWith('line ')) return `${file}, ${first}${count > 1 ? ` (and ${count - 1} more)` : ''}`;
    return `${count} ${what}${first ? `, such as ${first}` : ''}`;
  });
  return causes.join('; ');
}

/** The one rule by which a file that can be read is refused. `things` is a plural, and `findings` say why they went. */
export function refuseIfMisleading(file: string, things: string, loss: Loss, findings: readonly Finding[]): void {
  if (!misleads(loss)) return;
  const share = `${Math.round((100 * loss.lost) / loss.total)}%`;
  const causes = findings.length > 0 ? `: ${causesIn(findings)}` : '';
  throw new FeedError(file, null, `${share} of its ${things} can't be used, so the rest would mislead${causes}`);
}

export function badRowsIn(report: ImportReport, file: string): Finding[] {
  return report.skipped.filter((finding) => finding.what === BAD_ROWS && finding.file === file);
}

/** Reads a table in which a bad row costs that row alone, and is reported. */
export async function readGoodRows(file: TableFile, report: ImportReport, reader: TableReader): Promise<Loss> {
  let lost = 0;
  const taken = await readTable(file, reader, ({ line, cause }, rowsTaken) => {
    note(report.skipped, file.name, BAD_ROWS, `line ${line}: ${cause}`);
    if (++lost === HOPELESS_ROWS && rowsTaken === 0) {
      throw new RowError(file.name, line, `${cause}, and no row above it can be used either`);
    }
  });
  return { lost, total: taken + lost };
}
