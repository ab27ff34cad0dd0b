const READ_WITHIN_MS = 60_000;

export function saveDownload(fileName: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), READ_WITHIN_MS);
  return Promise.resolve();
}

/** The browser keeps no copy but the traveller's own. */
export function discardDownload(_fileName: string): void {}
