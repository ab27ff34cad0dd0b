import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type TextVariant } from '@/lib/theme';

import { Text } from './Text';

interface Fact {
  label: string;
  /** A fact without one is left out. */
  value: string | null | undefined | false;
}

/** Labels on the left and values on the right. A long value drops to a line of its own. */
export function Facts({ facts, variant }: { facts: readonly Fact[]; variant?: TextVariant }): ReactElement {
  return (
    <View style={styles.facts}>
      {facts.map(
        ({ label, value }, index) =>
          Boolean(value) && (
            <View key={index} accessible style={styles.fact}>
              <Text variant={variant} tone="muted" style={styles.words}>
                {label}
              </Text>
              <Text variant={variant} bold selectable style={styles.words}>
                {value}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.xs },
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
  words: { flexShrink: 1 },
});
