import { Fragment, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Polygon, type LatLng, type Region as MapRegion } from 'react-native-maps';

import { circleAround, type LatLon } from '@/lib/domain/geo';
import type { Place } from '@/lib/domain/places/place';

import { useTheme } from '../ui/theme';
import { Ground } from './Ground';
import { Line } from './Line';
import { Name, Spot } from './Marks';
import { coordinateOf } from './coordinate';
import { type Frame, frameOf, holds, paddingOf } from './framing';
import { areaLabels } from './labels';
import type { MapProps } from './map-props';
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

export function RegionMap(props: MapProps): ReactElement {
  const { base, lines = [], markers = [], position, onPress } = props;
  const { dark, colors } = useTheme();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [view, setView] = useState(() => frameOf(props));
  const [initialRegion] = useState(() => regionOf(view));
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

  const tap = ({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void =>
    onPress?.({ lat: nativeEvent.coordinate.latitude, lon: nativeEvent.coordinate.longitude });
  const areaNames = props.fit === 'region' ? areaLabels() : [];
  const towns = base.atlas && !base.online ? townsToName(base.atlas.places, view, areaNames) : [];

  return (
    <View accessible role="img" aria-label={props.accessibilityLabel} style={styles.fill} onLayout={onResized}>
      <MapView
        ref={map}
        style={styles.fill}
        initialRegion={initialRegion}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onPress={tap}
        // Android sends these in place of a press, for its own place icons and for our names.
        onPoiClick={tap}
        onMarkerPress={Platform.OS === 'android' ? tap : undefined}
        // Only Google's map says whether a move was the traveller's.
        onTouchMove={() => (dragged.current = true)}
        onRegionChangeComplete={(region, details) => {
          setView(viewOf(region));
          if (details?.isGesture || dragged.current) onMoved(viewOf(region));
          dragged.current = false;
        }}
      >
        {base.atlas && <Ground atlas={base.atlas} onTiles={base.online} />}
        <Fragment key={`${base.online} ${base.atlas !== null}`}>
          {position && (
            <Polygon
              tappable={false}
              coordinates={circleAround(position, position.accuracyM).map(coordinateOf)}
              fillColor={`${colors.position}29`}
              strokeWidth={0}
              zIndex={3}
            />
          )}
          {lines.map((line, order) => (
            <Line key={`${order} ${line.id}`} line={line} order={order} />
          ))}
        </Fragment>
        {towns.map((town) => (
          <Name key={`${town.name} ${town.lat}`} place={town} />
        ))}
        {areaNames.map((label) => (
          <Name key={label.name} place={label} isArea />
        ))}
        {position && <Spot kind="position" at={position} />}
        {markers.map(({ id, ...marker }) => (
          <Spot key={id} {...marker} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
