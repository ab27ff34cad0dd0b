import { expect, it } from 'vitest';

import type { Booking } from '@/lib/domain/booking/booking';
import type { Leg } from '@/lib/domain/journey/journey';

import { at, journeyOf } from '../../testing/journeys';
import { firmNews } from './feeders';
import { type Hear, newsOf, NOTHING_TOLD } from './news';
import { newsMessage } from './words';

type Heard = { lateMin?: number; cancelled?: boolean; platform?: string; asOf?: string } | { silentAsOf: string };

/** Gives what is sent when an instance that has heard this of the train looks at this time. */
function watching(text: string) {
  const journeySnapshot = journeyOf(text);
  const taxi = journeySnapshot.legs.find(({ mode }) => mode === 'taxi');
  const pickups = taxi ? [{ legId: taxi.id, at: taxi.departAt }] : [];
  const booking = {
    status: 'confirmed',
    journeySnapshot,
    givenUpLegIds: [],
    notRunLegIds: [],
    parts: [{ id: 'firm', status: 'confirmed', legs: [], pickups }],
  };
  let told = NOTHING_TOLD;

  function look(clock: string, heard: Heard): string | null {
    const hear: Hear = ({ mode, stops, tripId, operatorId }: Leg) => {
      if (mode !== 'rail') return { updates: [], atMs: 0 };
      if ('silentAsOf' in heard) return { updates: [], atMs: Date.parse(at(heard.silentAsOf)) };
      const { lateMin, cancelled = false, platform, asOf = clock } = heard;
      const delaySec = lateMin === undefined ? null : 60 * lateMin;
      const news = { tripId, operatorId, delaySec, arrivalDelaySec: delaySec, cancelled, platform };
      return { updates: stops.map((stop) => ({ ...stop, ...news })), atMs: Date.parse(at(asOf)) };
    };
    const nowMs = Date.parse(at(clock));
    const news = newsOf(booking as Booking, told, hear, nowMs);
    told = { ...news.told, firms: firmNews(booking as Booking, news.told) };
    return news.changes.length > 0 ? Object.values(newsMessage(news, nowMs)).join(' | ') : null;
  }
  return { look, pickups, firm: () => told.firms.firm };
}

const TRAIN = 'The 10:13 train from Waverley';
const WITH_CHANGE = 'walk 10:00-10:08 | rail 10:13-11:05 | bus 67 11:08-11:20 | taxi 11:25-11:40';

it('tells a connection that wavers once as lost, and once as safe', () => {
  const { look, firm } = watching(WITH_CHANGE);
  expect(look('10:20', { lateMin: 3 })).toBeNull();
  expect(look('10:21', { lateMin: 4 })).toBe(
    'You are likely to miss the 11:08 bus 67 from Galashiels | Open your trip to see other ways.',
  );
  for (const lateMin of [3, 4, 2, 4, 3]) expect(look('10:30', { lateMin })).toBeNull();
  expect(firm()).toMatchObject({ version: 1, feeders: [{ mode: 'bus', status: 'missed' }] });
  expect(look('10:40', { lateMin: 1 })).toMatch(/^Your journey works as booked again/);
  expect(firm()).toMatchObject({ version: 2, feeders: [{ status: 'running', readyAt: at('11:20') }] });
});

it('is not talked out of a cancellation by an instance that is behind, or by a feed that has moved on', () => {
  const { look } = watching(WITH_CHANGE);
  expect(look('09:30', { cancelled: true })).toMatch(`${TRAIN} is cancelled`);
  expect(look('09:31', { cancelled: true })).toBeNull();
  expect(look('09:31', { lateMin: 0, asOf: '09:29' })).toBeNull();
  expect(look('09:31', { silentAsOf: '09:29' })).toBeNull();
  expect(look('10:30', { silentAsOf: '10:30' })).toBeNull();
});

it('takes a newer feed’s silence as a cancellation withdrawn, and never as a train on time', () => {
  const { look } = watching('walk 10:00-10:08 | rail 10:13-11:05 | walk 11:05-11:10');
  look('09:30', { cancelled: true });
  expect(look('09:35', { silentAsOf: '09:35' })).toMatch(`${TRAIN} is no longer cancelled`);
  expect(look('09:40', { lateMin: 12 })).toBe(
    `${TRAIN} is 12 min late | It should leave at 10:25, and reach Galashiels at 11:17.`,
  );
  expect(look('09:50', { silentAsOf: '09:50' })).toBeNull();
});

it('tells of a new platform only before the train leaves, and of nothing once it has arrived', () => {
  const { look } = watching('walk 10:00-10:08 | rail 10:13-11:05 | walk 11:05-11:10');
  expect(look('10:05', { platform: '7' })).toMatch(`${TRAIN} now leaves from platform 7`);
  expect(look('10:06', { platform: '7' })).toBeNull();
  expect(look('10:20', { platform: '8' })).toBeNull();
  expect(look('11:30', { lateMin: 9 })).toBeNull();
  expect(look('11:31', { cancelled: true })).toBeNull();
});

it('warns when a moved pickup loses the train', () => {
  const { look, pickups } = watching('taxi 10:55-11:10 | rail 11:20-12:10');
  pickups[0].at = at('11:12');
  expect(look('10:00', { lateMin: 0 })).toBe(
    'You are likely to miss the 11:20 train from Waverley | Your taxi now comes at 11:12. Open your trip to see other ways.',
  );
  expect(look('10:01', { lateMin: 0 })).toBeNull();
});
