function keyOf(name: string): string {
  return `forthway.${name}`;
}

export function readFile(name: string): string | null {
  return localStorage.getItem(keyOf(name));
}

export function writeFile(name: string, text: string): void {
  localStorage.setItem(keyOf(name), text);
}

export function removeFile(name: string): void {
  localStorage.removeItem(keyOf(name));
}

export function listFiles(): string[] {
  const prefix = keyOf('');
  return Object.keys(localStorage).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : []));
}

/** Hears of writes from the app's other tabs. A page that Back brings out of the browser's cache has missed them. */
export function watchFile(name: string, onChange: () => void): () => void {
  function listener(event: StorageEvent): void {
    if (event.key === keyOf(name) || event.key === null) onChange();
  }
  addEventListener('storage', listener);
  addEventListener('pageshow', onChange);
  return () => {
    removeEventListener('storage', listener);
    removeEventListener('pageshow', onChange);
  };
}
