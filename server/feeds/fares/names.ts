import type { RiderCategory } from '../../model/fares';

export const MAX_FARE_PENCE = 200_000;

/** In order: the first that a name matches decides. */
const RIDERS_BY_NAME: [RegExp, RiderCategory | 'young_person' | 'other'][] = [
  [/\b(infants?|toddlers?|under [1-7])\b/, 'other'],
  [/\b(students?|stu|scholars?|staff|dogs?|bikes?|bicycles?|railcard|job ?(seekers?|card|centre)|new deal)\b/, 'other'],
  [/\b(adults?|ad|adt|adl|adlt)\b/, 'adult'],
  [/\b(child|children|ch|chd|chld|kids?|youths?|juniors?|(under|u) 1[6-9])\b/, 'child'],
  [/\b(young (persons?|people)|yp|teens?|(under|u) 2[0-6])\b/, 'young_person'],
  [/\b(concessions?|concessionary|conc|entitlement|nec|bus pass holders?)\b/, 'bus_pass'],
  [/\b(seniors?|snr|oap|disabled|reduced|discount(ed)?|half|veterans?|(under|u) (8|9|1[0-5]))\b/, 'other'],
];

/** In order, as "Day Return" is a return and "7 Day" is no day ticket. */
const USES_BY_NAME = [
  [/\b(add ?ons?|upgrades?|excess|supplements?|plus ?bus|groups?|family|duo|carnets?|bundles?|flexi)\b/, 'other'],
  [/\b\d+ (trips?|rides?|journeys?|tickets?|singles|returns)\b/, 'other'],
  [/\b(returns?|rtn|ret)\b/, 'return'],
  [/\b(singles?|sgl)\b/, 'single'],
  [/\b(week(s|ly|end)?|month(s|ly)?|annual|year(ly)?|term(ly)?|season|([2-9]|\d\d+) days?)\b/, 'season'],
  [/\bday(s?|rider|saver|ticket)\b/, 'day'],
] as const;

function wordsOf(name: string): string {
  const words = name.replace(/([a-z])([A-Z])|([A-Z])([A-Z][a-z])/g, '$1$3 $2$4').match(/[a-z]+|\d+/gi) ?? [];
  return words.join(' ').toLowerCase();
}

/** Feeds seldom code whose fare is whose, so a name has to tell. Null where it says nothing of who it is for. */
export function riderNamed(name: string): (typeof RIDERS_BY_NAME)[number][1] | null {
  const words = wordsOf(name);
  return RIDERS_BY_NAME.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

/** What a ticket's name says that it is good for. `other` needs something more: another ticket, or company. */
export function useNamed(name: string): (typeof USES_BY_NAME)[number][1] | null {
  const words = wordsOf(name);
  return USES_BY_NAME.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}
