import { TextDecoder } from 'node:util';

/** By the byte-order mark or the declaration at the start of an XML document. */
export function decoderFor(start: Buffer): TextDecoder {
  if (start[0] === 0xff || start[0] === 0xfe) return new TextDecoder(start[0] === 0xff ? 'utf-16le' : 'utf-16be');
  const isLatin = /^<\?xml[^>]*encoding=["'](iso-8859-1|windows-1252)/i.test(start.toString('latin1', 0, 100));
  return new TextDecoder(isLatin ? 'windows-1252' : 'utf-8');
}
