/** Phones scale text themselves. */
export const PAGE_TEXT_SCALE: number = 1;

/** Only a browser has a page to name. */
export function usePageTitle(_title: string): void {}
