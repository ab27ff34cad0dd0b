import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import type { Column } from './column';
import { readTable } from './table';

/** Feeds the bytes in pieces of the given sizes, in turn. */
function inPieces(content: string | Buffer, sizes = [Infinity]) {
  const bytes = Buffer.from(content);
  function* open() {
    for (let at = 0, piece = 0; at < bytes.length; piece++) {
      yield bytes.subarray(at, (at += sizes[piece % sizes.length]));
    }
  }
  return { name: 'table.txt', open };
}

async function rowsOf(content: string | Buffer, sizes?: number[]): Promise<string[][]> {
  const rows: string[][] = [];
  await readTable(inPieces(content, sizes), (table) => {
    const columns = table.names.map((name) => table.column(name));
    return () => rows.push(columns.map((column) => column.text()));
  });
  return rows;
}

async function cell<T>(text: string, read: (column: Column) => T): Promise<T | undefined> {
  let value: T | undefined;
  await readTable(inPieces(`id,value\n1,${text}`), (table) => () => (value = read(table.column('value'))));
  return value;
}

describe('splitting', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'Z', '1', ' ', ',', ';', '\t', '"', "'", '!', '\n', '\r\n', 'ò', '李', '🚌'),
    maxLength: 8,
  });

  it('agrees with papaparse, wherever the stream is cut', async () => {
    const table = fc.record({
      rows: fc.array(fc.array(text, { minLength: 3, maxLength: 3 }), { maxLength: 30 }),
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
      start: fc.constantFrom('', '\uFEFF'),
      sizes: fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 }),
    });
    const property = fc.asyncProperty(table, async ({ rows, start, sizes, ...form }) => {
      // The reader waits for a kilobyte before it starts, so the first row takes it past that.
      const csv = Papa.unparse([['a', 'b', 'c'], ['x'.repeat(1024), '', ''], ...rows], form);
      const expected = Papa.parse<string[]>(csv, {
        ...form,
        skipEmptyLines: 'greedy',
        transform: (value) => value.trim(),
      });
      expect(await rowsOf(start + csv, sizes)).toEqual(expected.data.slice(1));
    });
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('reads spaces round cells, blank rows, short rows and trailing commas as a clean file', async () => {
    expect(await rowsOf('\n a , b ,\n\n 1 ,  " 2, 3 "  ,\n,,\n4\n6" nail,7')).toEqual([
      ['1', '2, 3'],
      ['4', ''],
      ['6" nail', '7'],
    ]);
  });

  it('finds a column whatever its case and spacing', async () => {
    let found = '';
    await readTable(inPieces('Stop ID\n7'), (table) => () => (found = table.column('stop_id').text()));
    expect(found).toBe('7');
  });

  it.each([
    ['a,b\n"two\nlines",1\r\n\r\nHigh St, Duns,2', 'line 5: the row has 3 cells and the header 2'],
    ['a,b\n1,"never closed\n2,3', 'line 2: a quote is never closed'],
    ['a,b\n"The "Cross",1', 'line 2: there is text after a closing quote'],
    ['\x1b[2Ja,\x1b[2Ja\n1,2', 'line 1: there are two \uFFFD[2Ja columns'],
    ['a,a\n1,2', 'line 1: there are two a columns'],
    [`a\n${','.repeat(600)}`, 'line 2: the row has more than 500 cells'],
    [Buffer.from('a,b\nCaf\xe9,1', 'latin1'), 'line 2: a "Caf\uFFFD" is not UTF-8 text'],
    [Buffer.from('\uFEFFa,b\n1,2', 'utf16le'), 'line 1: it is not UTF-8 text'],
  ])('refuses a broken file (%#)', async (content, message) => {
    await expect(rowsOf(content)).rejects.toThrow(`table.txt, ${message}`);
  });

  it('goes on after each bad line, wherever the stream is cut', async () => {
    const lines = [
      'a,b',
      `1,${'x'.repeat(1024)}`,
      '2,"open',
      '3,c',
      '4,"shut"early',
      '5,"d"',
      '6,e,f',
      '7,"open',
      '8,g',
    ];
    for (const size of [1, 7, Infinity]) {
      const seen: string[] = [];
      await readTable(
        inPieces(lines.join('\r\n'), [size]),
        (table) => () => seen.push(table.column('a').text()),
        ({ line }) => seen.push(`bad line ${line}`),
      );
      expect(seen).toEqual(['1', 'bad line 3', '3', 'bad line 5', '5', 'bad line 7', 'bad line 8', '8']);
    }
  });

  it('refuses an endless row without reading on', async () => {
    let chunks = 0;
    function* open() {
      for (yield Buffer.from('a\n'); ; chunks++) yield Buffer.alloc(65_536, 'x');
    }
    await expect(readTable({ name: 'table.txt', open }, () => () => {})).rejects.toThrow(
      'line 2: the row is longer than 256 KB',
    );
    expect(chunks).toBeLessThan(6);
  });
});

