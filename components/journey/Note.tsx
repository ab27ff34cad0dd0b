import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';

interface Props {
  icon: string;
  text: string;
  tone?: 'muted' | 'warning' | 'danger';
  numberOfLines?: number;
}

export function Note({ icon, text, tone = 'muted', numberOfLines }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.note}>
      <Icon path={icon} size={17} color={colors[tone]} />
      <Text variant="caption" tone={tone} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: 6 }, text: { flex: 1 } });
