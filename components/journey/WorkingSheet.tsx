import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import type { Member } from '@/lib/domain/journey/members';
import { formatCo2, formatPrice } from '@/lib/format/amounts';
import { optionName } from '@/lib/format/journey';
import { formatAges, formatTravellers } from '@/lib/format/travellers';
import { co2Working, priceWorking, type WorkingLine } from '@/lib/format/working';
import { space } from '@/lib/theme';

import { Sheet } from '../screen/Sheet';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';

function Line({ label, detail, amount, step, bold }: WorkingLine & { bold?: boolean }): ReactElement {
  const look = step ? ({ variant: 'label', tone: 'muted' } as const) : { bold };
  return (
    <View accessible style={[styles.line, step && styles.step]}>
      <View style={styles.words}>
        <Text {...look}>{label}</Text>
        {detail && (
          <Text variant="label" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {amount && (
        <Text {...look} style={styles.amount}>
          {amount}
        </Text>
      )}
    </View>
  );
}

function Sum({ title, lines, total }: { title: string; lines: WorkingLine[]; total: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.sum}>
      <Text bold heading tone="brand">
        {title}
      </Text>
      {lines.map((line, index) => (
        <Line key={index} {...line} />
      ))}
      <Divider />
      <Line bold label={t('journey.working.total')} amount={total} />
    </View>
  );
}

/** How an option's price and CO₂ come about, line by line. */
export function WorkingSheet({
  option,
  travellers,
  onClose,
}: {
  option: Assessment | null;
  /** Those of the search that found it. */
  travellers: readonly Member[];
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!option) return null;
  const { journey } = option;
  return (
    <Sheet visible title={optionName(option)} onClose={onClose}>
      <Sum
        title={t('journey.working.price', { party: formatTravellers(journey.travellers) })}
        lines={priceWorking(journey, travellers)}
        total={formatPrice(option.price)}
      />
      <Sum
        title={t('journey.working.co2', { party: formatAges(journey.travellers) })}
        lines={co2Working(journey)}
        total={formatCo2(option.co2Grams, 'working')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sum: { gap: 6, marginBottom: space.sm },
  line: { flexDirection: 'row', gap: space.md },
  step: { paddingLeft: space.md },
  words: { flex: 1 },
  amount: { maxWidth: '50%', textAlign: 'right' },
});
