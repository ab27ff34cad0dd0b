const [QUOTE, BACKSLASH, OPEN, CLOSE] = Buffer.from('"\\{}');
/** A feature is an object directly inside the collection's. */
const FEATURE_DEPTH = 2;
const NOTHING = Buffer.from('{}');

/**
 * A GeoJSON collection's bytes, with an empty object in place of each feature that is not wanted. All of Britain at
 * full detail is too large to parse whole, so this holds one feature at a time.
 */
export async function* siftFeatures(
  chunks: AsyncIterable<Uint8Array>,
  isWanted: (feature: Buffer) => boolean,
): AsyncGenerator<Uint8Array> {
  let [depth, inString, isEscaped] = [0, false, false];
  let held: Uint8Array[] = [];
  for await (const chunk of chunks) {
    let from = 0;
    for (let at = 0; at < chunk.length; at++) {
      const byte = chunk[at];
      if (inString) {
        inString = isEscaped || byte !== QUOTE;
        isEscaped = !isEscaped && byte === BACKSLASH;
      } else if (byte === QUOTE) {
        inString = true;
      } else if (byte === OPEN && ++depth === FEATURE_DEPTH) {
        yield chunk.subarray(from, (from = at));
      } else if (byte === CLOSE && depth-- === FEATURE_DEPTH) {
        const feature = Buffer.concat([...held, chunk.subarray(from, (from = at + 1))]);
        held = [];
        yield isWanted(feature) ? feature : NOTHING;
      }
    }
    if (depth < FEATURE_DEPTH) yield chunk.subarray(from);
    else held.push(chunk.subarray(from));
  }
  yield* held;
}
