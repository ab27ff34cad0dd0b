import { isDeepStrictEqual } from 'node:util';

import type { Booking } from '@/lib/domain/booking/booking';
import type { Feeder } from '@/lib/domain/booking/feeder';
import { boardings, minutesBetween, type TimedLeg } from '@/lib/domain/comparison/timing';
import { isTimetabled } from '@/lib/domain/mode';
import { asTheyStand } from '@/lib/domain/rescue/trouble';

import { asTold, REAL_DELAY_MIN, type Told } from './news';

function feederOf(legId: string, legs: TimedLeg[], { trouble }: Told): Feeder | null {
  const at = legs.findIndex(({ leg }) => leg.id === legId);
  const before = legs.slice(0, Math.max(0, at));
  const service = before.findLast(({ leg }) => leg.mode !== 'walk');
  if (!service || !isTimetabled(service.leg.mode)) return null;
  const { mode, vehicle, departAt, arriveAt, cancelled } = service.leg;
  const isCutOff = before.some(({ leg }) => leg.id === trouble?.legId) && trouble?.kind !== 'withdrawn';
  const ride = { legId, mode, vehicle, departAt };
  if (cancelled || isCutOff) return { ...ride, status: cancelled ? 'cancelled' : 'missed', delayMin: 0, readyAt: null };
  const { readyMs } = boardings(legs).find(({ leg }) => leg.id === legId)!;
  const delayMin = Math.max(0, minutesBetween(Date.parse(arriveAt), service.arriveMs));
  return { ...ride, status: 'running', delayMin, readyAt: new Date(readyMs).toISOString() };
}

function isRealChange(was: Feeder | undefined, is: Feeder): boolean {
  const { status = 'running', delayMin = 0 } = was ?? {};
  return is.status !== status || Math.abs(is.delayMin - delayMin) >= REAL_DELAY_MIN;
}

/** What each firm should know of the services that its pickups meet. It follows what the traveller has been told. */
export function firmNews(booking: Booking, told: Told): Told['firms'] {
  const firms = { ...told.firms };
  const parts = booking.parts.filter(({ status, pickups }) => status === 'confirmed' && pickups.length > 0);
  const journeys = parts.length > 0 ? asTheyStand(booking, (leg) => asTold(told, leg)) : [];
  for (const { id, pickups } of parts) {
    const { version, feeders: had } = firms[id] ?? { version: 0, feeders: [] };
    const feeders = pickups.flatMap(({ legId }) =>
      journeys.flatMap((legs) => {
        const is = feederOf(legId, legs, told);
        const was = had.find((each) => each.legId === legId && each.departAt === is?.departAt);
        return is && isRealChange(was, is) ? is : (was ?? []);
      }),
    );
    if (!isDeepStrictEqual(feeders, had)) firms[id] = { version: version + 1, feeders };
  }
  return firms;
}
