import type { LatLon } from '@/lib/domain/geo';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { SeenVehicle } from '@/lib/domain/journey/vehicle-position';
import { legLabel } from '@/lib/format/journey';
import { t } from '@/lib/i18n';
import type { Theme } from '@/lib/theme';

import type { Drawing } from '../journey/drawing';
import type { MapMarker } from '../map/map-props';

export function withVehicles(drawing: Drawing, seen: readonly SeenVehicle[], { modes }: Theme): Drawing {
  if (seen.length === 0) return drawing;
  const vehicles = seen.map(({ leg, lat, lon }): MapMarker => ({
    id: `vehicle ${leg.id}`,
    kind: 'vehicle',
    at: { lat, lon },
    label: leg.mode === 'rail' && leg.vehicle !== 'tram' ? t('map.vehicle.rail') : legLabel(leg),
    color: modes[leg.mode],
  }));
  return { ...drawing, markers: [...drawing.markers, ...vehicles] };
}

/** A vehicle, and the stop where the traveller is next to meet it or leave it. */
export function closeUpOf({ leg, lat, lon }: SeenVehicle, nowMs: number): LatLon[] {
  const hasLeft = nowMs > Date.parse(leg.departAt) + MINUTE_MS * (leg.delayMin ?? leg.arrivalDelayMin ?? 0);
  return [{ lat, lon }, hasLeft ? leg.to : leg.from];
}
