import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatClock } from '@/lib/format/time';
import { space, typeScale } from '@/lib/theme';

import { useLayout } from '../ui/layout';
import { Text } from '../ui/Text';
import { makeStyles } from '../ui/theme';
import { percent, placeOf, ticksOf, type TimeAxis } from './time-axis';

const MOST_TICKS = 6;
const LABEL_WIDTH = 48;

/** Labels the axis that the cards below share. Its ends line up with their bars. */
export function TimeRuler({ axis }: { axis: TimeAxis }): ReactElement {
  const styles = useStyles();
  const { textScale } = useLayout();
  const width = LABEL_WIDTH * textScale;
  const margin = textScale / 16;
  return (
    <View aria-hidden style={[styles.ruler, { height: typeScale.caption.leading * textScale + space.xs }]}>
      {ticksOf(axis, MOST_TICKS / textScale).map((tick) => {
        const place = placeOf(axis, tick);
        const side = place < margin ? 0 : place > 1 - margin ? 1 : 0.5;
        return (
          <View key={tick} style={[styles.tick, { left: percent(place) }]}>
            <Text
              variant="caption"
              tone="muted"
              style={[
                styles.label,
                { width, left: -side * width, textAlign: side === 0 ? 'left' : side === 1 ? 'right' : 'center' },
              ]}
            >
              {formatClock(tick)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ruler: { marginHorizontal: space.md + 1 },
  tick: { position: 'absolute', bottom: 0, width: 1, height: space.xs, backgroundColor: colors.outline },
  label: { position: 'absolute', bottom: space.xs },
}));
