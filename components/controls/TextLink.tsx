import type { ReactElement } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';

import { radius } from '@/lib/theme';

import { Text } from '../ui/Text';
import type { Action } from './Button';
import { Touchable } from './Touchable';

/** A small action in running text. Its target is still full size. */
export function TextLink({
  label,
  ...rest
}: Action & Pick<PressableProps, 'aria-label' | 'aria-expanded'>): ReactElement {
  return (
    <Touchable style={styles.link} {...rest}>
      <Text variant="label" tone="brand" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%', borderRadius: radius.sm },
  label: { textDecorationLine: 'underline' },
});
