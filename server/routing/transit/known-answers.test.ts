import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { type Query, StopToStop } from '../../../bench/stop-to-stop';
import { realData, withoutRealData } from '../../testing/real-data';

describe.skipIf(withoutRealData)('real timetables', () => {
  it.each(['cairns', 'bydgoszcz', 'lothian-one-day'])('gives every known earliest arrival on %s', async (name) => {
    const { queries, expected, ...rules } = JSON.parse(readFileSync(realData(`answers/${name}.json`), 'utf8'));
    const planner = await StopToStop.read(realData(`gtfs/${name}.zip`), rules);
    expect(queries.map((query: Query) => planner.earliestArrival(query))).toEqual(expected);

    // The range search must agree, in both directions.
    for (const query of queries.slice(0, 40) as Query[]) {
      const request = planner.requestFor(query);
      const arrival = planner.router.bestTime(request);
      const forward = planner.router.journeys({ ...request, windowSec: rules.horizonSeconds + 1 });
      expect(Math.min(...forward.map(({ arriveAt }) => arriveAt))).toBe(arrival ?? Infinity);

      const turned = { ...request, timeType: 'arrive', time: request.limit, limit: request.time } as const;
      const backward = planner.router.journeys({ ...turned, windowSec: rules.horizonSeconds + 1 });
      const times = (journeys: typeof forward) =>
        journeys.map((each) => [each.departAt, each.arriveAt, each.vehicles].join()).sort();
      expect(times(backward)).toEqual(times(forward));
    }
  });
});
