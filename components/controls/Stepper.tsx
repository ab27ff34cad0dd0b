import { mdiMinusCircleOutline, mdiPlusCircleOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/Text';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  detail?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, detail, value, min, max, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon={mdiMinusCircleOutline}
        size={30}
        label={t('common.stepper.fewer', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" center aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={mdiPlusCircleOutline}
        size={30}
        label={t('common.stepper.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  value: { minWidth: 24 },
});
