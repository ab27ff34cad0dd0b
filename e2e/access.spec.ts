import { expect, type Locator, type Page } from '@playwright/test';

import {
  bookElsewhere,
  button,
  chooseJourney,
  field,
  fillSignIn,
  openTab,
  register,
  SEONAID,
  shown,
  status,
  tickets,
} from './booking-steps';
import { expectFitsAndAccessible, setTextSize } from './display-steps';
import { test, WITH_MAP } from './fixtures';
import { endField } from './plan-steps';

const MOST_TABS = 40;

/** Tabs to a control and presses it. Nothing on the way may be hidden from the eye or from a screen reader. */
async function press(page: Page, control: Locator, key = 'Enter'): Promise<void> {
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < MOST_TABS; tabs += 1) {
    const { reached, hidden } = await control.evaluate((target) => {
      const focused = document.activeElement!;
      return {
        reached: focused === target,
        hidden: !focused.checkVisibility() || !!focused.closest('[aria-hidden=true]'),
      };
    });
    if (reached) return page.keyboard.press(key);
    expect(tabs > 0 && hidden, `a hidden stop on the way to ${control}`).toBe(false);
    await page.keyboard.press('Tab');
  }
  throw new Error(`The keyboard does not reach ${control}`);
}

test('the keyboard alone goes from Plan to a ticket', WITH_MAP, async ({ page, server }) => {
  await register(server);
  await page.goto('/');
  await press(page, button(page, 'Search'));
  await expect(page.getByRole('alert')).toHaveText('Choose where to start.');
  await expect(button(page, 'Search')).toBeFocused();
  for (const [end, place] of [
    ['From', 'waverley'],
    ['To', 'tweedbank station'],
  ] as const) {
    await press(page, endField(page, end));
    await expect(field(page, 'Place, stop or postcode')).toBeFocused();
    await page.keyboard.type(`${place}\n`);
    await expect(endField(page, end)).toBeFocused();
  }
  await press(page, button(page, /^When/));
  await press(page, page.getByLabel('Time', { exact: true }), 'ArrowUp');
  await press(page, button(page, 'Done'));
  await expect(button(page, /^When: Leave at 10:/)).toBeFocused();
  await press(page, button(page, /^Travellers/));
  await press(page, button(page, 'Add child'), 'Space');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Travellers: 1 adult, 1 child')).toBeFocused();
  await press(page, page.getByRole('checkbox', { name: 'Taxi' }), 'Space');
  await press(page, button(page, 'Search'));

  await press(page, button(page, /Train .*; leaves /).first());
  await press(page, button(page, 'Book'));
  await press(page, field(page, 'E-mail address'), 'End');
  await page.keyboard.type(`${SEONAID.email}\n`);
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.type(`${SEONAID.password}\n`);
  await press(page, button(page, /^Pay £/));
  await page.waitForURL(/stand-in/);
  await press(page, button(page, /^Pay £/));
  await expect(status(page, 'Confirmed')).toBeVisible();

  await press(page, button(page, 'See all trips'));
  await expect(status(page, 'Trips')).toBeFocused();
  await expect(tickets(page)).toHaveCount(1);
  await press(page, page.getByRole('tab', { name: 'Account' }));
  await press(page, button(page, 'Sign out'));
  await expect(page.getByRole('dialog')).toBeVisible();
});

test.describe('on a small phone, in the dark, with text at 200%', () => {
  test.use({ viewport: { width: 320, height: 568 }, colorScheme: 'dark' });

  test('each screen fits, and is accessible', WITH_MAP, async ({ page, server }) => {
    async function visit(control: Locator, heading: string, leave: 'Back' | 'Close'): Promise<void> {
      await control.click();
      await expect(status(page, heading)).toBeVisible();
      await expectFitsAndAccessible(page);
      await button(page, leave).click();
    }
    await bookElsewhere(server, await register(server, SEONAID, '0131 496 0123'), 'trainAndTaxi');
    await setTextSize(page, '200%');

    await chooseJourney(page, 'trainAndTaxi');
    await fillSignIn(page);
    await expect(button(page, /^Pay £/)).toBeEnabled();
    await expectFitsAndAccessible(page);

    await page.goto('/no/such/page');
    await expect(status(page, 'Page not found')).toBeVisible();
    await expectFitsAndAccessible(page);
    await button(page, 'Plan a journey').click();
    await visit(button(page, /^When/), 'When', 'Close');
    await visit(button(page, /^Travellers/), 'Travellers', 'Close');
    await openTab(page, 'Trips');
    await visit(button(page, /Edinburgh to Selkirk.*Confirmed/), 'Confirmed', 'Back');
    await openTab(page, 'Saved');
    await expect(shown(page, 'Save places for quicker planning.')).toBeVisible();
    await expectFitsAndAccessible(page);
    await openTab(page, 'Account');
    await visit(button(page, /^Password/), 'Choose a new password', 'Back');
    await visit(button(page, 'Credits'), 'Credits', 'Back');
    await expectFitsAndAccessible(page);
  });
});

test('a screen that could not be fetched says so, and the app comes back by itself', async ({ page }) => {
  await page.route('**/later-*.js', (route) => route.abort());
  await page.goto('/');
  await openTab(page, 'Trips');
  await expect(shown(page, 'No connection')).toBeVisible();
  await page.unrouteAll();
  await openTab(page, 'Trips');
  await expect(shown(page, 'Your tickets live here')).toBeVisible();
});
