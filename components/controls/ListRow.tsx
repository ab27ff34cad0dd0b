import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string | null;
  /** Gives way to large text. */
  icon?: string;
  /** Sits outside the row's own target, so it may hold buttons. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, detail, icon, trailing, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const { largeText } = useLayout();
  const Main = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Main style={styles.main} {...(onPress && { onPress })}>
        {icon && !largeText && <Icon path={icon} color={colors.brand} />}
        <View style={styles.words}>
          <Text bold>{title}</Text>
          {detail ? (
            <Text variant="label" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
      </Main>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
});
