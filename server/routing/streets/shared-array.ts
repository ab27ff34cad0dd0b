export interface ArrayType<Column> {
  new (buffer: SharedArrayBuffer): Column;
  BYTES_PER_ELEMENT: number;
}

/** A graph's large columns are made in shared memory, so that handing them to other threads takes no second copy. */
export function sharedArray<Column>(type: ArrayType<Column>, length: number): Column {
  return new type(new SharedArrayBuffer(length * type.BYTES_PER_ELEMENT));
}
