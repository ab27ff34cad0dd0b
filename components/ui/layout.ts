import { useWindowDimensions } from 'react-native';

import { space } from '@/lib/theme';

import { PAGE_TEXT_SCALE } from './page';

const WIDE_FROM = 900;
/** A phone held sideways has no height for a map above the content. */
const WIDE_SIDEWAYS_FROM = 768;
const ROOMY_FROM = 350;
const LARGE_TEXT_FROM = 1.3;

/** The width of the column beside a map, at normal text size. */
export const PANEL_WIDTH = 460;

interface Layout {
  /** There is room for a map beside the content. */
  wide: boolean;
  /** A row can hold what it was designed to. False on a small phone or with large text. */
  roomy: boolean;
  /** The least width that a screen's content has, inside its margins. */
  contentWidth: number;
  textScale: number;
  /** Text is large enough that what sat side by side must go one under another. */
  largeText: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = fontScale * PAGE_TEXT_SCALE;
  const panelWidth = Math.min(width, PANEL_WIDTH * textScale);
  return {
    wide: width >= (width > height ? WIDE_SIDEWAYS_FROM : WIDE_FROM),
    roomy: panelWidth / textScale >= ROOMY_FROM,
    contentWidth: panelWidth - 2 * space.md,
    textScale,
    largeText: textScale > LARGE_TEXT_FROM,
  };
}