describe('cells', () => {
  it.each([
    ['09:30:05', 34_205],
    ['9:30:05', 34_205],
    ['9:30', 34_200],
    ['24:30', 88_200],
    ['100:00:00', 360_000],
  ])('reads the time %s', async (text, seconds) => {
    expect(await cell(text, (column) => column.time())).toBe(seconds);
  });

  it.each(['9:60:00', '9:30:60', '9.30', '0930', ':30', '9:3:00', '-1:00:00', '9:30 PM', '9:30:00.5', '1:09:30:00'])(
    'refuses the time %s',
    async (text) => {
      await expect(cell(text, (column) => column.time())).rejects.toThrow(`line 2: value "${text}" is not a time`);
    },
  );

  it('reads real dates only, in the two forms that cannot be misread', async () => {
    expect(await cell('19700102', (column) => column.day())).toBe(1);
    expect(await cell('19700102.0', (column) => column.day())).toBe(1);
    expect(await cell('1970-01-02', (column) => column.day())).toBe(1);
    for (const text of ['20270229', '01/02/2027', '270131']) {
      await expect(cell(text, (column) => column.day())).rejects.toThrow('is not a date');
    }
  });

  it('reads any time or decimal just as the slow way does', async () => {
    const digit = fc.constantFrom(...'0123456789012345:/ .-');
    const time = fc
      .tuple(digit, digit, digit, digit, digit, digit)
      .map((d) => `${d[0]}${d[1]}:${d[2]}${d[3]}:${d[4]}${d[5]}`);
    const decimal = fc.stringMatching(/^-?\d{1,4}\.\d{1,14}$/);
    const property = fc.asyncProperty(time, decimal, async (clock, number) => {
      const [, hours, minutes, seconds] = /^(\d\d?):([0-5]\d):([0-5]\d)$/.exec(clock.trim()) ?? [];
      const expected = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
      expect(await cell(clock, (column) => column.time()).catch(() => NaN)).toBe(expected);
      expect(await cell(number, (column) => column.number())).toBe(Number(number));
    });
    await fc.assert(property, { seed: 1, numRuns: 400 });
  });

  it('makes a label one plain line', async () => {
    expect(await cell('"High\r\nSt\0"', (column) => column.label())).toBe('High St');
  });

  it('reads decimal numbers only', async () => {
    expect(await cell('-3.25', (column) => column.number())).toBe(-3.25);
    expect(await cell('\u22123.25', (column) => column.number())).toBe(-3.25);
    expect(await cell('1.2E+03', (column) => column.integer())).toBe(1200);
    expect(await cell('3.0', (column) => column.integer())).toBe(3);
    for (const text of ['0x10', 'Infinity', '1e999', '"55,9"', '']) {
      await expect(cell(text, (column) => column.number())).rejects.toThrow('line 2: value');
    }
    for (const text of ['99999999999', '1.000', '1.5', '-1'])
      await expect(cell(text, (column) => column.integer())).rejects.toThrow('is not a whole number');
  });

  it('gives the same results with its cache, through collisions and overflows', async () => {
    const ids = Array.from({ length: 60_000 }, (_, row) => `stop-number-${(row * row) % 50_021}`);
    const read: string[] = [];
    await readTable(inPieces(`id\n${ids.join('\n')}`), (table) => {
      const column = table.column('id');
      const cached = column.cached(() => column.text());
      return () => read.push(cached());
    });
    expect(read.join()).toBe(ids.join());
  });
});
