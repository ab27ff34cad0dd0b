import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/lib/theme';

import { Text } from '../ui/Text';
import { makeStyles } from '../ui/theme';

export function Summary({ sentences }: { sentences: readonly string[] }): ReactElement {
  return (
    <View accessible role="status" style={useStyles().box}>
      {sentences.map((sentence, index) => (
        <Text key={sentence} bold={index === 0}>
          {sentence}
        </Text>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.tint },
}));
