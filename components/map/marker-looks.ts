import type { Theme } from '@/lib/theme';

import type { MapMarker } from './map-props';

export const LINE_WIDTH = 4;
/** Added to a line's width, for the edge that sets it off from the lines under it. */
export const CASING_WIDTH = 3;

/** How near a stop a tap must land. Any more, and a street of stops would leave nowhere to drop a pin. */
export const STOP_REACH = 16;

/** A disc with a rim, in points. */
export interface Disc {
  radius: number;
  fill: string;
  rim: string;
  rimWidth: number;
  /** Written on it, in the surface's colour. */
  text: string;
}

export type Look = Pick<MapMarker, 'label' | 'color'> & { kind: MapMarker['kind'] | 'position' | 'other stop' };

/** A longer name for a line is left off its vehicle. */
const LONGEST_LINE = 4;

/** From is a ring and To is solid, so they differ without colour. */
export function discOf({ kind, label = '', color }: Look, { colors }: Theme): Disc {
  const solid = { fill: colors.ink, rim: colors.surface, rimWidth: 2, text: '' };
  const ring = { fill: colors.surface, rim: color ?? colors.ink, text: '' };
  const line = label.length <= LONGEST_LINE ? label : '';
  return {
    from: { ...ring, radius: 4, rimWidth: 3.5 },
    to: { ...solid, radius: 7 },
    letter: { ...solid, fill: color ?? colors.ink, radius: 11, text: label },
    waypoint: { ...ring, radius: 3, rimWidth: 1.5 },
    stop: { ...ring, radius: 6.5, rimWidth: 4 },
    'other stop': { ...ring, radius: 3.5, rimWidth: 2.5 },
    vehicle: { ...solid, fill: color ?? colors.ink, radius: 7 + 3 * line.length, text: line },
    position: { ...solid, fill: colors.position, radius: 6.5 },
  }[kind];
}
