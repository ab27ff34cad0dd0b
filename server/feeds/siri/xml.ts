import { SaxesParser } from 'saxes';

import { decoderFor } from '../xml-encoding';

const CHUNK_BYTES = 1 << 16;
const MAX_DEPTH = 100;
/** A situation that names every stop of a city has some tens of thousands. */
const MAX_ELEMENTS_IN_RECORD = 1_000_000;

/** Names are without their namespace's prefix. */
export interface Element {
  name: string;
  text: string;
  language: string;
  children: Element[];
}

export function childrenOf(element: Element | undefined, name: string): Element[] {
  return element?.children.filter((child) => child.name === name) ?? [];
}

/** Those of a name at any depth. */
export function findAll(element: Element | undefined, name: string): Element[] {
  return element?.children.flatMap((child) => (child.name === name ? [child] : findAll(child, name))) ?? [];
}

export function childOf(element: Element | undefined, name: string): Element | undefined {
  return element?.children.find((child) => child.name === name);
}

/** Of the element at the end of a path. Empty if there is none. */
export function textOf(element: Element | undefined, ...path: string[]): string {
  return path.reduce(childOf, element)?.text ?? '';
}

export function numberOf(element: Element | undefined, ...path: string[]): number | null {
  const value = Number(textOf(element, ...path) || NaN);
  return Number.isFinite(value) ? value : null;
}

/** Streams a SIRI document, and hands over each element that has a reader, whole. Nothing else is kept. */
export function readRecords(bytes: Buffer, readers: Record<string, (record: Element) => void>): void {
  const parser = new SaxesParser();
  const open: Element[] = [];
  let [depth, count] = [0, 0];
  parser.on('error', ({ message }) => {
    throw new Error(`it is not well-formed XML: ${message}`);
  });
  parser.on('opentag', ({ name: qualified, attributes }) => {
    const name = qualified.slice(qualified.indexOf(':') + 1);
    if (++depth > MAX_DEPTH) throw new Error(`its elements are nested over ${MAX_DEPTH} deep`);
    if (depth === 1 && name !== 'Siri' && name !== 'Envelope')
      throw new Error(`it is not SIRI: it begins with ${name}`);
    if (open.length === 0 && !Object.hasOwn(readers, name)) return;
    count = open.length === 0 ? 0 : count + 1;
    if (count > MAX_ELEMENTS_IN_RECORD)
      throw new Error(`a ${open[0].name} has over ${MAX_ELEMENTS_IN_RECORD} elements`);
    const element = { name, text: '', language: attributes['xml:lang'] ?? '', children: [] };
    open.at(-1)?.children.push(element);
    open.push(element);
  });
  const addText = (text: string): void => {
    if (open.length > 0) open[open.length - 1].text += text;
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    depth--;
    const element = open.pop();
    if (!element) return;
    element.text = element.text.trim();
    if (open.length === 0) readers[element.name](element);
  });

  const decoder = decoderFor(bytes);
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    const text = decoder.decode(bytes.subarray(at, at + CHUNK_BYTES), { stream: true });
    parser.write(at === 0 ? text.trimStart() : text);
  }
  parser.close();
}
