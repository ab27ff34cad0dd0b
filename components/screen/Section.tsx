import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type Action } from '../controls/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  hint?: string;
  action?: Action;
  children?: ReactNode;
}

/** A card with a heading. */
export function Section({ title, hint, action, children }: Props): ReactElement {
  return (
    <Card>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="heading" heading>
            {title}
          </Text>
          {hint ? (
            <Text variant="label" tone="muted">
              {hint}
            </Text>
          ) : null}
        </View>
        {action && <Button kind="quiet" {...action} style={styles.action} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  words: { flexGrow: 1, flexShrink: 1 },
  // The target keeps its size without making the heading's row taller.
  action: { marginVertical: -10, marginHorizontal: -8 },
});
