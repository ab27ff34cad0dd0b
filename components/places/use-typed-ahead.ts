import { useEffectEvent, useLayoutEffect, useReducer, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { takeKeys, type TypedAhead } from '@/lib/device/type-ahead';

/**
 * Hands a new field the keys that were typed before it, and the focus, with no key in between. It waits for the second
 * render, as React Native for Web puts the caret back where it first saw it, in an effect that a busy device runs late.
 */
export function useTypedAhead(field: RefObject<TextInput | null>, onTyped: (typed: TypedAhead) => void): void {
  const [settled, settle] = useReducer(() => true, false);
  const takeOver = useEffectEvent(() => {
    const typed = takeKeys();
    if (typed.text) onTyped(typed);
    field.current?.focus();
  });
  useLayoutEffect(() => (settled ? takeOver() : settle()), [settled]);
}
