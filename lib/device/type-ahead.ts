/** What was typed for a field that had yet to appear. */
export interface TypedAhead {
  text: string;
  /** The return key was pressed as well. */
  entered: boolean;
}

/** A phone shows no keyboard until its field is there. */
export function holdKeys(_first?: string): void {}

export function takeKeys(): TypedAhead {
  return { text: '', entered: false };
}
