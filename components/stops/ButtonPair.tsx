import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

import { Button } from '../controls/Button';

type ButtonProps = ComponentProps<typeof Button>;

/** Side by side, unless large text needs a row for each. */
export function ButtonPair({
  kind,
  actions,
}: Pick<ButtonProps, 'kind'> & { actions: (ButtonProps | false)[] }): ReactElement {
  return (
    <View style={styles.pair}>
      {actions.map((action) => action && <Button key={action.label} kind={kind} {...action} style={styles.button} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
