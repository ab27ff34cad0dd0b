import type { LatLon } from '@/lib/domain/geo';
import type { MapBase } from '@/lib/domain/map-base';
import type { NamedPoint } from '@/lib/domain/places/place';
import type { Fix } from '@/lib/domain/places/position';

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
  /**
   * `letter` names a route with its `label`. `waypoint` is a small ring, for a change or where routes part. `stop` is
   * the one that a screen is about. A `vehicle` carries its line as its `label`, and the map doesn't follow it.
   */
  kind: 'from' | 'to' | 'letter' | 'waypoint' | 'stop' | 'vehicle';
  label?: string;
  /** Of a letter, a stop or a vehicle. */
  color?: string;
}

/** A stop that can be tapped for its board. */
interface MapStop extends NamedPoint {
  id: string;
  mode: 'bus' | 'rail';
}

export interface Frame {
  south: number;
  west: number;
  north: number;
  east: number;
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
  /** They lie under the markers, and the map is not fitted to them. */
  stops?: readonly MapStop[];
  onStopPress?: (id: string) => void;
  /** Each new list is shown as though the traveller had zoomed in on it. */
  closeUp?: readonly LatLon[];
  /** Told what is in view, whoever moved the map. */
  onView?: (view: Frame) => void;
  /** Told if the map can't be drawn, so that nothing invites its use. */
  onFailed?: () => void;
  /** Points at the top and bottom that something else covers. */
  covered?: { top: number; bottom: number };
}
