import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { gunzipSync } from 'node:zlib';

import yauzl, { type Entry, type ZipFile } from 'yauzl';

import { atMost } from '../source';

/** All of England's buses come to about 30 MB of SIRI. */
export const MAX_MESSAGE_BYTES = 100_000_000;

const openZip = promisify<Buffer, yauzl.Options, ZipFile>(yauzl.fromBuffer);

async function onlyFileOf(bytes: Buffer): Promise<Buffer> {
  const zip = await openZip(bytes, { lazyEntries: true });
  const entry = await new Promise<Entry>((resolve, reject) => {
    zip.on('error', reject).on('end', () => reject(new Error('its zip is empty')));
    zip.on('entry', (each: Entry) => (/\/$|^__MACOSX\//.test(each.fileName) ? zip.readEntry() : resolve(each)));
    zip.readEntry();
  });
  const open = promisify<Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip));
  return buffer(atMost(MAX_MESSAGE_BYTES, (await open(entry)) as AsyncIterable<Buffer>));
}

/** The Bus Open Data Service's national downloads are zipped. */
export async function unpacked(message: Uint8Array): Promise<Buffer> {
  const bytes = Buffer.from(message.buffer, message.byteOffset, message.length);
  const magic = bytes.toString('latin1', 0, 4);
  if (magic.startsWith('\x1f\x8b')) return gunzipSync(bytes, { maxOutputLength: MAX_MESSAGE_BYTES });
  return magic === 'PK\x03\x04' ? onlyFileOf(bytes) : bytes;
}
