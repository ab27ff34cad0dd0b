import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import { isSketched } from '@/lib/domain/comparison/path';
import { worstChange } from '@/lib/domain/comparison/timing';
import { riskText } from '@/lib/format/comparison';
import { changesText, co2Text, joinFacts } from '@/lib/format/journey';
import { formatDuration, formatTimeRange } from '@/lib/format/time';
import { space } from '@/lib/theme';

import { RiskNote } from '../journey/RiskNote';
import { Text } from '../ui/Text';
import { LegStrip } from './LegStrip';
import { PriceTag } from './PriceTag';
import type { TimeAxis } from './time-axis';
import { TimeBar } from './TimeBar';

interface Props extends TimeAxis {
  option: Assessment;
}

/** The body of a card. It is memoised, since a tick or a sort changes none of it. */
export const WayFacts = memo(function WayFacts({ option, ...axis }: Props): ReactElement {
  const { t } = useTranslation();
  const { journey } = option;
  const duration = formatDuration(option.durationMin);
  const cancelled = option.disruption === 'cancelled';
  const risk = riskText(option);
  return (
    <>
      <View style={styles.spread}>
        <View style={styles.times}>
          <Text variant="title" style={cancelled && styles.struck}>
            {formatTimeRange(option.departMs, option.arriveMs)}
          </Text>
          <Text variant="label" tone="muted">
            {isSketched(journey) ? t('results.roughly', { duration }) : duration}
          </Text>
        </View>
        <PriceTag price={option.price} />
      </View>
      <View style={styles.spread}>
        <LegStrip legs={journey.legs} />
        <Text variant="caption" tone="muted" style={styles.figures}>
          {joinFacts(changesText(journey), co2Text(journey))}
        </Text>
      </View>
      <TimeBar legs={option.legs} axis={axis} />
      {risk && <RiskNote change={cancelled ? null : worstChange(option.changes)} text={risk} />}
    </>
  );
});

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
    rowGap: space.xs,
  },
  times: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  figures: { flexShrink: 1, marginLeft: 'auto' },
  struck: { textDecorationLine: 'line-through' },
});
