import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

import { Button } from '../controls/Button';
import { Text } from '../ui/Text';

interface Props {
  count: number;
  /** How many of them are on another page, or hidden. */
  elsewhere: number;
  onCompare: () => void;
  onClear: () => void;
}

export function PickBar({ count, elsewhere, onCompare, onClear }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {elsewhere > 0 && (
        <Text variant="caption" tone="muted">
          {t('results.pickedElsewhere', { count: elsewhere })}
        </Text>
      )}
      <View style={styles.row}>
        {count > 1 ? (
          <Button label={t('results.compare', { count })} onPress={onCompare} style={styles.fill} />
        ) : (
          <Text role="status" tone="muted" style={styles.fill}>
            {t('results.pickHint')}
          </Text>
        )}
        <Button kind="quiet" label={t('results.clearPicks')} onPress={onClear} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 48 },
  fill: { flex: 1 },
});
