import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/lib/theme';

import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';

/** A card of rows, with a rule between each two. */
export function Rows({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  words: { flex: 1 },
  /** Words on the left and a price on the right, which drops beneath them when there is no room. */
  apart: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: space.xs } });
