import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { optionLetter } from '@/lib/format/comparison';
import { space } from '@/lib/theme';

import { ROUTE_STYLES, type Drawing } from '../journey/drawing';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';

const DASHES = { solid: undefined, dashed: [7, 4], dotted: [0.1, 6] };

function Entry({ label, width = 26, children }: { label: string; width?: number; children: ReactNode }): ReactElement {
  return (
    <View style={styles.entry}>
      <Svg width={width} height={12}>
        {children}
      </Svg>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** For the eye alone: the map's own label says the same. */
export function MapKey({ count, drawing }: { count: number; drawing: Drawing }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const across = { x1: 2, x2: 24, y1: 6, y2: 6 };
  return (
    <View aria-hidden style={styles.key}>
      {ROUTE_STYLES.slice(0, count).map(({ pattern, color }, index) => (
        <Entry key={pattern} label={optionLetter(index)}>
          <Line
            {...across}
            stroke={colors[color]}
            strokeWidth={3.5}
            strokeDasharray={DASHES[pattern]}
            strokeLinecap={pattern === 'dotted' ? 'round' : 'butt'}
          />
        </Entry>
      ))}
      {drawing.markers.some(({ kind }) => kind === 'waypoint') && (
        <Entry label={t('compare.parting')} width={12}>
          <Circle cx={6} cy={6} r={4.5} fill={colors.surface} stroke={colors.ink} strokeWidth={2} />
        </Entry>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, marginVertical: -space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
