import { mdiClose } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/lib/theme';

import { IconButton } from '../controls/IconButton';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { makeStyles, useTheme } from '../ui/theme';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  footer?: ReactNode;
}

/** Sits at the bottom of a phone, and in the middle of a wide screen. */
export function Sheet({ visible, title, onClose, children, footer }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { wide } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.middle, { paddingTop: top + space.xl }]}
      >
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, wide && styles.floating, { paddingBottom: Math.max(bottom, space.lg) }]}
        >
          <View style={styles.head}>
            <Text variant="title" heading style={styles.title}>
              {title}
            </Text>
            <IconButton icon={mdiClose} color={colors.muted} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const CORNER = 20;

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  middle: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: CORNER,
    borderTopRightRadius: CORNER,
    backgroundColor: colors.surface,
  },
  floating: { borderRadius: CORNER, marginBottom: space.xl },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
}));
