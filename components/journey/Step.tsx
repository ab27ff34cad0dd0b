import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { formatClock, formatClockAfter } from '@/lib/format/time';
import { space } from '@/lib/theme';

import { useLayout } from '../ui/layout';
import { Text } from '../ui/Text';

interface Props {
  /** When the journey starts, to mark later days. */
  startMs: number;
  /** Null when the traveller will not be there. */
  expectedMs: number | null;
  plannedAt: string;
  icon: ReactNode;
  /** The line down to the next step. */
  line?: { color: string; dotted: boolean };
  children: ReactNode;
}

const TIME_WIDTH = 48;

/** One row of a journey's timeline. With large text, the time moves above the words. */
export function Step({ startMs, expectedMs, plannedAt, icon, line, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { textScale, largeText } = useLayout();
  const beside = !largeText;
  const planned = formatClock(plannedAt);
  const time = (
    <View style={beside ? { width: TIME_WIDTH * textScale } : styles.inline}>
      {expectedMs !== null && <Text bold>{formatClockAfter(startMs, expectedMs)}</Text>}
      {(expectedMs === null || planned !== formatClock(expectedMs)) && (
        <Text
          variant="label"
          tone="muted"
          accessibilityLabel={t('journey.planned', { time: planned })}
          role="img"
          style={styles.struck}
        >
          {planned}
        </Text>
      )}
    </View>
  );
  return (
    <View role="listitem" style={styles.step}>
      {beside && time}
      <View style={styles.rail}>
        {icon}
        {line && (
          <View style={styles.line}>
            <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
              <Line
                x1={2}
                x2={2}
                y1={2}
                y2="100%"
                stroke={line.color}
                strokeWidth={4}
                strokeLinecap="round"
                strokeDasharray={line.dotted ? [0.1, 8] : undefined}
              />
            </Svg>
          </View>
        )}
      </View>
      <View style={styles.words}>
        {!beside && time}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.sm },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  struck: { textDecorationLine: 'line-through' },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 4, marginVertical: space.xs, borderRadius: 2, overflow: 'hidden' },
  words: { flex: 1, gap: 2, paddingBottom: space.lg },
});
