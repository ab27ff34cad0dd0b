import { durationSec, type Itinerary } from '../itineraries/itinerary';
import { NEEDS } from '../links/stop-link';
import { MINUTE_SEC } from '../time';

// Differences smaller than these don't make a traveller choose otherwise.
const SAME_TIME_SEC = 3 * MINUTE_SEC;
const SAME_DEPARTURE_SEC = 15 * MINUTE_SEC;
const SAME_WALK_SEC = 10 * MINUTE_SEC;
const SAME_PRICE_PENCE = 30;
const SAME_CO2_RATIO = 1.4;
const SAME_CO2_GRAMS = 300;
/** What a taxi, car or bike must save to be worth arranging. */
const WORTH_A_VEHICLE_SEC = 5 * MINUTE_SEC;
const WORTH_NOT_HIRING_SHARE = 0.7;
const WORTH_A_CHANGE_SEC = 4 * MINUTE_SEC;

/** Whoever can take `other` can take this. DRT stands alone, as it is for those who can't walk to the stop. */
export function needsNoMore(itinerary: Itinerary, other: Itinerary): boolean {
  const sharesDrt = (itinerary.needs & NEEDS.drt) === (other.needs & NEEDS.drt);
  return sharesDrt && (itinerary.needs & ~other.needs) === 0;
}

function isAsSoon(a: Itinerary, b: Itinerary): boolean {
  const marginSec =
    (a.needs === b.needs ? SAME_TIME_SEC : WORTH_A_VEHICLE_SEC) + WORTH_A_CHANGE_SEC * (b.changes - a.changes);
  if (durationSec(a) > durationSec(b) + marginSec) return false;
  const leavesAnyTime = !a.transit && a.needs !== NEEDS.drt;
  if (leavesAnyTime || !b.transit) return leavesAnyTime || a.arriveAt <= b.arriveAt + marginSec;
  return a.arriveAt <= b.arriveAt + marginSec && a.departAt >= b.departAt - SAME_DEPARTURE_SEC;
}

/** An unknown price beats no known one. It is itself beaten if the rest of it can hardly make up the difference. */
function isAsCheap(a: Itinerary, b: Itinerary): boolean {
  if (a.isPriced === b.isPriced) return a.pence <= b.pence + SAME_PRICE_PENCE;
  return a.isPriced && (a.needs !== b.needs || a.pence <= 2 * b.pence);
}

/** Park and ride is there to keep a car out of town, where its parking is not in the price. Any saving counts. */
function isAsGreen(a: Itinerary, b: Itinerary): boolean {
  const drivesAllTheWay = !a.transit && a.needs === NEEDS.car && b.changes === 1;
  return a.co2Grams <= (drivesAllTheWay ? b.co2Grams : b.co2Grams * SAME_CO2_RATIO + SAME_CO2_GRAMS);
}

/** A journey with a taxi or club car in it must be a good deal cheaper than hiring one all the way, or quicker. */
function isWorthHiringAllTheWay(a: Itinerary, b: Itinerary): boolean {
  const isHired = !a.transit && (a.needs === NEEDS.taxi || a.needs === NEEDS.car_club);
  return isHired && a.isPriced && b.pence >= WORTH_NOT_HIRING_SHARE * a.pence;
}

/** Whether `b` offers nothing over `a` that a traveller would notice. */
export function roughlyBeats(a: Itinerary, b: Itinerary): boolean {
  return (
    needsNoMore(a, b) &&
    a.changes <= b.changes &&
    a.walkSec <= b.walkSec + SAME_WALK_SEC &&
    ((isAsGreen(a, b) && isAsCheap(a, b)) || isWorthHiringAllTheWay(a, b)) &&
    isAsSoon(a, b)
  );
}
