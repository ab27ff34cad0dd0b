import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/lib/theme';

import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { makeStyles } from '../ui/theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  const { largeText } = useLayout();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, largeText && styles.wrapped]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, option.label.includes(' ') && styles.breakable]}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              <Text variant="label" center bold={chosen} tone={chosen ? 'ink' : 'muted'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.sunken },
  wrapped: { flexWrap: 'wrap' },
  segment: { flexGrow: 1, maxWidth: '100%', padding: 3, borderRadius: radius.md },
  breakable: { flexShrink: 1 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md - 3,
  },
  chosen: { backgroundColor: dark ? colors.ground : colors.surface, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.14)' },
}));
