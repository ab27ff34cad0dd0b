import { expect, type Locator, type Page } from '@playwright/test';

import type { JourneyOption } from '@/lib/domain/journey/journey';

/** The button of each card and row on Results, whose name is the whole of it in a sentence. */
export function cards(page: Page): Locator {
  return page.getByRole('button', { name: /; leaves / });
}

export function card(page: Page, name: RegExp): Locator {
  return cards(page).and(page.getByRole('button', { name })).first();
}

/** The options of the search that `start` sets off, once they are on show. */
export async function resultsOf(page: Page, start: () => Promise<unknown>): Promise<JourneyOption[]> {
  const reply = page.waitForResponse('**/journeys/search');
  await start();
  const options = await (await reply).json();
  await expect(page.getByRole('button', { name: 'Later', exact: true })).toBeVisible();
  return options;
}

/** As when the traveller comes back to the app, which asks for live news without waiting for the next poll. */
export async function lookAgain(page: Page): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
}
