import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

const BROWSER_DEFAULT_PX = 16;

/** React Native for Web sets text in pixels, which would ignore the reader's own font size. */
export const PAGE_TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;

function isShown(element: Element | null): element is HTMLElement {
  return element instanceof HTMLElement && element !== document.body && element.offsetParent !== null;
}

/**
 * Names the page, and does what loading one would: focus starts at its heading, and Back returns it to where it was.
 */
export function usePageTitle(title: string): void {
  const focused = useIsFocused();
  const left = useRef<Element | null>(null);

  useEffect(() => {
    if (focused) document.title = title;
  }, [focused, title]);

  useEffect(() => {
    if (!focused) return;
    const note = (): void => void (left.current = document.activeElement);
    // A frame later, the screen is on show and a field of its own has had the chance to take the focus.
    const frame = requestAnimationFrame(() => {
      if (!isShown(document.activeElement)) {
        const heading = [...document.querySelectorAll('h1')].find(isShown);
        heading?.setAttribute('tabindex', '-1');
        (isShown(left.current) ? left.current : heading)?.focus({ preventScroll: true });
      }
      document.addEventListener('focusin', note);
    });
    return () => {
      cancelAnimationFrame(frame);
      document.removeEventListener('focusin', note);
    };
  }, [focused]);
}
