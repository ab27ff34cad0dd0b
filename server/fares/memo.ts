const MAX_ENTRIES = 100_000;

/** Answers that are quick to work out again, so it starts afresh when it is full. */
export class Memo<Key, Value> {
  private readonly values = new Map<Key, Value>();

  get(key: Key): Value | undefined {
    return this.values.get(key);
  }

  keep(key: Key, value: Value): Value {
    if (this.values.size === MAX_ENTRIES) this.values.clear();
    this.values.set(key, value);
    return value;
  }
}

/** Makes something once for each object that it is asked about, and holds it no longer than that object. */
export function oncePer<Key extends object, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new WeakMap<Key, Value>();
  return (key) => {
    let value = made.get(key);
    if (value === undefined) made.set(key, (value = make(key)));
    return value;
  };
}
