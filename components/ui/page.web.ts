import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

const BROWSER_DEFAULT_PX = 16;

/** React Native for Web sets text in pixels, which would ignore the reader's own font size. */
export const PAGE_TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;

export function usePageTitle(title: string): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) document.title = title;
  }, [focused, title]);
}
