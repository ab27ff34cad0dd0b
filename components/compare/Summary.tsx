import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/lib/theme';

import { Text } from '../ui/Text';
import { makeStyles } from '../ui/theme';

export function Summary({ sentences: [first, ...rest] }: { sentences: readonly string[] }): ReactElement {
  return (
    <View role="status" style={useStyles().box}>
      <Text>
        <Text bold>{first}</Text> {rest.join(' ')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.tint },
}));
