import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { Online } from './online';

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useContext(Online) === false;
  return (
    <View accessible role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.brand} />
      <Text center tone="muted">
        {isOffline ? t('common.stillTrying') : (label ?? t('common.loading'))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
});
