import type { Outlook, OutlookRequest } from '@/lib/domain/journey/outlook';

import type { PlanningContext } from '../context';
import type { OpenNetwork } from '../network';
import { everyMin } from './frequency';
import { Prospects } from './prospects';

export function outlooksOf(
  network: OpenNetwork,
  { journeys, modes }: OutlookRequest,
  context: PlanningContext,
): Outlook[] {
  const prospects = new Prospects(network, modes, context);
  const instantOf = (seconds: number | null): string | null => (seconds === null ? null : network.instants.of(seconds));
  return journeys.map((journey) => {
    const firstVehicle = journey.legs.findIndex((leg) => leg.mode !== 'walk');
    const changes = journey.legs.filter((leg, i) => i > firstVehicle && leg.tripId !== null && !leg.staysAboard);
    return {
      journeyId: journey.id,
      missedChanges: changes.map((leg) => ({ legId: leg.id, arriveAt: instantOf(prospects.ifMissed(journey, leg)) })),
      everyMin: everyMin(network, journey),
      lastBackAt: instantOf(prospects.lastBack(journey)),
    };
  });
}
