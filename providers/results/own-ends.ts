// A link never holds a personal end, only a key. The device keeps what each key stands for, so that a reload finds it.
import { ownEndsFile, type OwnEnd } from '@/lib/device/kept-files';
import { DAY_MS } from '@/lib/domain/instant';
import type { Search, SearchEnd } from '@/lib/domain/journey/search-link';

import { personal } from '../personal/store';

/** They are a trail of where the traveller has been, so few are kept, and not for long. */
const MOST_KEPT = 30;
const KEPT_MS = DAY_MS;

const NONE: OwnEnd[] = [];
const ownEnds = personal(NONE, ownEndsFile);

function keep(ends: readonly OwnEnd[]): void {
  const fresh = ends.filter(({ usedAtMs }) => Date.now() - usedAtMs < KEPT_MS).slice(-MOST_KEPT);
  ownEnds.set(fresh.length > 0 ? fresh : NONE);
}
keep(ownEnds.get());

function keyed(end: SearchEnd): SearchEnd {
  if (!end.personal) return end;
  // Another of the browser's tabs may have added to the file.
  const held = ownEndsFile.read() ?? ownEnds.get();
  const same = held.find(({ end: { name, lat, lon } }) => name === end.name && lat === end.lat && lon === end.lon);
  const own = { ...end, key: same?.end.key ?? Math.random().toString(36).slice(2, 8) };
  keep([...held.filter((each) => each !== same), { end: own, usedAtMs: Date.now() }]);
  return own;
}

/** Gives each personal end its key, and keeps it. */
export function withKeys(search: Search): Search {
  return { ...search, from: keyed(search.from), to: keyed(search.to) };
}

/** A link's search, with the exact ends that this device knows. Any other stays withheld. */
export function withOwnEnds(search: Search): Search {
  const restored = (linked: SearchEnd): SearchEnd =>
    ownEnds.get().find(({ end }) => end.key === linked.key)?.end ?? linked;
  return { ...search, from: restored(search.from), to: restored(search.to) };
}
