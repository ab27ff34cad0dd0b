import { DAY_SEC } from '../../model/service-day';
import { bearingOf, type VehicleReport } from '../live/message';
import type { JourneyFinder } from './journey-finder';
import { instantReader, secondsOf } from './times';
import { childOf, type Element, numberOf, textOf } from './xml';

/** One VehicleActivity of SIRI-VM. Null if it doesn't say where the vehicle was, or when. */
export function readActivity(finder: JourneyFinder, activity: Element, now: number): VehicleReport | null {
  const { names, feed } = finder;
  const journey = childOf(activity, 'MonitoredVehicleJourney');
  const stamp = textOf(activity, 'RecordedAtTime');
  const instantOf = instantReader(stamp, names.schedule.timeZone, now);
  const recordedAt = instantOf(stamp);
  const [lat, lon] = ['Latitude', 'Longitude'].map((name) => numberOf(journey, 'VehicleLocation', name));
  if (!journey || recordedAt === null || lat === null || lon === null) return null;

  // Ticket machines give a journey that starts after midnight the date of the day before.
  let aimedAt = instantOf(textOf(journey, 'OriginAimedDepartureTime'));
  if (aimedAt !== null && Math.abs(recordedAt - aimedAt - DAY_SEC) < DAY_SEC / 8) aimedAt += DAY_SEC;
  const isTracked = textOf(journey, 'Monitored') !== 'false';
  return {
    id: `${textOf(journey, 'OperatorRef')} ${textOf(journey, 'VehicleRef') || textOf(activity, 'ItemIdentifier') || `${lat} ${lon}`}`,
    recordedAt,
    lat,
    lon,
    bearing: bearingOf(numberOf(journey, 'Bearing')),
    isFull: /^(full|notAcceptingPassengers)$/.test(textOf(journey, 'Occupancy')),
    ...(isTracked ? finder.runsOf(journey, aimedAt, recordedAt, true) : { runs: [], isNamed: false }),
    stop: names.stop(feed, textOf(journey, 'MonitoredCall', 'StopPointRef')),
    // Systems that work out no delay still fill in a zero.
    delaySec: secondsOf(textOf(journey, 'Delay')) || null,
  };
}
