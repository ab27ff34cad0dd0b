import { memo, useMemo, type ReactElement } from 'react';
import { Polygon, type LatLng } from 'react-native-maps';

import { haversineM } from '@/lib/domain/geo';
import type { Atlas } from '@/lib/domain/region/atlas';
import type { Polygons } from '@/lib/domain/region/boundaries';

import { useTheme } from '../ui/theme';
import { SURROUNDS } from './framing';

/** Smaller islands are not worth a native view each. */
const LEAST_ISLAND_CORNERS = 40;
/** Official boundaries have a corner every few metres, far more than a phone's map draws smoothly. */
const LEAST_STEP_M = 30;
const CLEAR = 'transparent';

function outerRings(polygons: Polygons): LatLng[][] {
  return polygons
    .map(([outer]) => {
      const drawn: LatLng[] = [];
      for (const [longitude, latitude] of outer) {
        const last = drawn.at(-1);
        const stepM = last ? haversineM(last.latitude, last.longitude, latitude, longitude) : Infinity;
        if (stepM >= LEAST_STEP_M) drawn.push({ latitude, longitude });
      }
      return drawn;
    })
    .filter((ring) => ring.length > 2);
}

/** The eight areas over the platform's tiles, with the rest dimmed. With no tiles to be had, it paints land and sea too. */
export const Ground = memo(function Ground({ atlas, onTiles }: { atlas: Atlas; onTiles: boolean }): ReactElement {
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
});
