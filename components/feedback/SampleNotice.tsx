import type { ReactElement } from 'react';
import { View } from 'react-native';

import { space } from '@/lib/theme';

import { Text } from '../ui/Text';
import { makeStyles } from '../ui/theme';

export function SampleNotice({ text }: { text: string }): ReactElement {
  return (
    <View style={useStyles().strip}>
      <Text variant="caption" tone="warning" center>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { paddingHorizontal: space.md, paddingVertical: 2, backgroundColor: colors.warningTint },
}));
