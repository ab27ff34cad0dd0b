import type { Alert } from '../../model/alerts';
import type { LiveMessage, VehicleReport } from '../live/message';
import type { JourneyFinder } from './journey-finder';
import { SituationReader } from './situations';
import { instantReader } from './times';
import { readActivity } from './vehicles';
import { type Element, findAll, numberOf, readRecords, textOf } from './xml';

/** Reads the vehicles (SIRI-VM) and the disruptions (SIRI-SX) of one document. */
export function readSiri(bytes: Buffer, finder: JourneyFinder, now: number): LiveMessage {
  const vehicles: VehicleReport[] = [];
  const situations = new Map<string | Element, { version: number; alerts: Alert[] }>();
  let stamp = '';
  let instantOf = instantReader(stamp, finder.names.schedule.timeZone, now);
  const reportedAt = (): number => Math.min(instantOf(stamp) ?? now, now);

  readRecords(bytes, {
    ResponseTimestamp: ({ text }) => {
      instantOf = instantReader((stamp = text), finder.names.schedule.timeZone, now);
    },
    // An empty delivery would withdraw every cancellation.
    ErrorCondition: (error) => {
      if (findAll(error, 'NoInfoForTopicError').length > 0) return;
      const [reason] = [...findAll(error, 'ErrorText'), ...findAll(error, 'Description')];
      throw new Error(`it reports an error: ${(reason?.text ?? error.children[0]?.name ?? '').slice(0, 200)}`);
    },
    VehicleActivity: (activity) => {
      const vehicle = readActivity(finder, activity, now);
      if (vehicle) vehicles.push(vehicle);
    },
    PtSituationElement: (situation) => {
      const number = textOf(situation, 'SituationNumber');
      const key = number ? `${textOf(situation, 'ParticipantRef')} ${number}` : situation;
      const version = numberOf(situation, 'Version') ?? 0;
      if (version < (situations.get(key)?.version ?? 0)) return;
      situations.set(key, {
        version,
        alerts: new SituationReader(finder, instantOf, reportedAt()).alertsOf(situation),
      });
    },
  });
  const alerts = [...situations.values()].flatMap((situation) => situation.alerts);
  return { reportedAt: reportedAt(), runs: [], vehicles, alerts, unmatched: 0 };
}
