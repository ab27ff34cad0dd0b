import { assess } from '@/lib/domain/comparison/assessment';
import { foldWays, type Way } from '@/lib/domain/comparison/ways';
import type { JourneyOption, Leg } from '@/lib/domain/journey/journey';
import { priceOf } from '@/lib/domain/journey/price';
import type { JourneyQuery } from '@/lib/domain/journey/query';

import { tableOf } from '../pages/table';

const HEADINGS = ['Leaves', 'Arrives', 'Minutes', 'Price', 'Changes', 'CO₂ kg', 'By', 'Also at'];
const MAX_OTHER_TIMES = 3;

function priceText(legs: Leg[]): string {
  const { kind, pence } = priceOf(legs);
  const pounds = `£${(pence / 100).toFixed(2)}`;
  return { exact: pounds, estimate: `about ${pounds}`, partial: `from ${pounds}`, unknown: 'on booking' }[kind];
}

function legsText(legs: Leg[]): string {
  const rides = legs.filter((leg) => leg.mode !== 'walk');
  const name = (leg: Leg): string =>
    `${leg.vehicle ?? leg.mode}${leg.mode === 'bus' && leg.line ? ` ${leg.line}` : ''}`;
  return rides.map(name).join(' > ').replaceAll('_', ' ') || 'walk';
}

/** One row for each way of going, in Best order, as the app folds them. */
export function optionsTable(options: JourneyOption[], query: JourneyQuery, timeZone: string): string {
  if (options.length === 0) return 'No options found. Try other modes or times.';
  const time = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
  const weekday = new Intl.DateTimeFormat('en-GB', { timeZone, weekday: 'short' });
  const clock = (instant: string): string => {
    const [day, askedDay] = [instant, query.time].map((one) => weekday.format(new Date(one)));
    return `${day === askedDay ? '' : `${day} `}${time.format(new Date(instant))}`;
  };
  const row = ({ shown: { journey, co2Grams }, departures }: Way): string[] => [
    clock(journey.departAt),
    clock(journey.arriveAt),
    String(journey.durationMin),
    priceText(journey.legs),
    String(journey.changes),
    (co2Grams / 1000).toFixed(1),
    legsText(journey.legs),
    departures
      .filter((other) => other.journey !== journey)
      .slice(0, MAX_OTHER_TIMES)
      .map((other) => clock(other.journey.departAt))
      .join(' '),
  ];
  const assessed = options.map((option) => assess(option));
  const ways = foldWays(assessed, query);
  return tableOf([HEADINGS, ...ways.map(row)]);
}
