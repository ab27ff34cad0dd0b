import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme';
import { MESSAGE_TONES, type MessageTone } from './tones';

export function Badge({ label, tone = 'info' }: { label: string; tone?: MessageTone }): ReactElement {
  const { colors } = useTheme();
  const { text, ground } = MESSAGE_TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      <Text variant="caption" bold tone={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 7, paddingVertical: 1, borderRadius: 6 },
});
