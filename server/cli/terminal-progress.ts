import type { OnProgress } from '../network/progress';

const QUIET_MS = { terminal: 100, file: 5000 };

/** Progress on standard error: one line rewritten on a terminal, and otherwise a line now and then. */
export function terminalProgress(): { onProgress: OnProgress; clear(): void } {
  const { stderr } = process;
  const clear = (): void => void (stderr.isTTY && stderr.write('\r\x1b[K'));
  let shown = { step: '', at: 0 };

  const onProgress: OnProgress = ({ step, bytesRead, totalBytes }) => {
    const now = performance.now();
    if (step === shown.step && now - shown.at < QUIET_MS[stderr.isTTY ? 'terminal' : 'file']) return;
    const megabytes = (bytes: number): string => (bytes / 1e6).toFixed(1);
    const goesOn = step === shown.step && bytesRead;
    const amount = goesOn ? `: ${megabytes(bytesRead)}${totalBytes ? ` of ${megabytes(totalBytes)}` : ''} MB` : '';
    shown = { step, at: now };
    clear();
    stderr.write(stderr.isTTY ? `${step}${amount}`.slice(1 - stderr.columns) : `${step}${amount}\n`);
  };
  return { onProgress, clear };
}
