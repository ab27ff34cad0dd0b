import { DAY_SEC } from '../../../model/service-day';
import { emptyReport } from '../../import-report';
import { Call, type FeedTrip, type Reading } from '../feed';
import { readExtraRows } from '../tables';

const STAY_ABOARD = 4;
/** A sleeper's portions wait this long for each other, at most. */
const LONGEST_WAIT_SEC = 3 * 3600;

function spanOf(trip: FeedTrip): { startSec: number; endSec: number } | null {
  if (!trip.run || trip.departures.length !== 1) return null;
  const [{ startSec }] = trip.departures;
  return { startSec, endSec: startSec + trip.run.calls[trip.run.calls.length - Call.size + Call.arriveSec] };
}

/**
 * A train that divides or joins in the night may have a portion on the next service day. Passengers can stay aboard
 * only within one, so these are the trips to be counted from the day before.
 */
export async function readNextDayTrips(reading: Reading, trips: ReadonlyMap<string, FeedTrip>): Promise<Set<FeedTrip>> {
  const found = new Set<FeedTrip>();
  // The table's faults are reported when the rest of it is read.
  await readExtraRows({ ...reading, report: emptyReport() }, 'transfers.txt', (table) => {
    if (!table.has('from_trip_id')) return null;
    const type = table.column('transfer_type');
    const ids = [table.column('from_trip_id'), table.column('to_trip_id')];
    return () => {
      if (type.code(9) !== STAY_ABOARD) return;
      const [fromTrip, toTrip] = ids.map((id) => id.reference(trips, 'trips.txt'));
      const [from, to] = [spanOf(fromTrip), spanOf(toTrip)];
      if (!from || !to) return;
      const meet = (daysApart: number): boolean =>
        to.endSec + daysApart * DAY_SEC > from.startSec &&
        to.startSec + daysApart * DAY_SEC <= from.endSec + LONGEST_WAIT_SEC;
      if (meet(0)) return;
      if (meet(1)) found.add(toTrip);
      else if (meet(-1)) found.add(fromTrip);
    };
  });
  return found;
}
