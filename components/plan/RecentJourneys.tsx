import { mdiHistory } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/lib/theme';

import { Chip } from '../controls/Chip';
import { TextLink } from '../controls/TextLink';
import { useLayout } from '../ui/layout';

interface Props<Journey> {
  journeys: readonly Journey[];
  onChoose: (journey: Journey) => void;
  onClear: () => void;
}

/** In a row that a thumb slides. A mouse can't, so there they wrap. */
export function RecentJourneys<Journey extends { names: { from: string; to: string } }>({
  journeys,
  onChoose,
  onClear,
}: Props<Journey>): ReactElement | null {
  const { t } = useTranslation();
  const { wide } = useLayout();
  if (journeys.length === 0) return null;
  return (
    <ScrollView
      horizontal={!wide}
      role="group"
      aria-label={t('plan.recent.title')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.chips, wide && styles.wrapped]}
    >
      {journeys.map((journey, place) => (
        <Chip
          key={place}
          icon={mdiHistory}
          label={t('results.title', journey.names)}
          onPress={() => onChoose(journey)}
        />
      ))}
      <TextLink label={t('plan.recent.clear')} aria-label={t('plan.recent.clearAll')} onPress={onClear} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.md },
  chips: { columnGap: space.sm, paddingHorizontal: space.md },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
