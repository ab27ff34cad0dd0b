import { expect, type Page } from '@playwright/test';

import type { JourneyOption } from '@/lib/domain/journey/journey';
import { expectAccessible, test, WITH_MAP } from './fixtures';
import { chooseEnd, endField, mapPoint, search } from './plan-steps';

const cards = (page: Page) =>
  page.getByRole('listitem').filter({ has: page.getByRole('button', { name: /; leaves / }) });

async function searchFor(page: Page): Promise<{ query: { time: string }; options: JourneyOption[] }> {
  const reply = page.waitForResponse('**/journeys/search');
  await search(page);
  const response = await reply;
  return { query: response.request().postDataJSON(), options: await response.json() };
}

async function tapMap(page: Page, across: number, down: number): Promise<void> {
  await page.getByRole('region', { name: /^Map/ }).click({ position: await mapPoint(page, across, down) });
}

test.describe('with location allowed in Edinburgh', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 55.9533, longitude: -3.1883, accuracy: 15 } });

  test(
    'acceptance 1: a tap in the Borders gives options, each with its duration and modes',
    WITH_MAP,
    async ({ page }) => {
      await page.goto('/');
      await expect(endField(page, 'From')).toHaveAccessibleName('From: Current location, City of Edinburgh');
      await expect(page.getByText('Sample timetables: not for real travel')).toBeVisible();
      await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(9);
      await tapMap(page, 0.6, 0.62);
      await expect(endField(page, 'To')).toHaveAccessibleName(/^To: (Near|\d+ km \S+ of) .+, Scottish Borders$/);
      await expectAccessible(page);

      await search(page);
      await expect(cards(page).first()).toBeVisible();
      for (const card of await cards(page).all()) {
        await expect(card).toContainText(/\d+ (min|h)/);
        await expect(card.locator('svg').first()).toBeVisible();
      }
      expect(page.url()).not.toContain('55.9533');
    },
  );

  test('acceptance 4: with only walk and cycle on, every option is one of them and free', async ({ page }) => {
    await page.goto('/');
    await chooseEnd(page, 'To', 'portobelo');
    for (const name of ['Bus', 'Rail', 'Taxi', 'On demand', 'Car', 'Bike hire', 'Car club']) {
      await page.getByRole('checkbox', { name, exact: true }).click();
    }
    const { options } = await searchFor(page);
    expect(new Set(options.flatMap(({ legs }) => legs.map(({ mode }) => mode)))).toEqual(new Set(['walk', 'cycle']));
    await expect(cards(page)).toHaveText([/£0\.00/, /£0\.00/]);
  });

  test('says that coverage ends, and goes as far as it reaches in one tap', async ({ page }) => {
    await page.goto('/');
    await chooseEnd(page, 'From', 'galashiels');
    await chooseEnd(page, 'To', 'london');
    await search(page);
    await expect(page.getByText('Beyond our timetables')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: /^Go to Newcastle/ }).click();
    await expect(cards(page).first()).toBeVisible();
  });

  test('says that nothing reaches the open firth', async ({ page }) => {
    await page.goto('/results?from=Waverley&fromAt=55.9519,-3.1904&toAt=56.08,-3.00');
    await expect(page.getByText(/No road or path reaches the To point/)).toBeVisible();
    await page.getByRole('button', { name: /^Go to Kinghorn station/ }).click();
    await expect(cards(page).first()).toBeVisible();
  });

  test('keeps the boundaries, and says when there is no connection', WITH_MAP, async ({ page, context }) => {
    const first = page.waitForResponse('**/region');
    await page.goto('/');
    expect((await first).status()).toBe(200);
    await page.waitForFunction(() => localStorage.getItem('forthway.boundaries'));
    const second = page.waitForResponse('**/region');
    await page.reload();
    expect((await second).status()).toBe(304);

    await expect(page.getByRole('region', { name: /^Map/ })).toBeVisible();
    await context.setOffline(true);
    await expect(page.getByText('No connection')).toBeVisible();
    await tapMap(page, 0.6, 0.62);
    await expect(endField(page, 'To')).toHaveAccessibleName(/Scottish Borders$/);
  });

  test.describe('on a device set to New York', () => {
    test.use({ timezoneId: 'America/New_York' });

    test('takes a chosen time as UK time, and refuses one too far ahead', async ({ page }) => {
      await page.goto('/');
      await chooseEnd(page, 'To', 'melrose');
      await page.getByRole('button', { name: 'When: Leave now' }).click();
      await page.getByLabel('Date').fill('2027-09-01');
      await page.getByRole('button', { name: 'Done' }).click();
      await expect(page.getByText('Choose a time between now and 60 days ahead.')).toBeVisible();
      await expectAccessible(page);

      await page.getByLabel('Date').fill('2027-06-02');
      await page.getByLabel('Time', { exact: true }).fill('09:00');
      await page.getByRole('button', { name: 'Done' }).click();
      expect((await searchFor(page)).query.time).toBe('2027-06-02T08:00:00.000Z');
    });
  });
});

test.describe('with location denied', () => {
  test('acceptance 11: From is blank, a banner explains, and a typed search works', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText(/allow location in your browser’s settings/)).toBeVisible();
    await expect(endField(page, 'From')).toHaveAccessibleName('From: Choose a start');
    await expect(page.getByText(/^The map can’t be drawn/)).toBeVisible();
    await expect(page.getByText(/^Tap the map/)).toHaveCount(0);
    await search(page);
    await expect(page.getByRole('alert')).toHaveText('Choose where to start.');

    await endField(page, 'From').press('p');
    const box = page.getByRole('textbox');
    await expect(box).toBeFocused();
    await page.keyboard.type('eebles');
    await expect(box).toHaveValue('peebles');
    const match = page.getByRole('button', { name: 'Peebles Scottish Borders', exact: true });
    await expect(match).toBeVisible();
    await expectAccessible(page);
    await match.click();
    await chooseEnd(page, 'To', 'saint andrews');
    await search(page);
    await expect(cards(page).first()).toBeVisible();
  });

  test(
    'acceptance 2: two ends outside send no request, and one tap makes a journey of it',
    WITH_MAP,
    async ({ page }) => {
      await page.emulateMedia({ colorScheme: 'dark' });
      await page.goto('/');
      await chooseEnd(page, 'From', 'stirling');
      await chooseEnd(page, 'To', 'glasgow');
      const searches: string[] = [];
      page.on('request', (request) => request.url().includes('/journeys') && searches.push(request.url()));

      await search(page);
      await expect(page.getByText('Journeys must start or end in the region', { exact: true })).toBeVisible();
      await expect(page.getByRole('alert')).toContainText('Your destination (Glasgow) is 21 km outside it.');
      await expectAccessible(page);
      expect(searches).toEqual([]);

      await page.getByRole('button', { name: /^Start from / }).click();
      await expect(cards(page).first()).toBeVisible();
    },
  );
});
