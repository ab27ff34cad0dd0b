import { mdiChevronRight } from '@mdi/js';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/lib/theme';

import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { useTheme } from '../ui/theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface Item {
  icon: string;
  title: string;
  detail: string;
  onPress: () => void;
}

/** A card of rows that each lead somewhere. */
export function Menu({ items }: { items: readonly Item[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Rows>
      {items.map(({ onPress, ...row }) => (
        <Touchable key={row.title} onPress={onPress}>
          <ListRow {...row} trailing={<Icon path={mdiChevronRight} color={colors.muted} />} />
        </Touchable>
      ))}
    </Rows>
  );
}

/** A card of rows, ruled between. Each needs a key. */
export function Rows({ children }: { children: readonly ReactElement[] }): ReactElement {
  return (
    <Card style={styles.rows}>
      {children.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { gap: 2, paddingVertical: space.xs } });
