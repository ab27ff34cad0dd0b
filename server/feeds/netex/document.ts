import { TextDecoder } from 'node:util';

import { SaxesParser } from 'saxes';

import { chunksOf } from '../csv/table';
import type { TableFile } from '../csv/table-file';
import { FeedError } from '../feed-error';

const MAX_DEPTH = 100;
const MAX_ELEMENTS = 5_000_000;

/** Most of a file is layout, branding and code lists, which are dropped as they stream by. */
const UNWANTED = new Set([
  ...['codespaces', 'dataSources', 'typesOfValue', 'responsibilitySets', 'brandings', 'projections', 'prerequisites'],
  ...['columns', 'rows', 'ColumnRef', 'RowRef', 'ContactDetails', 'Address', 'TopographicPlaceView', 'NameSuffix'],
  ...['scheduledStopPoints', 'topographicPlaces', 'notices', 'noticeAssignments'],
]);

export const PRODUCT = /^(Fare|PreassignedFare|AmountOfPriceUnit|Supplement)Product$/;

export interface Element {
  name: string;
  /** Its `id`, or what it refers to. */
  key: string;
  text: string;
  line: number;
  parent: Element | null;
  children: Element[];
}

/** An element and a reference to it are of one family, whichever of its subtypes each names. */
function familyOf(name: string): string {
  const type = name.replace(/Ref$/, '');
  if (/(Tariff|Fare)Zone$/.test(type)) return 'Zone';
  if (PRODUCT.test(type)) return 'Product';
  return type.endsWith('Price') ? 'Price' : type;
}

export function childOf(element: Element | null | undefined, name: string): Element | undefined {
  return element?.children.find((child) => child.name === name);
}

export function textOf(element: Element | null | undefined, name: string): string {
  return childOf(element, name)?.text ?? '';
}

/** Those at any depth whose names match, the roots among them. */
export function findAll(roots: readonly (Element | null | undefined)[], name: RegExp): Element[] {
  const found: Element[] = [];
  const visit = (element: Element): void => {
    if (name.test(element.name)) found.push(element);
    element.children.forEach(visit);
  };
  for (const root of roots) if (root) visit(root);
  return found;
}

/** The element and its ancestors, the nearest first. */
export function lineageOf(element: Element | null | undefined): Element[] {
  return element ? [element, ...lineageOf(element.parent)] : [];
}

/** One NeTEx file. */
export class Document {
  /** Where a reference that this file does not answer is looked for. */
  others: readonly Document[] = [];

  private constructor(
    readonly name: string,
    readonly root: Element,
    private readonly byKey: ReadonlyMap<string, Element>,
  ) {}

  static async read(file: TableFile): Promise<Document> {
    const root: Element = { name: '', key: '', text: '', line: 1, parent: null, children: [] };
    const byKey = new Map<string, Element>();
    const parser = new SaxesParser();
    const fail = (cause: string): never => {
      throw new FeedError(file.name, parser.line, cause);
    };
    let current = root;
    let [depth, droppedDepth, count] = [0, 0, 0];
    parser.on('error', (error) => fail(`it is not well-formed XML: ${error.message.replace(/^\d+:\d+: |\.$/g, '')}`));
    parser.on('opentag', ({ name: qualified, attributes: { id, ref } }) => {
      const name = qualified.slice(qualified.indexOf(':') + 1);
      if (++depth > MAX_DEPTH) fail(`its elements are nested over ${MAX_DEPTH} deep`);
      if (depth === 1 && name !== 'PublicationDelivery')
        fail(`it is not NeTEx: it begins with ${name}, not PublicationDelivery`);
      if (droppedDepth > 0 || UNWANTED.has(name)) return void droppedDepth++;
      if (++count > MAX_ELEMENTS) fail(`it has over ${MAX_ELEMENTS} elements`);
      const element = { name, key: ref ?? id ?? '', text: '', line: parser.line, parent: current, children: [] };
      current.children.push(element);
      current = element;
      if (id !== undefined && !name.endsWith('Ref')) byKey.set(`${familyOf(name)} ${id}`, element);
    });
    const addText = (text: string): void => {
      if (droppedDepth === 0 && current.children.length === 0) current.text += text;
    };
    parser.on('text', addText);
    parser.on('cdata', addText);
    parser.on('closetag', () => {
      depth--;
      if (droppedDepth > 0) return void droppedDepth--;
      current.text = current.text.trim();
      current = current.parent ?? root;
    });

    let decoder: TextDecoder | undefined;
    for await (const chunk of chunksOf(file)) {
      const text = (decoder ??= decoderFor(chunk)).decode(chunk, { stream: true });
      parser.write(depth === 0 && count === 0 ? text.trimStart() : text);
    }
    parser.close();
    return new Document(file.name, root, byKey);
  }

  /** What a reference names, or the element itself where it is written out in place. */
  resolve(element: Element | undefined): Element | undefined {
    if (!element?.name.endsWith('Ref')) return element;
    const key = `${familyOf(element.name)} ${element.key}`;
    return this.byKey.get(key) ?? this.others.find((other) => other.byKey.has(key))?.byKey.get(key);
  }

  /** Those under some roots that are of a type, or that references there name. */
  resolveAll(roots: readonly (Element | null | undefined)[], type: string): Element[] {
    return [...new Set(findAll(roots, new RegExp(`^(${type})(Ref)?$`)).flatMap((each) => this.resolve(each) ?? []))];
  }

  error(element: Element, cause: string): FeedError {
    return new FeedError(this.name, element.line, cause);
  }
}

function decoderFor(start: Buffer): TextDecoder {
  if (start[0] === 0xff || start[0] === 0xfe) return new TextDecoder(start[0] === 0xff ? 'utf-16le' : 'utf-16be');
  const isLatin = /^<\?xml[^>]*encoding=["'](iso-8859-1|windows-1252)/i.test(start.toString('latin1', 0, 100));
  return new TextDecoder(isLatin ? 'windows-1252' : 'utf-8');
}
