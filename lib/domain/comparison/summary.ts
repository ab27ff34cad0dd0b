import type { JourneyQuery } from '../journey/query';
import { isOnOffer, type Assessment } from './assessment';
import { minutesBetween } from './timing';
import { priceGap, type PriceGap } from './trade-off';

/** A way in which one option beats every other that still runs. `by` is its lead over the nearest. */
export interface Claim {
  /** In pence, minutes, minutes, minutes, changes, per cent and metres. */
  about: 'price' | 'arrival' | 'departure' | 'duration' | 'changes' | 'co2' | 'walking';
  by: number;
  precision: PriceGap['precision'];
}

/** One sentence: what speaks for the option at `index`. */
interface Verdict {
  index: number;
  claims: Claim[];
}

/** Null for whole outings, in which neither an early arrival nor a late start is a merit. */
export type Timing = JourneyQuery['timeType'] | null;

const MAX_VERDICTS = 2;
const MAX_CLAIMS = 2;

/** In order of weight, with the least lead that is worth a mention. */
const LEADS: { about: Claim['about']; least: number; over: (ours: Assessment, theirs: Assessment) => number }[] = [
  { about: 'price', least: 1, over: (ours, theirs) => priceGap(theirs.price, ours.price)?.pence ?? 0 },
  { about: 'arrival', least: 1, over: (ours, theirs) => minutesBetween(ours.arriveMs, theirs.arriveMs) },
  { about: 'departure', least: 1, over: (ours, theirs) => minutesBetween(theirs.departMs, ours.departMs) },
  { about: 'duration', least: 1, over: (ours, theirs) => theirs.durationMin - ours.durationMin },
  { about: 'changes', least: 1, over: (ours, theirs) => theirs.journey.changes - ours.journey.changes },
  {
    about: 'co2',
    least: 10,
    over: (ours, theirs) =>
      theirs.co2Grams > 0 ? Math.floor((100 * (theirs.co2Grams - ours.co2Grams)) / theirs.co2Grams) : 0,
  },
  { about: 'walking', least: 200, over: (ours, theirs) => theirs.walkM - ours.walkM },
];

function claimsOf(ours: Assessment, rivals: readonly Assessment[], timeType: Timing): Claim[] {
  const claims = LEADS.flatMap(({ about, least, over }): Claim[] => {
    const leads = rivals.map((rival) => over(ours, rival));
    const by = Math.min(...leads);
    const isIdle = (about === 'arrival' && timeType !== 'depart') || (about === 'departure' && timeType !== 'arrive');
    if (by < least || isIdle) return [];
    const nearest = rivals[leads.indexOf(by)];
    const gap = about === 'price' ? priceGap(nearest.price, ours.price) : null;
    return [{ about, by, precision: gap?.precision ?? 'exact' }];
  });
  // Of an option that gets there sooner, "takes less time" says nothing new.
  const timely = claims.some(({ about }) => about === 'arrival' || about === 'departure');
  return claims.filter(({ about }) => !timely || about !== 'duration').slice(0, MAX_CLAIMS);
}

/** At most two verdicts, the weightier first. None means that there is little to choose between the options. */
export function summarise(options: readonly Assessment[], timeType: Timing): Verdict[] {
  const running = options.filter(isOnOffer);
  if (running.length < 2) return [];
  const weight = ({ claims }: Verdict): number => LEADS.findIndex(({ about }) => about === claims[0].about);
  return running
    .map((option) => {
      const rivals = running.filter((other) => other !== option);
      return { index: options.indexOf(option), claims: claimsOf(option, rivals, timeType) };
    })
    .filter(({ claims }) => claims.length > 0)
    .sort((a, b) => weight(a) - weight(b))
    .slice(0, MAX_VERDICTS);
}
