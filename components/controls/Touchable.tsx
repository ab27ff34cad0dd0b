import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TARGET } from '@/lib/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ role = 'button', style, onPress, ...rest }: Props): ReactElement {
  // React Native for Web lets the space bar press only buttons, but it is also the key for ticking.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
