import { destination as fileDestination, pino, type DestinationStream, type Logger } from 'pino';

/**
 * An error without its data. A failed query's message lists the values that it was given, and the
 * database's `detail` quotes the row, so only the innermost cause's message and the frames are kept.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  let root = error;
  while (root.cause instanceof Error) root = root.cause;
  return {
    type: root.name,
    code: 'code' in root ? root.code : undefined,
    message: root.message.replace(/[^\s<>"']+@[^\s<>"']+/g, '[address]'),
    frames: error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).trim(),
  };
}

const MOST_UNWRITTEN_BYTES = 1e7;

/** The log may lie on a disk that fills. Its lines then wait, or are dropped, and the server goes on. */
function standardOutput(): DestinationStream {
  return fileDestination({ sync: true, maxLength: MOST_UNWRITTEN_BYTES }).on('error', () => undefined);
}

/** JSON lines that hold no personal data. */
export function createLog(level: string, destination = standardOutput()): Logger {
  return pino({ level, base: undefined, serializers: { err: describeError, error: describeError } }, destination);
}
