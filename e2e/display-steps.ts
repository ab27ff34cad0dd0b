import { expect, type Page } from '@playwright/test';

import { expectAccessible } from './fixtures';

/** As the browser's own font size would, on every page that loads from now on. */
export async function setTextSize(page: Page, size: string): Promise<void> {
  await page.addInitScript(`
    new MutationObserver((_, observer) => {
      document.documentElement.style.fontSize = '${size}';
      observer.disconnect();
    }).observe(document, { childList: true })`);
}

/** Text that runs off the side of the screen, other than in the row of chips, which slides. */
function overflowing(page: Page): Promise<(string | null)[]> {
  return page
    .locator('[dir=auto]:visible')
    .evaluateAll((texts) =>
      texts
        .filter(
          (text) =>
            !text.closest('[role=group]') &&
            text.getBoundingClientRect().right > text.ownerDocument.documentElement.clientWidth + 1,
        )
        .map((text) => text.textContent),
    );
}

export async function expectFitsAndAccessible(page: Page): Promise<void> {
  await expectAccessible(page);
  expect(await overflowing(page)).toEqual([]);
}
