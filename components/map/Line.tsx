import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { useTheme } from '../ui/theme';
import { coordinateOf } from './coordinate';
import type { MapLine } from './map-props';
import { CASING_WIDTH, LINE_WIDTH } from './marker-looks';

const DASHES = { solid: undefined, dashed: [8, 6], dotted: [1, 7] };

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
