import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PlainBoards } from '../testing/plain-boards';
import { realData, withoutRealData } from '../testing/real-data';
import { boardsOf } from '../testing/text-boards';

const HOUR_MS = 3_600_000;

/** Each feed, with midnights in its own zone: an ordinary one, and those of the nights when its clocks change. */
const FEEDS: Record<string, string[]> = {
  newport: ['2023-06-14T00:00+01:00', '2023-10-29T00:00+01:00'],
  caltrain: ['2023-11-08T00:00-08:00', '2023-11-05T00:00-07:00', '2024-03-10T00:00-08:00'],
  ember: ['2024-01-19T00:00Z', '2024-03-31T00:00Z', '2024-10-27T00:00+01:00'],
  cairns: ['2014-05-31T00:00+10:00', '2014-06-09T00:00+10:00'],
  ...(process.env.EVERY_FEED && {
    lothian: ['2027-06-05T00:00+01:00', '2027-03-28T00:00Z', '2027-10-31T00:00+01:00'],
    'gb-rail': ['2017-08-25T00:00+01:00', '2017-10-29T00:00+01:00'],
    'mexico-city': ['2018-01-03T00:00-06:00', '2018-04-01T00:00-06:00', '2018-10-28T00:00-05:00'],
    tampa: ['2020-11-18T00:00-05:00'],
    bydgoszcz: ['2020-04-17T00:00+02:00'],
  }),
};

describe.skipIf(withoutRealData)('boards agree with a plain reading of stop_times.txt', { timeout: 120_000 }, () => {
  it.each(Object.entries(FEEDS))('%s', async (id, midnights) => {
    const path = realData(`gtfs/${id}.zip`);
    const plain = new PlainBoards(path);
    const { stops, boards } = await boardsOf([{ id, path }]);
    // Few calls are in the small hours, and those are the ones that can go wrong.
    const atNight = plain.stopTimes.filter(({ departure_time: time }) => /^(0?[0-3]|2[3-9]):/.test(String(time)));
    const stopIds = [plain.stopTimes, atNight]
      .flatMap((rows) => fc.sample(fc.nat(rows.length - 1), { seed: 17, numRuns: 20 }).map((at) => rows[at].stop_id))
      .flatMap((stopId) => [String(stopId), plain.stationOf(stopId)]);

    for (const midnightMs of midnights.map(Date.parse)) {
      let compared = 0;
      for (const stopId of new Set(stopIds)) {
        const all = plain.departuresAround(stopId, midnightMs);
        for (const fromMs of [-14, -1.5, -0.25, 0, 0.75, 1.5, 2.5, 8].map((hours) => midnightMs + hours * HOUR_MS)) {
          const due = all.filter(({ departMs }) => departMs >= fromMs && departMs <= fromMs + 24 * HOUR_MS);
          const board = boards
            .departures(stops.find(stopId), fromMs / 1000)
            .map(({ tripId, headsign, platform, departAt }) => ({
              tripId,
              headsign,
              platform,
              departMs: Date.parse(departAt),
            }));
          const where = `${stopId} from ${new Date(fromMs).toISOString()}`;
          expect(
            board.map(({ departMs }) => departMs),
            where,
          ).toEqual(due.slice(0, 20).map(({ departMs }) => departMs));
          // Of those that leave together at the foot of a board, any may be shown.
          const unseen = due.slice(0, 60).map((each) => JSON.stringify(each));
          const strays = board.filter((each) => {
            const at = unseen.indexOf(JSON.stringify(each));
            return at < 0 || !unseen.splice(at, 1);
          });
          expect(strays, where).toEqual([]);
          compared += board.length;
        }
      }
      expect(compared).toBeGreaterThan(500);
    }
  });
});
