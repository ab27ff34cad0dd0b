import type { LatLon } from '@/lib/domain/geo';
import type { Fix } from '@/lib/domain/places/position';
import type { MapBase } from '@/lib/domain/region/atlas';

export interface MapLine {
  id: string;
  points: readonly LatLon[];
  color: string;
  pattern: 'solid' | 'dashed' | 'dotted';
  /** In points. The default is 4. */
  width?: number;
}

export interface MapMarker {
  id: string;
  at: LatLon;
  /** `letter` names a route with its `label`. `waypoint` is a small ring, for a change or where routes part. */
  kind: 'from' | 'to' | 'letter' | 'waypoint';
  label?: string;
}

/** The map fills its parent. */
export interface MapProps {
  base: MapBase;
  /** What the map shows, in words. */
  accessibilityLabel: string;
  /** Drawn in order, so the last is on top. */
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  position?: Fix | null;
  /** `content` fits the lines and markers. `region` shows all eight areas as well, and names them. */
  fit?: 'content' | 'region';
  onPress?: (point: LatLon) => void;
  /** Points at the top and bottom that something else covers. */
  covered?: { top: number; bottom: number };
}
