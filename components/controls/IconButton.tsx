import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '@/lib/theme';

import { Icon } from '../ui/Icon';
import { useTheme } from '../ui/theme';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface Props extends Action {
  icon: string;
  size?: number;
  color?: string;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, size = 24, color, disabled }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={[styles.button, disabled && styles.off]}>
      <Icon path={icon} size={size} color={disabled ? colors.outline : (color ?? colors.brand)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.pill },
  off: { opacity: 0.6 },
});
