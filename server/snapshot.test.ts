import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { openSnapshot, readSnapshot, takeSnapshot, writeSnapshot } from './snapshot';
import { scratchFolder } from './testing/scratch-folder';

const data = {
  names: new Map([['Duns', 1]]),
  times: Int32Array.of(7, 8, 9, 10).subarray(1, 3),
  nested: [{ lat: Float64Array.of(55.77), none: new Uint8Array() }],
};

test('two openings share their arrays', () => {
  const snapshot = takeSnapshot(data);
  const [one, other] = [openSnapshot(snapshot), openSnapshot(structuredClone(snapshot))];
  expect(other).toEqual(data);

  one.times[0] = 99;
  expect(other.times[0]).toBe(99);
});

test('a file opens under its own key alone, and only when whole', async () => {
  const path = join(scratchFolder(), 'network.bin');
  expect(await readSnapshot(path, 'a')).toBeNull();

  await writeSnapshot(path, 'a', takeSnapshot(data));
  expect(openSnapshot(await readSnapshot(path, 'a'))).toEqual(data);
  expect(await readSnapshot(path, 'b')).toBeNull();

  truncateSync(path, statSync(path).size - 1);
  expect(await readSnapshot(path, 'a')).toBeNull();
});

test('a file with any byte changed does not open', async () => {
  const path = join(scratchFolder(), 'network.bin');
  await writeSnapshot(path, 'a', takeSnapshot(data));
  const whole = readFileSync(path);
  for (let at = 0; at < whole.length; at++) {
    writeFileSync(path, whole.with(at, whole[at] ^ 0x10));
    expect(await readSnapshot(path, 'a'), `byte ${at}`).toBeNull();
  }
});
