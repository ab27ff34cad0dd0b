import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { type Query, StopToStop } from '../../../bench/stop-to-stop';
import { realData, withoutRealData } from '../../testing/real-data';

describe.skipIf(withoutRealData)('real timetables', () => {
  it.each(['cairns', 'bydgoszcz', 'lothian-one-day'])('gives every known earliest arrival on %s', async (name) => {
    const { queries, expected, ...rules } = JSON.parse(readFileSync(realData(`answers/${name}.json`), 'utf8'));
    const planner = await StopToStop.read(realData(`gtfs/${name}.zip`), rules);
    expect(queries.map((query: Query) => planner.soonest(query).arrival)).toEqual(expected);

    // Searching back from each arrival must find a departure that is no earlier, and arrives no later.
    for (const query of queries.slice(0, 40) as Query[]) {
      const request = planner.requestFor(query);
      for (const { arriveAt, departAt } of planner.router.soonest(request).slice(-1)) {
        const back = planner.router
          .soonest({ ...request, timeType: 'arrive', time: arriveAt, limit: request.time })
          .at(-1)!;
        expect([back.arriveAt, back.departAt >= departAt]).toEqual([arriveAt, true]);
      }
    }
  });
});
