/** Outside text goes to terminals and logs, where a control character would be obeyed. */
export function printable(text: string): string {
  return text.replace(/[^\P{Cc}\n\t]/gu, '\uFFFD');
}

/** A fault in outside data, for whoever supplied it to mend. The message reads "file, line 12: cause". */
export class FeedError extends Error {
  override readonly name = 'FeedError';

  constructor(
    readonly file: string,
    /** Counted from 1, as an editor does. Null when the fault is in the file as a whole. */
    readonly line: number | null,
    override readonly cause: string,
  ) {
    super(printable(`${file}${line === null ? '' : `, line ${line}`}: ${cause}`));
  }
}

/** A fault that need cost no more than the row that it is in. */
export class RowError extends FeedError {}

const CAUSES: Record<string, string> = { ENOENT: 'there is no such file', EISDIR: 'it is a folder, not a file' };

/** Blames a failure to open, read or unpack a file on that file. */
export function unreadable(file: string, error: unknown): FeedError {
  if (error instanceof FeedError) return error;
  const { code, message } = error as NodeJS.ErrnoException;
  return new FeedError(file, null, CAUSES[code ?? ''] ?? `it cannot be read (${message})`);
}
