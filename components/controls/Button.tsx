import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space } from '@/lib/theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles, useTheme } from '../ui/theme';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  kind?: keyof typeof TONES;
  icon?: string;
  /** Shows a spinner and ignores taps. It is not disabled, which would drop the keyboard’s focus. */
  busy?: boolean;
  disabled?: boolean;
  /** For a screen reader, where the label alone is ambiguous. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const TONES = { primary: 'onBrand', secondary: 'brand', quiet: 'brand', danger: 'danger' } as const;

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  disabled = false,
  spokenLabel,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = disabled ? 'muted' : TONES[kind];
  return (
    <Touchable
      onPress={busy ? undefined : onPress}
      disabled={disabled}
      aria-busy={busy}
      aria-label={spokenLabel}
      style={[styles.button, styles[kind], disabled && kind !== 'quiet' && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon path={icon} size={20} color={colors[tone]} />
      )}
      <Text variant={kind === 'quiet' ? 'body' : 'heading'} bold center tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.brand },
  secondary: { borderWidth: 1.5, borderColor: colors.brand },
  danger: { borderWidth: 1.5, borderColor: colors.danger },
  quiet: { minHeight: 44, paddingHorizontal: space.sm },
  disabled: { backgroundColor: colors.sunken, borderColor: colors.sunken },
  label: { flexShrink: 1 },
}));
