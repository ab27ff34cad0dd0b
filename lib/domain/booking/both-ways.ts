import type { JourneyOption, Leg } from '../journey/journey';
import type { Booking } from './booking';

// A leg's id is unique only within its journey. Wherever both ways of a booking meet, those of the way back are marked.

const BACK = 'back-';

export function backLegId(legId: string): string {
  return BACK + legId;
}

export function isBackLeg(legId: string): boolean {
  return legId.startsWith(BACK);
}

/** With its legs' ids marked, so it no longer matches its signature. */
export function asWayBack(journey: JourneyOption): JourneyOption {
  return { ...journey, legs: journey.legs.map((leg) => ({ ...leg, id: backLegId(leg.id) })) };
}

/** A journey, and perhaps a way back. A booking calls the first its `journeySnapshot`. */
export type BothWays = ({ journey: JourneyOption } | { journeySnapshot: JourneyOption }) & {
  back?: { journey: JourneyOption } | null;
};

/** The way out, and then any way back. */
export function journeysOf(ways: BothWays): JourneyOption[] {
  const out = 'journey' in ways ? ways.journey : ways.journeySnapshot;
  return ways.back ? [out, asWayBack(ways.back.journey)] : [out];
}

export function legsBothWays(ways: BothWays): Leg[] {
  return journeysOf(ways).flatMap(({ legs }) => legs);
}

/** Of a booking that goes ahead: all that was booked for the way back has been cancelled, by either side. */
export function isBackCancelled({ status, parts }: Pick<Booking, 'status' | 'parts'>): boolean {
  const homeward = parts.filter(({ legs }) => legs.some(({ legId }) => isBackLeg(legId)));
  return status === 'confirmed' && homeward.length > 0 && homeward.every((part) => part.status === 'cancelled');
}

/** When it is all over. */
export function lastArrivalMs(ways: BothWays): number {
  const out = 'journey' in ways ? ways.journey : ways.journeySnapshot;
  return Date.parse((ways.back?.journey ?? out).arriveAt);
}

/** A journey's two ends, which its legs leave blank. The traveller's own label for one, such as Home, goes to no operator. */
export interface Ends {
  fromName: string;
  toName: string;
  fromLabel?: string;
  toLabel?: string;
}

/** The ends of the journey that a leg is in, given those of the way out. */
export function endsFor(legId: string, { fromName, toName, fromLabel = '', toLabel = '' }: Ends): Required<Ends> {
  return isBackLeg(legId)
    ? { fromName: toName, toName: fromName, fromLabel: toLabel, toLabel: fromLabel }
    : { fromName, toName, fromLabel, toLabel };
}
