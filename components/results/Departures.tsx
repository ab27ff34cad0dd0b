import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import type { Way } from '@/lib/domain/comparison/ways';
import { formatClockAfter } from '@/lib/format/time';
import { space } from '@/lib/theme';

import { TextLink } from '../controls/TextLink';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';

const FIRST_FEW = 3;

interface Props {
  way: Way;
  onChoose: (option: Assessment, insteadOf: Assessment) => void;
}

/** The other departures of a way. Choosing one puts it on the card. */
export const Departures = memo(function Departures({ way, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const { largeText } = useLayout();
  const [expanded, setExpanded] = useState(false);
  const { shown, others } = way;
  const gapMs = (option: Assessment): number => Math.abs(option.departMs - shown.departMs);
  const nearest = [...others].sort((a, b) => gapMs(a) - gapMs(b)).slice(0, FIRST_FEW);
  const listed =
    expanded || others.length <= FIRST_FEW + 1 ? others : others.filter((option) => nearest.includes(option));
  const unlisted = others.length - listed.length;

  return (
    <View style={[styles.row, largeText && styles.loose]}>
      <Text variant="caption" tone="muted" style={styles.lead}>
        {t('results.alsoAt')}
      </Text>
      {listed.map((option) => {
        const time = formatClockAfter(shown.departMs, option.departMs);
        return (
          <TextLink
            key={option.journey.id}
            label={time}
            aria-label={t('results.showDeparture', { time })}
            onPress={() => onChoose(option, shown)}
          />
        );
      })}
      {unlisted > 0 && (
        <TextLink
          label={t('results.moreDepartures', { count: unlisted })}
          aria-label={t('results.showMoreDepartures', { count: unlisted })}
          onPress={() => setExpanded(true)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  loose: { columnGap: space.md },
  lead: { marginRight: space.xs },
});
