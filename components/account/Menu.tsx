import { mdiChevronRight } from '@mdi/js';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useTheme } from '../ui/theme';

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
      {items.map((item) => (
        <View key={item.title + item.detail} style={styles.item}>
          <ListRow {...item} trailing={<View style={styles.clearance} />} />
          <View style={styles.chevron}>
            <Icon path={mdiChevronRight} color={colors.muted} />
          </View>
        </View>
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

const styles = StyleSheet.create({
  rows: { gap: 2, paddingVertical: space.xs },
  item: { justifyContent: 'center' },
  clearance: { width: space.xs },
  chevron: { position: 'absolute', right: -space.xs, pointerEvents: 'none' },
});
