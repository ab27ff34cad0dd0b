import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type Ref } from 'react';

const BROWSER_DEFAULT_PX = 16;

/** React Native for Web sets text in pixels, which would ignore the reader's own font size. */
export const PAGE_TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;

function isShown(element: Element | null): element is HTMLElement {
  return element instanceof HTMLElement && element !== document.body && element.offsetParent !== null;
}

/**
 * Names the page, and does what loading one would: focus starts at its heading, and Back returns it to where it was.
 */
export function usePage(title: string): Ref<HTMLElement> {
  const focused = useIsFocused();
  const page = useRef<HTMLElement>(null);
  const left = useRef<Element | null>(null);

  useEffect(() => {
    if (focused) document.title = title;
  }, [focused, title]);

  useEffect(() => {
    const screen = page.current;
    if (!screen) return;
    // A tab that is not on show lies beneath the one that is, where the keyboard would still find it.
    screen.inert = !focused;
    if (!focused) return;
    const note = (): void => void (left.current = document.activeElement);
    // A frame later, the screen is on show and a field of its own has had the chance to take the focus.
    const frame = requestAnimationFrame(() => {
      if (!isShown(document.activeElement)) {
        const heading = screen.querySelector('h1');
        heading?.setAttribute('tabindex', '-1');
        (isShown(left.current) ? left.current : heading)?.focus({ preventScroll: true });
      }
      screen.addEventListener('focusin', note);
    });
    return () => {
      cancelAnimationFrame(frame);
      screen.removeEventListener('focusin', note);
    };
  }, [focused]);
  return page;
}
