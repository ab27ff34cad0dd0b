import { mdiChevronLeft } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { space } from '@/lib/theme';

import type { Action } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { TextLink } from '../controls/TextLink';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { makeStyles, useTheme } from '../ui/theme';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Follows the subtitle, and changes something that it says. */
  link?: Action;
  onBack?: () => void;
  /** Icon buttons, at the far end. */
  actions?: ReactNode;
  /** A row along its foot. */
  tabs?: ReactNode;
}

export function Header({ title, subtitle, link, onBack, actions, tabs }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { roomy, largeText } = useLayout();
  // Between two sets of buttons, large text would be left a column one word wide.
  const stacked = largeText && Boolean(onBack && actions);
  const words = (
    <View style={stacked ? styles.beneath : styles.words}>
      <Text variant={roomy && !tabs ? 'title' : 'heading'} heading={1} numberOfLines={3}>
        {title}
      </Text>
      <View style={styles.subtitle}>
        {subtitle ? (
          <Text variant="label" tone="muted" style={styles.shrink}>
            {subtitle}
          </Text>
        ) : null}
        {link && (
          <View style={styles.link}>
            <TextLink {...link} />
          </View>
        )}
      </View>
    </View>
  );
  return (
    <View style={[styles.header, !onBack && styles.inset]}>
      {onBack && (
        <IconButton icon={mdiChevronLeft} size={30} color={colors.ink} label={t('common.back')} onPress={onBack} />
      )}
      {stacked ? <View style={styles.gap} /> : words}
      {actions}
      {stacked && words}
      {tabs}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.surface,
  },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  shrink: { flexShrink: 1 },
  // The target is taller than the line that it sits in.
  link: { marginVertical: -12 },
  gap: { flex: 1 },
  beneath: { width: '100%', paddingHorizontal: space.sm },
  inset: { paddingLeft: space.lg },
  words: { flex: 1, minHeight: 44, justifyContent: 'center' },
}));
