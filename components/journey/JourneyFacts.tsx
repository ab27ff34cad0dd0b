import { mdiHelpCircleOutline, mdiMapMarkerDistance, mdiMapOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import { CELLS } from '@/lib/format/table-cells';
import { formatList } from '@/lib/format/words';
import { space } from '@/lib/theme';

import { TextLink } from '../controls/TextLink';
import { Card } from '../ui/Card';
import { Facts } from '../ui/Facts';
import { Note } from './Note';

interface Props {
  option: Assessment;
  outlookPending: boolean;
  onShowWorking: () => void;
}

const ROWS = ['price', 'payNow', 'payOnTheDay', 'co2', 'walking', 'stepFree', 'runs', 'lastBack'] as const;

export function JourneyFacts({ option, outlookPending, onShowWorking }: Props): ReactElement {
  const { t } = useTranslation();
  const { legs, areas } = option.journey;
  const paidSeparately = legs.some((leg) => leg.bookable) && legs.some((leg) => !leg.bookable && leg.pricePence !== 0);
  const areaNames = [...new Set(areas.map(({ name }) => name))];
  const facts = ROWS.filter((row) => paidSeparately || !row.startsWith('pay')).map((row) => ({
    label: t(`compare.rows.${row}`),
    value:
      CELLS[row](option, option.departMs) ?? t(outlookPending ? 'compare.cells.pending' : 'compare.cells.notKnown'),
  }));
  return (
    <>
      {areaNames.length > 0 && (
        <Note icon={mdiMapOutline} text={t('journey.through', { areas: formatList(areaNames) })} />
      )}
      {legs.some((leg) => leg.estimated) && <Note icon={mdiMapMarkerDistance} text={t('journey.estimated')} />}
      {legs.some((leg) => leg.availabilityUnknown) && (
        <Note icon={mdiHelpCircleOutline} text={t('journey.availabilityUnknown')} />
      )}
      <Card style={styles.card}>
        <Facts variant="label" facts={facts} />
        <View style={styles.link}>
          <TextLink label={t('journey.working.show')} onPress={onShowWorking} />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  link: { marginVertical: -10 },
});
