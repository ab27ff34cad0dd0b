import type { Ref } from 'react';
import type { View } from 'react-native';

/** Phones scale text themselves. */
export const PAGE_TEXT_SCALE: number = 1;

/** Only a browser has a page to name. The web twin gives a ref for the screen's outermost view. */
export function usePage(_title: string): Ref<View> {
  return null;
}
