import type { NamedPoint } from '@/lib/domain/places/place';
import { COUNCIL_AREAS, type AreaCode } from '@/lib/domain/region/council-area';
import { t } from '@/lib/i18n';

/** `[lat, lon]`, chosen so that all eight names fit side by side on a phone. */
const NAMED_AT: Record<AreaCode, [number, number]> = {
  S12000036: [55.9, -3.24],
  S12000005: [56.15, -3.75],
  S12000010: [55.95, -2.73],
  S12000014: [56.0, -3.83],
  S12000047: [56.26, -3.02],
  S12000019: [55.795, -3.05],
  S12000026: [55.48, -2.85],
  S12000040: [55.87, -3.63],
};

export function areaLabels(): NamedPoint[] {
  return COUNCIL_AREAS.map(({ code, name }) => ({
    name: code === 'S12000036' || code === 'S12000005' ? t(`map.shortAreaNames.${code}`) : name,
    lat: NAMED_AT[code][0],
    lon: NAMED_AT[code][1],
  }));
}
