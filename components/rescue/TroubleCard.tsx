import { mdiAlertCircleOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/lib/theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { MESSAGE_TONES } from '../ui/tones';

export function TroubleCard({ title, lines }: { title: string; lines: (string | false | undefined)[] }): ReactElement {
  const { colors } = useTheme();
  const { text, ground } = MESSAGE_TONES.danger;
  return (
    <View accessible role="alert" style={[styles.card, { backgroundColor: colors[ground] }]}>
      <View style={styles.head}>
        <Icon path={mdiAlertCircleOutline} size={24} color={colors[text]} />
        <Text variant="heading" heading tone={text} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text>{lines.filter(Boolean).join(' ')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md, borderRadius: radius.lg },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
