import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function outbox(fileName: string): File {
  return new File(Paths.cache, fileName);
}

/** Offers the file on the share sheet, from where it can be saved or sent. */
export async function saveDownload(fileName: string, json: string): Promise<void> {
  const file = outbox(fileName);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Android's share sheet returns before the other app has read the file, so the copy is removed later. */
export function discardDownload(fileName: string): void {
  const file = outbox(fileName);
  if (file.exists) file.delete();
}
