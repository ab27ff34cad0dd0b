import { mdiChevronRight } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/lib/domain/outing/day';
import { DIRECTIONS, type Direction } from '@/lib/domain/outing/outing';
import { changesText, durationText, joinFacts, legLabel, mainLegs, wayName } from '@/lib/format/journey';
import { lastBackNote, wayTimes } from '@/lib/format/outing';
import { space } from '@/lib/theme';

import { Touchable } from '../controls/Touchable';
import { LiveBadge } from '../journey/LiveBadge';
import { Icon } from '../ui/Icon';
import { ModePill } from '../ui/ModePill';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { Rows, rowStyles } from './Rows';

const LABEL_WIDTH = 42;

/** The way out and the way back, each of which opens. */
export function BothWays({ day, onOpen }: { day: Day; onOpen: (direction: Direction) => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { textScale } = useLayout();

  function row(direction: Direction): ReactElement {
    const { journey, arrives } = day[direction];
    const [way, times] = [t(`outing.ways.${direction}`), wayTimes(day[direction], day.out.departMs)];
    const facts = joinFacts(
      arrives && durationText(day[direction]),
      journey.changes > 0 && changesText(journey),
      direction === 'back' && lastBackNote(day),
    );
    return (
      <Touchable
        key={direction}
        aria-label={t('outing.openWay', { way, facts: [times, wayName(journey), facts].join(', ') })}
        onPress={() => onOpen(direction)}
        style={rowStyles.row}
      >
        <Text tone="muted" style={{ minWidth: LABEL_WIDTH * textScale }}>
          {way}
        </Text>
        <View style={rowStyles.words}>
          <View style={[rowStyles.apart, styles.middle]}>
            <Text variant="heading" style={styles.shrink}>
              {times}
            </Text>
            <View style={styles.pills}>
              {mainLegs(journey).map((leg) => (
                <ModePill key={leg.id} mode={leg.mode} vehicle={leg.vehicle} label={legLabel(leg)} />
              ))}
            </View>
          </View>
          <Text variant="label" tone="muted">
            {facts}
          </Text>
          {journey.legs.map((leg) => (
            <LiveBadge key={leg.id} leg={leg} />
          ))}
        </View>
        <Icon path={mdiChevronRight} color={colors.muted} />
      </Touchable>
    );
  }

  return <Rows>{DIRECTIONS.map(row)}</Rows>;
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center' },
  shrink: { flexShrink: 1 },
  pills: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingVertical: 2 },
});
