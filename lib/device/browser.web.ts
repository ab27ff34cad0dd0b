export function linkTo(path: string): string {
  return new URL(path, location.origin).href;
}

/** In this tab, since browsers block a window that opens after a wait. The page leads back to the booking. */
export function openCheckoutPage(url: string, _returnPath: string): Promise<void> {
  location.assign(url);
  return Promise.resolve();
}
