/** One record of a fixed-width file, from its fields by where they start. */
export function fixedRecord(fields: Record<number, string>): string {
  return Object.entries(fields).reduce((record, [at, text]) => record.padEnd(Number(at)) + text, '');
}

export function digits(value: number, length: number): string {
  return String(value).padStart(length, '0');
}
