import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { TimedLeg } from '@/lib/domain/comparison/timing';

import { makeStyles, useTheme } from '../ui/theme';
import { isCut, percent, placeOf, type TimeAxis } from './time-axis';

function between(axis: TimeAxis, fromMs: number, toMs: number): ViewStyle {
  const place = placeOf(axis, fromMs);
  return { left: percent(place), width: percent(placeOf(axis, toMs) - place) };
}

/** A journey drawn on the axis that all the cards share. Gaps are waits. */
export function TimeBar({ legs, axis }: { legs: readonly TimedLeg[]; axis: TimeAxis }): ReactElement {
  const styles = useStyles();
  const { modes } = useTheme();
  return (
    <View style={styles.track}>
      {isCut(axis) && <View style={[styles.cut, between(axis, axis.cutFromMs, axis.cutToMs)]} />}
      {legs.map(({ leg, departMs, arriveMs }) => (
        <View
          key={leg.id}
          style={[
            styles.leg,
            leg.mode === 'walk' && legs.length > 1 && styles.walk,
            leg.cancelled && styles.cancelled,
            between(axis, departMs, arriveMs),
            { backgroundColor: modes[leg.mode] },
          ]}
        />
      ))}
    </View>
  );
}

const HEIGHT = 7;

const useStyles = makeStyles(({ colors }) => ({
  track: { height: HEIGHT, borderRadius: HEIGHT, overflow: 'hidden', backgroundColor: colors.sunken },
  cut: { position: 'absolute', height: HEIGHT, backgroundColor: colors.surface },
  leg: { position: 'absolute', height: HEIGHT, minWidth: 3, borderRadius: HEIGHT },
  walk: { top: 2, height: HEIGHT - 4 },
  cancelled: { opacity: 0.3 },
}));
