import { useMemo, type ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker, Polygon, Polyline, type LatLng } from 'react-native-maps';

import type { LatLon } from '@/lib/domain/geo';
import type { NamedPoint } from '@/lib/domain/place';
import type { Atlas } from '@/lib/domain/region-atlas';
import type { Polygons } from '@/lib/domain/region-boundaries';

import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import type { MapLine, MapMarker } from './map-props';
import { CASING_WIDTH, discOf, LINE_WIDTH } from './marker-looks';

const CENTRED = { x: 0.5, y: 0.5 };
const SURROUNDS = [
  [-30, 40],
  [25, 40],
  [25, 68],
  [-30, 68],
];
/** Smaller islands are not worth a native view each. */
const LEAST_ISLAND_CORNERS = 40;
const DASHES = { solid: undefined, dashed: [8, 6], dotted: [1, 7] };
const CLEAR = 'transparent';

export function coordinateOf({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

function outerRings(polygons: Polygons): LatLng[][] {
  return polygons.map(([outer]) => outer.map(([longitude, latitude]) => ({ latitude, longitude })));
}

/** The eight areas over the platform's tiles, with the rest dimmed. With no tiles to be had, it paints land and sea too. */
export function Ground({ atlas, onTiles }: { atlas: Atlas; onTiles: boolean }): ReactElement {
  const { colors } = useTheme();
  const { areas, land, surrounds } = useMemo(
    () => ({
      areas: outerRings(atlas.region.boundaries.features.flatMap(({ geometry }) => geometry.coordinates)),
      land: outerRings(atlas.land.coordinates).filter((ring) => ring.length >= LEAST_ISLAND_CORNERS),
      surrounds: outerRings([[SURROUNDS]])[0],
    }),
    [atlas],
  );
  const plain = { tappable: false, strokeWidth: 0, strokeColor: CLEAR };
  // Apple's map stacks overlays in the order that they were added, so a change of ground adds them all again.
  const key = (part: string | number): string => `${onTiles}-${part}`;
  return (
    <>
      {onTiles ? (
        <Polygon
          key={key('beyond')}
          {...plain}
          coordinates={surrounds}
          holes={areas}
          fillColor={`${colors.mapLand}8C`}
        />
      ) : (
        [surrounds, ...land].map((ring, i) => (
          <Polygon
            key={key(`land-${i}`)}
            {...plain}
            coordinates={ring}
            fillColor={i ? colors.mapLand : colors.mapSea}
            zIndex={i ? 1 : 0}
          />
        ))
      )}
      {areas.map((ring, i) => (
        <Polygon
          key={key(i)}
          tappable={false}
          coordinates={ring}
          fillColor={onTiles ? CLEAR : colors.mapRegion}
          strokeColor={colors.mapBorder}
          strokeWidth={1}
          zIndex={2}
        />
      ))}
    </>
  );
}

export function Line({ line, order }: { line: MapLine; order: number }): ReactElement {
  const { colors } = useTheme();
  const { color, pattern, width = LINE_WIDTH } = line;
  const coordinates = line.points.map(coordinateOf);
  // Android measures a pattern in pixels, and draws every dash of a round-capped line as a dot.
  const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  const zIndex = 4 + 2 * order;
  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={colors.surface}
        strokeWidth={width + CASING_WIDTH}
        zIndex={zIndex}
      />
      <Polyline
        coordinates={coordinates}
        strokeColor={color}
        strokeWidth={width}
        lineCap={pattern === 'dashed' ? 'butt' : 'round'}
        lineDashPattern={DASHES[pattern]?.map((length) => length * scale)}
        zIndex={zIndex + 1}
      />
    </>
  );
}

export function Name({ place, isArea }: { place: NamedPoint; isArea?: boolean }): ReactElement {
  return (
    <Marker coordinate={coordinateOf(place)} anchor={CENTRED} zIndex={isArea ? 1 : 0}>
      <Text variant="caption" bold={isArea} tone={isArea ? 'brand' : 'muted'} allowFontScaling={false} style={NAME}>
        {place.name}
      </Text>
    </Marker>
  );
}

const NAME = { fontSize: 11 };

export function Spot({
  at,
  kind,
  label,
}: Pick<MapMarker, 'at' | 'label'> & { kind: MapMarker['kind'] | 'position' }): ReactElement {
  const theme = useTheme();
  const { radius, fill, rim, rimWidth } = discOf(kind, theme);
  const size = 2 * (radius + rimWidth);
  const disc = { width: size, height: size, borderRadius: size / 2, borderWidth: rimWidth, borderColor: rim };
  return (
    <Marker identifier={kind} coordinate={coordinateOf(at)} anchor={CENTRED} zIndex={kind === 'position' ? 2 : 3}>
      <View style={[disc, { backgroundColor: fill, alignItems: 'center', justifyContent: 'center' }]}>
        {kind === 'letter' && (
          <Text variant="caption" bold allowFontScaling={false} style={{ color: theme.colors.surface }}>
            {label}
          </Text>
        )}
      </View>
    </Marker>
  );
}
