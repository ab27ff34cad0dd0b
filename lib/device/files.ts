import { File, Paths } from 'expo-file-system';

function fileNamed(name: string): File {
  return new File(Paths.document, `${name}.json`);
}

function draftOf(name: string): File {
  return fileNamed(`${name}.draft`);
}

export function readFile(name: string): string | null {
  // Replacing a file removes the old one first, so a draft on its own is the finished text.
  return [fileNamed(name), draftOf(name)].find((file) => file.exists)?.textSync() ?? null;
}

/** Written aside and then moved, so a battery that dies midway leaves the earlier text whole. */
export function writeFile(name: string, text: string): void {
  const draft = draftOf(name);
  draft.create({ overwrite: true });
  draft.write(text);
  draft.moveSync(fileNamed(name), { overwrite: true });
}

export function removeFile(name: string): void {
  for (const file of [draftOf(name), fileNamed(name)]) if (file.exists) file.delete();
}

export function listFiles(): string[] {
  return Paths.document.list().flatMap(({ name }) => /^(.+?)(\.draft)?\.json$/.exec(name)?.[1] ?? []);
}

/** Only a browser has other tabs that write the same files. */
export function watchFile(_name: string, _onChange: () => void): () => void {
  return () => undefined;
}
