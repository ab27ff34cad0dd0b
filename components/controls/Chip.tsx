import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/lib/theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles, useTheme } from '../ui/theme';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface Props extends Action {
  icon?: string;
  iconColor?: string;
  /** Makes the chip a checkbox. Without it, the chip is a button. */
  selected?: boolean;
  spokenLabel?: string;
}

export function Chip({ label, onPress, icon, iconColor, selected, spokenLabel }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const off = selected === false;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={spokenLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, off && styles.off]}>
        {icon && <Icon path={icon} size={18} color={off ? colors.muted : iconColor} />}
        <Text variant="label" tone={off ? 'muted' : 'ink'} style={[styles.label, off && styles.struck]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { maxWidth: '100%', borderRadius: radius.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  off: { backgroundColor: 'transparent', borderStyle: 'dashed', borderColor: colors.outline },
  label: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
