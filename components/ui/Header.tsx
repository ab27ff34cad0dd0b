import { mdiChevronLeft } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Icon buttons, at the far end. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, onBack, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + space.sm }, !onBack && styles.inset]}>
      {onBack && (
        <IconButton icon={mdiChevronLeft} size={30} color={colors.ink} label={t('common.back')} onPress={onBack} />
      )}
      <View style={styles.words}>
        <Text variant="title" heading={1} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.surface,
  },
  inset: { paddingLeft: space.lg },
  words: { flex: 1, minHeight: 44, justifyContent: 'center' },
}));
