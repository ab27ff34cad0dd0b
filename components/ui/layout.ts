import { useWindowDimensions } from 'react-native';

import { PAGE_TEXT_SCALE } from './page';

const WIDE_FROM = 900;
const ROOMY_FROM = 350;

/** The width of the column beside a map, at normal text size. */
export const PANEL_WIDTH = 460;

interface Layout {
  /** There is room for a map beside the content. */
  wide: boolean;
  /** A row can hold what it was designed to. False on a small phone or with large text. */
  roomy: boolean;
  textScale: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const textScale = fontScale * PAGE_TEXT_SCALE;
  return { wide: width >= WIDE_FROM, roomy: Math.min(width, PANEL_WIDTH) / textScale >= ROOMY_FROM, textScale };
}
