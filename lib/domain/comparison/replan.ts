import type { JourneyOption, Leg } from '../journey/journey';
import type { Search } from '../journey/search-link';
import type { Assessment } from './assessment';

/** The first leg that the traveller will not get, and when they are at its start. */
export function pointOfFailure({ legs, changes }: Assessment): { leg: Leg; atMs: number } | null {
  for (const { leg } of legs) {
    const change = changes.find((each) => each.leg === leg);
    if (!leg.cancelled && change?.state !== 'broken') continue;
    return { leg, atMs: Math.max(Date.parse(leg.departAt), change?.readyMs ?? 0) };
  }
  return null;
}

/** The rest of a journey, from where it fails. `signed` is the journey as the server gave it. */
export function replanSearch(search: Search, signed: JourneyOption, { leg, atMs }: { leg: Leg; atMs: number }): Search {
  // Someone who set out without their car or bike, or has parked it, can't go on by it.
  const modes = search.modes.filter((mode) => mode !== 'car' && mode !== 'cycle');
  return {
    from: leg.fromName === '' ? search.from : { name: leg.fromName, ...leg.from },
    to: search.to,
    time: new Date(atMs).toISOString(),
    timeType: 'depart',
    modes,
    party: signed.party,
    replanOf: signed,
  };
}
