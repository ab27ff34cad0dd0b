const OUTWARD = /^[A-Z]{1,2}\d[A-Z\d]?$/;
const INWARD_START = /^(\d[A-Z]{0,2})?$/;
const SYMBOLS = ' 0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const [OUTWARD_LENGTH, INWARD_LENGTH] = [4, 3];

/** A postcode, or the start of one: `inward` may be short or empty. */
export interface Postcode {
  outward: string;
  inward: string;
}

export function isWhole({ inward }: Postcode): boolean {
  return inward.length === INWARD_LENGTH;
}

/** Each way to read text as the start of a postcode. "EH11" is a district, or the start of EH1 1AA. */
export function readingsOf(text: string): Postcode[] {
  const compact = text.toUpperCase().replace(/\s/g, '');
  return [4, 3, 2]
    .filter((length) => length <= compact.length)
    .map((length) => ({ outward: compact.slice(0, length), inward: compact.slice(length) }))
    .filter(({ outward, inward }) => OUTWARD.test(outward) && INWARD_START.test(inward));
}

/** The numbers of every postcode that starts so: from the first, up to but without the second. */
export function numbersOf({ outward, inward }: Postcode): [number, number] {
  let first = 0;
  for (const symbol of outward.padEnd(OUTWARD_LENGTH) + inward.padEnd(INWARD_LENGTH)) {
    first = first * SYMBOLS.length + SYMBOLS.indexOf(symbol);
  }
  return [first, first + SYMBOLS.length ** (INWARD_LENGTH - inward.length)];
}

export function postcodeOfNumber(number: number): string {
  let text = '';
  for (let rest = number; rest > 0; rest = Math.floor(rest / SYMBOLS.length))
    text = SYMBOLS[rest % SYMBOLS.length] + text;
  return `${text.slice(0, OUTWARD_LENGTH).trimEnd()} ${text.slice(OUTWARD_LENGTH)}`;
}
