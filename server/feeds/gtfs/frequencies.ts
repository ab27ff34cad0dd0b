import { DAY_SEC } from '../../model/service-day';
import { note } from '../import-report';
import { type Departure, departureAt, type FeedTrip, type Reading } from './feed';
import { optionalCell, readRows } from './tables';
import { MAX_TRIPS } from './trips';

/** Gives each trip in `frequencies.txt` a departure at every headway, in place of its own. */
export async function readFrequencies(reading: Reading, trips: ReadonlyMap<string, FeedTrip>): Promise<void> {
  const repeated = new Map<FeedTrip, Map<number, Departure>>();
  let count = 0;
  await readRows(reading, 'frequencies.txt', (table) => {
    const tripId = table.column('trip_id');
    const start = table.column('start_time');
    const end = table.column('end_time');
    const headway = table.column('headway_secs');
    const isExact = optionalCell(reading, table, 'exact_times', (cell) => cell.code(1) === 1, false);
    const mend = (what: string): void => note(reading.report.mended, table.fileName, what, tripId.text());

    const endAfter = (startSec: number): number => {
      const endSec = end.time();
      if (endSec >= startSec) return endSec;
      if (startSec - endSec <= DAY_SEC / 4) throw end.invalid(`after start_time ${start.text()}`);
      mend('periods whose end is a time of the next morning, by counting on past 24:00');
      return endSec + DAY_SEC;
    };
    return () => {
      const trip = tripId.reference(trips, 'trips.txt');
      if (trip.run === null) return;
      // Even if the row is bad, the trip's own times are only a pattern, and may be nothing like a departure's.
      const departures = repeated.get(trip) ?? new Map<number, Departure>();
      repeated.set(trip, departures);
      const [startSec, headwaySec] = [start.time(), headway.integer()];
      const endSec = headwaySec === 0 ? startSec : endAfter(startSec);
      if (headwaySec === 0) mend('periods with a headway of 0, by running once at the start');
      const stepSec = headwaySec || 1;
      count += (endSec - startSec) / stepSec;
      if (count > MAX_TRIPS) throw table.refusal(`the frequencies come to more than ${MAX_TRIPS} trips`);
      const looseSec = isExact() ? 0 : headwaySec;
      for (let time = startSec; time === startSec || time < endSec; time += stepSec) {
        departures.set(time, departureAt(time, trip.service, looseSec));
      }
    };
  });
  for (const [trip, departures] of repeated) {
    trip.departures = [...departures.values()].sort((a, b) => a.startSec - b.startSec);
    if (departures.size === 0) Object.assign(trip, { run: null, skipped: 'trips with no usable frequency' });
  }
}
