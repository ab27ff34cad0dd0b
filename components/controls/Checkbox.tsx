import { mdiCheckboxBlankOutline, mdiCheckboxMarked } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/lib/theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  /** A word before the box, in place of a hidden label that starts with it. */
  caption?: string;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, hideLabel, caption, disabled }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, Boolean(caption) && styles.captioned, disabled && styles.off]}
    >
      {caption && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
      <Icon
        path={checked ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
        size={24}
        color={checked ? colors.brand : colors.outline}
      />
      {!hideLabel && <Text style={styles.label}>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.sm },
  captioned: { gap: space.xs, paddingHorizontal: 10 },
  label: { flex: 1 },
  off: { opacity: 0.4 },
});
