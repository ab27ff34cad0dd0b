import { resolve } from 'node:path';

import type { ServiceSettings } from '../model/services';
import { SAMPLE_SERVICES } from '../sample/services';
import type { NetworkFile } from './network-file';

/** The file's own taxis, vehicles for hire and car parks, and with `standIns` the sample's beside them. */
export function servicesOf({
  taxis,
  hire,
  parkAndRide,
  parkingZones,
  car,
  standIns,
  folder,
}: NetworkFile): ServiceSettings {
  const located = hire.map((scheme) =>
    /^https?:/i.test(scheme.gbfs) ? scheme : { ...scheme, gbfs: resolve(folder, scheme.gbfs) },
  );
  if (!standIns) return { taxis, hire: located, parkAndRide, parkingZones, car };
  return {
    taxis: [...taxis, ...SAMPLE_SERVICES.taxis],
    hire: [...located, ...SAMPLE_SERVICES.hire],
    parkAndRide: parkAndRide.length > 0 ? parkAndRide : SAMPLE_SERVICES.parkAndRide,
    parkingZones: parkingZones.length > 0 ? parkingZones : SAMPLE_SERVICES.parkingZones,
    car,
  };
}
