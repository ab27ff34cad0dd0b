import { and, between, gte, lt } from 'drizzle-orm';

import { BUNDLED_BOUNDARIES } from '@/lib/domain/region/bundled';
import { COUNCIL_AREAS } from '@/lib/domain/region/council-area';
import { Region } from '@/lib/domain/region/region';

import { takingsOf } from '../bookings/money/owing';
import { type BookingRecord, legsOf, type Part } from '../bookings/record/record';
import type { BookingStore } from '../bookings/record/store';
import { isClosed } from '../operators/protocol';
import { csvOf } from '../pages/csv';
import { dayOf, momentOf, pounds } from '../pages/words';
import type { Database } from '../storage/database';
import { bookings } from '../storage/schema/bookings';
import { searchCounts } from '../storage/schema/server';
import { type Dimension, DIMENSIONS, type ReportRequest } from './requests';
import { tableOf } from '../pages/table';

type Place = Record<Dimension, string>;

const COUNTS = ['Searches', 'Booked', 'Cancelled', 'Not booked'] as const;
const SUMS = ['Paid', 'Given back', 'Transferred', 'In vehicle'] as const;
type Figures = Partial<Record<(typeof COUNTS)[number] | (typeof SUMS)[number], number>>;

/** A deleted account's bookings keep no route. */
const UNKNOWN = 'unknown';

const areaName = (code: string): string => COUNCIL_AREAS.find((area) => area.code === code)?.name ?? UNKNOWN;

class Tally {
  private readonly rows = new Map<string, { keys: string[]; figures: Figures }>();

  constructor(readonly by: readonly Dimension[]) {}

  keysOf(place: Place): string[] {
    return this.by.map((dimension) => place[dimension]);
  }

  add(place: Place, figures: Figures): void {
    const keys = this.keysOf(place);
    const row = this.rows.get(JSON.stringify(keys)) ?? { keys, figures: {} };
    for (const name of [...COUNTS, ...SUMS]) row.figures[name] = (row.figures[name] ?? 0) + (figures[name] ?? 0);
    this.rows.set(JSON.stringify(keys), row);
  }

  cells<Cell>(count: (value: number) => Cell, sum: (pence: number) => Cell): (string | Cell)[][] {
    return [...this.rows]
      .sort(([a], [b]) => a.localeCompare(b))
      .map(([, { keys, figures }]) => [
        ...keys,
        ...COUNTS.map((name) => count(figures[name] ?? 0)),
        ...SUMS.map((name) => sum(figures[name] ?? 0)),
      ]);
  }
}

/** As for a search. The network's own boundaries are not at hand, so the journey's areas settle any doubt. */
function areaOf({ travel }: BookingRecord, region: Region): string {
  if (!travel) return UNKNOWN;
  const { legs, areas } = travel.journey;
  return areaName((region.locate(legs[0].from) ?? region.locate(legs[legs.length - 1].to) ?? areas.at(0))?.code ?? '');
}

/** A booking counts once in each row in which it has a part. */
function addBooking(tally: Tally, booking: BookingRecord, area: string): void {
  const placeOf = (part: Part): Place => ({
    day: dayOf(booking.createdAt),
    mode: legsOf(booking, part)[0]?.mode ?? UNKNOWN,
    operator: part.operatorId,
    area,
  });
  const counted = new Set<string>();
  for (const part of booking.parts) {
    const place = placeOf(part);
    const key = JSON.stringify(tally.keysOf(place));
    const once = Number(!counted.has(key));
    counted.add(key);
    const { paidPence, givenBackPence, transferredPence } = takingsOf(booking, part);
    const isOn = booking.status === 'confirmed' && !isClosed(part.status);
    tally.add(place, {
      Booked: booking.confirmedAt ? once : 0,
      Cancelled: booking.confirmedAt && booking.status === 'cancelled' ? once : 0,
      'Not booked': !booking.confirmedAt && booking.status !== 'pending' ? once : 0,
      Paid: paidPence,
      'Given back': givenBackPence,
      Transferred: transferredPence,
      'In vehicle': isOn && part.paidTo === 'driver' ? part.pricePence : 0,
    });
  }
}

/** Searches and bookings by the day on which they were made, with their money as it now stands. It names nobody. */
export async function reportOf(
  db: Database,
  store: BookingStore,
  { from, to, by, csv }: ReportRequest,
): Promise<string> {
  const groupings = by ? [by] : csv ? [DIMENSIONS] : DIMENSIONS.map((dimension) => [dimension]);
  const tallies = groupings.map((dimensions) => new Tally(dimensions));

  for (const { day, area, mode, operatorId, searches } of await db
    .select()
    .from(searchCounts)
    .where(between(searchCounts.day, from, to))) {
    const fitting = tallies.filter(
      ({ by }) => by.includes('mode') === (mode !== '') && by.includes('operator') === (operatorId !== ''),
    );
    for (const tally of fitting)
      tally.add({ day, mode, operator: operatorId, area: areaName(area) }, { Searches: searches });
  }
  const inSpan = and(gte(bookings.createdAt, momentOf(from)), lt(bookings.createdAt, momentOf(to, { daysOn: 1 })));
  const region = new Region(BUNDLED_BOUNDARIES);
  for await (const booking of store.each(inSpan)) {
    const area = areaOf(booking, region);
    for (const tally of tallies) addBooking(tally, booking, area);
  }

  const headings = ({ by }: Tally): string[] => [...by.map((name) => name[0].toUpperCase() + name.slice(1)), ...COUNTS];
  if (csv) {
    const [tally] = tallies;
    return csvOf(
      [...headings(tally), ...SUMS.map((name) => `${name} (£)`)],
      tally.cells(Number, (pence) => pence / 100),
    ).trimEnd();
  }
  const tables = tallies.map((tally) =>
    tableOf([[...headings(tally), ...SUMS], ...tally.cells(String, pounds)], tally.by.length),
  );
  return [`From ${from} to ${to}`, ...tables].join('\n\n');
}
