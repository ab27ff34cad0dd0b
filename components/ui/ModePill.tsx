import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Leg } from '@/lib/domain/journey/journey';
import type { Mode } from '@/lib/domain/mode';
import { space } from '@/lib/theme';

import { ModeIcon } from './ModeIcon';
import { Text } from './Text';
import { useTheme } from './theme';

interface Props {
  mode: Mode;
  vehicle?: Leg['vehicle'];
  label?: string | null;
}

export function ModePill({ mode, vehicle, label }: Props): ReactElement {
  const { colors, modes } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: modes[mode] }]}>
      <ModeIcon mode={mode} vehicle={vehicle} size={17} color={colors.onMode} />
      {label ? (
        <Text variant="label" bold tone="onMode" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderRadius: 6,
  },
  label: { flexShrink: 1 },
});
