import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Polygon, type LatLng, type MarkerPressEvent, type Region as MapRegion } from 'react-native-maps';

import { circleAround, type LatLon } from '@/lib/domain/geo';
import type { Place } from '@/lib/domain/places/place';
import { DOUBLE_TAP_MS } from '@/lib/theme';

import { useTheme } from '../ui/theme';
import { Ground } from './Ground';
import { Line } from './Line';
import { Name, Spot } from './Marks';
import { appendOnly } from './append-only';
import { coordinateOf } from './coordinate';
import { frameOf, holds, paddingOf } from './framing';
import { areaLabels } from './labels';
import type { Frame, MapProps } from './map-props';
import { useFraming, type Camera } from './use-framing';

/** Towns are named at least this share of the view apart, since the platform lets markers overlap. */
const NAME_SPACING = { lat: 0.1, lon: 0.25 };

function viewOf({ latitude, longitude, latitudeDelta, longitudeDelta }: MapRegion): Frame {
  const [up, across] = [latitudeDelta / 2, longitudeDelta / 2];
  return { south: latitude - up, north: latitude + up, west: longitude - across, east: longitude + across };
}

function regionOf({ south, west, north, east }: Frame): MapRegion {
  const centre = { latitude: (south + north) / 2, longitude: (west + east) / 2 };
  return { ...centre, latitudeDelta: north - south, longitudeDelta: east - west };
}

/** The largest towns in view that have room for a name. */
function townsToName(places: readonly Place[], view: Frame, taken: readonly LatLon[]): Place[] {
  const named: Place[] = [];
  for (const place of places.filter((each) => each.kind === 'town' && holds(view, each))) {
    const crowds = ({ lat, lon }: LatLon): boolean =>
      Math.abs(lat - place.lat) < NAME_SPACING.lat * (view.north - view.south) &&
      Math.abs(lon - place.lon) < NAME_SPACING.lon * (view.east - view.west);
    if (!named.some(crowds) && !taken.some(crowds)) named.push(place);
  }
  return named;
}

/**
 * Android's map loses track of children that come or go while it is out of sight, as a pin does when a place is chosen
 * on another screen. So it is made afresh each time that it is shown again, and this counts those times.
 */
function useShowing(inSight: boolean): number {
  const [last, setLast] = useState({ inSight, count: 0 });
  if (last.inSight !== inSight) setLast({ inSight, count: last.count + Number(inSight && Platform.OS === 'android') });
  return last.count;
}

export function RegionMap(props: MapProps): ReactElement {
  const { base, lines = [], markers = [], stops = [], position, onPress, onStopPress } = props;
  const { dark, colors, modes } = useTheme();
  const map = useRef<MapView>(null);
  const showing = useShowing(base.inSight);
  const [readyFor, setReadyFor] = useState<number | null>(null);
  const ready = readyFor === showing;
  const [view, setView] = useState(() => frameOf(props));
  const dragged = useRef(false);

  const { top, right, bottom, left } = paddingOf(props);
  const camera = useMemo<Camera>(
    () => ({
      show: ({ south, west, north, east }) => {
        const corners = [coordinateOf({ lat: south, lon: west }), coordinateOf({ lat: north, lon: east })];
        map.current?.fitToCoordinates(corners, { edgePadding: { top, right, bottom, left }, animated: false });
      },
    }),
    [top, right, bottom, left],
  );
  const { onMoved, onResized } = useFraming(props, ready ? camera : null);

  // For a tap on a marker, Android sends a marker press alone. Apple's map sends a press after it, once it has waited
  // to see that the tap is not a double one.
  const stopPressedAt = useRef(-Infinity);
  const tap = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void => {
    if (Date.now() - stopPressedAt.current < 2 * DOUBLE_TAP_MS) return;
    onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  };
  const tapMarker = (event: MarkerPressEvent): void => {
    const stop = stops.find(({ id }) => `stop ${id}` === event.nativeEvent.id);
    if (!stop) return Platform.OS === 'android' ? tap(event) : undefined;
    stopPressedAt.current = Date.now();
    onStopPress?.(stop.id);
  };
  const areaNames = props.fit === 'region' ? areaLabels() : [];
  const towns = base.atlas && !base.online ? townsToName(base.atlas.places, view, areaNames) : [];

  const areaParts = base.atlas?.region.boundaries.features.map(({ geometry }) => geometry.coordinates.length);
  const layers = [
    base.atlas ? [<Ground key={`${base.online} ${areaParts}`} atlas={base.atlas} onTiles={base.online} />] : [],
    areaNames.map((label) => <Name key={label.name} place={label} isArea />),
    position
      ? [
          <Polygon
            key="accuracy"
            tappable={false}
            coordinates={circleAround(position, position.accuracyM).map(coordinateOf)}
            fillColor={`${colors.position}29`}
            strokeWidth={0}
            zIndex={3}
          />,
          <Spot key="position" kind="position" at={position} />,
        ]
      : [],
    lines.map((line, order) => <Line key={line.id} line={line} order={order} />),
    markers.map(({ id, ...marker }) => <Spot key={id} {...marker} />),
    towns.map((town) => <Name key={`${town.name} ${town.lat}`} place={town} />),
    stops.map((stop) => (
      <Spot key={stop.id} identifier={`stop ${stop.id}`} kind="other stop" at={stop} color={modes[stop.mode]} />
    )),
  ];

  return (
    <View accessible role="img" aria-label={props.accessibilityLabel} style={styles.fill} onLayout={onResized}>
      <MapView
        key={showing}
        ref={map}
        style={styles.fill}
        initialRegion={regionOf(view)}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReadyFor(showing)}
        onPress={tap}
        // Android sends this in place of a press, for its own place icons.
        onPoiClick={tap}
        onMarkerPress={tapMarker}
        // Only Google's map says whether a move was the traveller's.
        onTouchMove={() => (dragged.current = true)}
        onRegionChangeComplete={(region, details) => {
          setView(viewOf(region));
          onMoved(viewOf(region), Boolean(details?.isGesture) || dragged.current);
          dragged.current = false;
        }}
      >
        {appendOnly(layers)}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
