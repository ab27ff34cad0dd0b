import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

import { Button, type Action } from '../controls/Button';

interface Props {
  kind: 'primary' | 'secondary';
  /** One for each option, in the table's order. Null leaves a gap. */
  actions: readonly ((Action & { disabled?: boolean }) | null)[];
}

export function CompareActions({ kind, actions }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map((action, index) => (
        <View key={index} style={styles.slot}>
          {action && <Button kind={kind} {...action} style={styles.button} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  slot: { flex: 1 },
  button: { paddingHorizontal: space.xs },
});
