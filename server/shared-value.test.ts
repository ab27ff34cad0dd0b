import { expect, it, onTestFinished, vi } from 'vitest';

import { SharedValueReader, SharedValueWriter } from './shared-value';

it('gives back what was written, and uses memory again only once no search can be reading it', () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const dataOf = (n: number) => ({
    odd: Uint8Array.of(n),
    none: new Int32Array(),
    wide: Float64Array.of(n / 3),
    days: new Set([n]),
  });
  const writer = new SharedValueWriter<ReturnType<typeof dataOf>>();
  const reader = new SharedValueReader();
  const memories = new Set<SharedArrayBuffer>();
  let before = reader.read(writer.write(dataOf(0)));
  for (let poll = 1; poll <= 20; poll++, vi.advanceTimersByTime(30_000)) {
    const shared = writer.write(dataOf(poll));
    memories.add(shared.memory);
    expect(before).toEqual(dataOf(poll - 1));
    expect((before = reader.read(shared))).toBe(reader.read(shared));
  }
  expect(memories.size).toBe(3);
});
