import { z } from 'zod';

import { ANYWHERE, type RiderPrices } from '../../../model/fares';
import { NONE } from '../../../model/schedule';
import { MAX_FARE_PENCE } from '../../fares/names';
import { ALL_DAY, FOR_A_DAY } from '../../fares/terms';
import { note } from '../../import-report';
import { type FeedAgency, type FeedRoute, type Reading, stopsOf } from '../feed';
import type { FeedFares, RouteTariffs } from './feed-fares';

const IN_PENCE = 'Give the price as a number of whole pence, without quotes, such as 240 for £2.40.';
const pence = z.number(IN_PENCE).int(IN_PENCE).min(0, IN_PENCE).max(MAX_FARE_PENCE, IN_PENCE);
const names = z.array(z.coerce.string().trim().min(1)).min(1);

/** Flat fares written in a network file. Each route takes the first entry that matches it. */
export const inlineFaresSchema = z
  .array(
    z.strictObject({
      /** Ids, national codes or names. Left out, every agency of the timetable. */
      agency: z.union([z.string().trim().min(1), names]).optional(),
      /** Route ids or short names, which may end in `*`. Left out, every route of the agency. */
      routes: names.optional(),
      exceptRoutes: names.optional(),
      /** Parts of the names of stops that these fares are not good to or from. */
      exceptStops: names.optional(),
      adultPence: pence,
      childPence: pence.optional(),
      /** Any number of rides on this entry's routes, until 04:00. */
      dayPence: pence.optional(),
      childDayPence: pence.optional(),
    }),
  )
  .max(10_000);
export type InlineFares = z.infer<typeof inlineFaresSchema>;
type Entry = InlineFares[number];

function isNamed({ id, name, nationalCode }: FeedAgency, wanted: string): boolean {
  return id === wanted || nationalCode === wanted || name.toLowerCase() === wanted.toLowerCase();
}

/** One route's id can be another's number, and then the number on the bus is what was meant. */
function routesNamed(routes: readonly FeedRoute[], name: string): FeedRoute[] {
  const wanted = name.toLowerCase();
  const byName = routes.filter((route) =>
    wanted.endsWith('*')
      ? route.name.toLowerCase().startsWith(wanted.slice(0, -1))
      : route.name.toLowerCase() === wanted,
  );
  return byName.length > 0 ? byName : routes.filter((route) => route.id === name);
}

function routesOf({ feed }: FeedFares, entry: Entry, onMissing: (what: string, name: string) => void): FeedRoute[] {
  const all = [...feed.routes.values()];
  const matching = (what: string, wanted: string[], find: (name: string) => FeedRoute[]): FeedRoute[] =>
    wanted.flatMap((name) => {
      const found = find(name);
      if (found.length === 0) onMissing(what, name);
      return found;
    });
  const ofAgency = entry.agency
    ? matching('agencies', [entry.agency].flat(), (name) => all.filter((route) => isNamed(route.agency, name)))
    : all;
  if (ofAgency.length === 0) return [];
  const named = (wanted: string[]): FeedRoute[] => matching('routes', wanted, (name) => routesNamed(ofAgency, name));
  const excepted = named(entry.exceptRoutes ?? []);
  return (entry.routes ? named(entry.routes) : ofAgency).filter((route) => !excepted.includes(route));
}

/** Puts the stops that an entry leaves out in an area, and gives the routes that call at them. */
function routesAtExceptedStops(feedFares: FeedFares, { exceptStops = [] }: Entry, area: number): Set<FeedRoute> {
  const { stops, trips, runs } = feedFares.feed;
  const excepted = new Set(
    stops.filter(({ name }) => exceptStops.some((part) => name.toLowerCase().includes(part.toLowerCase()))),
  );
  if (excepted.size === 0) return new Set();
  for (const stop of excepted) feedFares.putInArea(stop.id, area);
  const calling = new Set(runs.filter((run) => stopsOf(run, stops).some((stop) => excepted.has(stop))));
  return new Set([...trips.values()].flatMap(({ run, route }) => (run && calling.has(run) ? route : [])));
}

export function addInlineFares({ report }: Reading, feedFares: FeedFares, entries: InlineFares): RouteTariffs {
  const { builder, feed } = feedFares;
  const routeTariffs: RouteTariffs = new Map();
  for (const [index, entry] of entries.entries()) {
    const { adultPence, childPence, dayPence, childDayPence } = entry;
    const dayGroup = (dayPence ?? childDayPence) === undefined ? NONE : builder.addPassGroup(FOR_A_DAY);
    const tariffsBut = (areas: number[]): number[] => {
      const add = (prices: RiderPrices, group: number, terms: string[]): number => {
        const tariff = builder.addTariff({ group, anyFromExcludes: areas, anyToExcludes: areas });
        feedFares.offering(prices, { terms })(tariff, ANYWHERE);
        return tariff;
      };
      const single = add({ name: null, pence: { adult: adultPence, child: childPence } }, NONE, []);
      if (dayGroup === NONE) return [single];
      return [
        single,
        add({ name: 'Day ticket', pence: { adult: dayPence, child: childDayPence } }, dayGroup, [ALL_DAY]),
      ];
    };

    // Most routes call at no such stop, and a fare that is the same for every ride is quicker to search.
    const area = feedFares.area('excepted', String(index));
    const atExcepted = routesAtExceptedStops(feedFares, entry, area);
    const [flat, partial] = [tariffsBut([]), atExcepted.size > 0 ? tariffsBut([area]) : []];
    // Timetables change under a network file, so a name that has gone is reported, and does not stop the import.
    const onMissing = (what: string, name: string): void =>
      note(report.skipped, `${feed.id} fares`, `${what} that the timetable lacks`, `${name} in entry ${index + 1}`);
    for (const route of routesOf(feedFares, entry, onMissing)) {
      if (!routeTariffs.has(route)) routeTariffs.set(route, atExcepted.has(route) ? partial : flat);
    }
  }
  return routeTariffs;
}
