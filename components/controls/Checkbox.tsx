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
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, hideLabel, disabled }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, hideLabel && styles.alone, disabled && styles.off]}
    >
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
  alone: { justifyContent: 'center' },
  label: { flex: 1 },
  off: { opacity: 0.4 },
});
