// A link never holds a personal end, or more of the travellers than their counts, only a key. The device keeps what
// each key stands for, so that a reload finds it.
import type { Kept } from '@/lib/device/kept';
import { ownEndsFile, ownPartiesFile } from '@/lib/device/kept-files';
import { DAY_MS } from '@/lib/domain/instant';
import { areJustCounts, withMe, type Member } from '@/lib/domain/journey/members';
import type { Search, SearchEnd } from '@/lib/domain/journey/search-link';

import { personal } from '../personal/store';
import { knownTravellers } from '../travellers/roster';

/** They are a trail of where the traveller has been, so few are kept, and not for long. */
const MOST_KEPT = 30;
const KEPT_MS = DAY_MS;

interface Trail<Entry> {
  get(): Entry[];
  /** Keeps what `make` gives, in place of the entry that is the same. */
  renew(isSame: (entry: Entry) => boolean, make: (same: Entry | undefined) => Entry): Entry;
}

function trail<Entry extends { usedAtMs: number }>(file: Kept<Entry[]>): Trail<Entry> {
  const none: Entry[] = [];
  const entries = personal(none, file);
  function keep(all: readonly Entry[]): void {
    const fresh = all.filter(({ usedAtMs }) => Date.now() - usedAtMs < KEPT_MS).slice(-MOST_KEPT);
    entries.set(fresh.length > 0 ? fresh : none);
  }
  keep(entries.get());
  return {
    get: entries.get,
    renew(isSame, make) {
      // Another of the browser's tabs may have added to the file.
      const held = file.read() ?? entries.get();
      const entry = make(held.find(isSame));
      keep([...held.filter((each) => !isSame(each)), entry]);
      return entry;
    },
  };
}

const [ownEnds, ownParties] = [trail(ownEndsFile), trail(ownPartiesFile)];

function newKey(): string {
  return Math.random().toString(36).slice(2, 8);
}

function keyed(end: SearchEnd): SearchEnd {
  if (!end.personal) return end;
  return ownEnds.renew(
    ({ end: { name, lat, lon } }) => name === end.name && lat === end.lat && lon === end.lon,
    (same) => ({ end: { ...end, key: same?.end.key ?? newKey() }, usedAtMs: Date.now() }),
  ).end;
}

function partyKeyOf(members: Member[]): string | undefined {
  if (areJustCounts(members)) return undefined;
  return ownParties.renew(
    (own) => JSON.stringify(own.members) === JSON.stringify(members),
    (same) => ({ key: same?.key ?? newKey(), members, usedAtMs: Date.now() }),
  ).key;
}

/** Gives a key to all that is personal, and keeps it. */
export function withKeys(search: Search): Search {
  return { ...search, from: keyed(search.from), to: keyed(search.to), partyKey: partyKeyOf(search.travellers) };
}

/** A link's search, with the exact ends and the travellers that this device knows. Any other end stays withheld. */
export function withOwnEnds(search: Search): Search {
  const restored = (linked: SearchEnd): SearchEnd =>
    ownEnds.get().find(({ end }) => end.key === linked.key)?.end ?? linked;
  const party = ownParties.get().find(({ key }) => key === search.partyKey);
  const travellers = party?.members ?? withMe(search.travellers, knownTravellers()[0]);
  return { ...search, from: restored(search.from), to: restored(search.to), travellers, partyKey: party?.key };
}
