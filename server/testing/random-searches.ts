import { HOUR_MS } from '@/lib/domain/instant';
import type { UnsignedOption } from '@/lib/domain/journey/journey';
import type { JourneyQuery } from '@/lib/domain/journey/query';
import { MODES } from '@/lib/domain/mode';

import type { PlanningContext } from '../planning/request';
import { Refusal } from '../refusal';
import { Dice } from './random-network';
import type { TestPlanner } from './sample-planner';

export interface RandomSearch {
  query: JourneyQuery;
  context: PlanningContext;
  dice: Dice;
  search(changes?: Partial<JourneyQuery>): UnsignedOption[];
}

/** Searches at any hour of a week, between doors that are at a stop, in its town, or some kilometres out in the country. */
export function forRandomSearches(
  { data, planner, context: contextAt }: TestPlanner,
  firstSeed: number,
  count: number,
  check: (search: RandomSearch) => void,
): void {
  const { stops } = data.timetable.schedule;
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    const dice = new Dice(seed);
    const [from, to] = dice.some(2, 2, () => {
      const [stop, spread] = [dice.between(0, stops.count - 1), dice.pick([0, 20, 20, 60, 250, 500])];
      return {
        lat: stops.lat[stop] + dice.between(-spread, spread) / 10_000,
        lon: stops.lon[stop] + dice.between(-spread, spread) / 6000,
      };
    });
    const hour = dice.chance(0.8) ? dice.between(6, 20) : dice.between(0, 23);
    const time = new Date(Date.UTC(2027, 5, dice.between(1, 7), hour, dice.between(0, 59))).toISOString();
    const party = dice.chance(0.5)
      ? { adults: 1, children: 0, busPass: 0 }
      : { adults: dice.between(1, 3), children: dice.between(0, 2), busPass: dice.between(0, 1) };
    const modes = dice.chance(0.5) ? [...MODES] : MODES.filter((mode) => dice.chance(mode === 'bus' ? 0.8 : 0.55));
    const query = { from, to, time, timeType: dice.pick(['depart', 'arrive'] as const), modes, party };
    const context = contextAt(Date.parse(time) - dice.pick(query.timeType === 'depart' ? [0, 20] : [3, 20]) * HOUR_MS);
    if (modes.length === 0 || (from.lat === to.lat && from.lon === to.lon)) continue;
    try {
      check({ query, context, dice, search: (changes) => planner.search({ ...query, ...changes }, context) });
    } catch (error) {
      if (error instanceof Refusal && error.status === 422) continue;
      throw Object.assign(error as Error, { message: `Seed ${seed}: ${(error as Error).message}` });
    }
  }
}
