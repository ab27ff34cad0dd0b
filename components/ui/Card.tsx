import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, space } from '@/lib/theme';

import { makeStyles } from './theme';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...rest} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
