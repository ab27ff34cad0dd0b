import { type Locator, type Page, expect } from '@playwright/test';

import type { JourneyOption } from '@/lib/domain/journey/journey';
import { callerOf } from '../server/testing/api-caller';
import type { TestServer } from '../server/testing/test-server';
import { button, register, shown, startSignedIn } from './booking-steps';
import { card, cards, resultsOf } from './compare-steps';
import { expectFitsAndAccessible, setTextSize } from './display-steps';
import { expectAccessible, test, WITH_MAP } from './fixtures';
import { chooseEnd, endField, search } from './plan-steps';

const TO_MELROSE = '/results?from=Edinburgh&fromAt=55.9521,-3.1965&to=Melrose&toAt=55.59907,-2.72768';
const AT_TEN = `${TO_MELROSE}&depart=2027-06-01T09:00:00Z`;
const TRAIN_AND_BUS = /Train [^;]*then Bus/;

const tick = (page: Page, name: RegExp) => page.getByRole('checkbox', { name }).first();
const sentences = (list: Locator) =>
  list.evaluateAll((all) => all.map((each) => each.getAttribute('aria-label') ?? ''));

const open = (page: Page, link: string) => resultsOf(page, () => page.goto(link));

/** The train of the first option that changes from a train to a bus. */
function connectingTrain(options: JourneyOption[]): string {
  const modes = ({ legs }: JourneyOption) => legs.flatMap(({ mode }) => (mode === 'walk' ? [] : mode)).join();
  const [first] = options
    .filter((option) => modes(option) === 'rail,bus')
    .sort((a, b) => Date.parse(a.arriveAt) - Date.parse(b.arriveAt));
  return first.legs.find(({ mode }) => mode === 'rail')!.tripId!;
}

async function stage(server: TestServer, change: (live: NonNullable<TestServer['network']['sampleLive']>) => void) {
  change(server.network.sampleLive!);
  await server.network.live.poll();
}

async function compareTwo(page: Page): Promise<void> {
  await tick(page, /^Compare Train \+ Bus/).click();
  await tick(page, /^Compare Bus X62 at/).click();
  await page.getByRole('button', { name: 'Compare 2 options' }).click();
  await expect(page.getByRole('cell', { name: /^Last one back, A: \d\d:\d\d/ })).toBeAttached();
}

test('Best opens on three public options, and Cheapest orders by ascending price with no request', async ({ page }) => {
  await open(page, AT_TEN);
  await expect(page.getByText(/Last one back \d/)).toBeAttached();
  const third = page.getByRole('listitem').nth(2);
  await expect(third).toContainText(/ from Edinburgh.*CO₂/);
  await expect(third).toBeInViewport({ ratio: 1 });
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));

  await expect(page.getByRole('radio', { name: 'Best' })).toBeChecked();
  await page.getByRole('radio', { name: 'Cheapest' }).click();
  await expect(cards(page).first()).toHaveAccessibleName(/Cheapest|Lowest known price/);
  const pounds = (await sentences(cards(page)))
    .flatMap((text) => /; (?:about )?£([\d.]+), /.exec(text)?.[1] ?? [])
    .map(Number);
  expect(pounds.length).toBeGreaterThanOrEqual(3);
  expect(pounds).toEqual([...pounds].sort((a, b) => a - b));

  await page.getByRole('checkbox', { name: 'Rail', exact: true }).click();
  await expect(page.getByRole('checkbox', { name: /^Rail \(\d+ hidden\)/ })).not.toBeChecked();
  await expect(card(page, /Train \d/)).toHaveCount(0);
  expect(requests.filter((url) => url.includes('/journeys/'))).toEqual([]);
});

test('a bike station with no bikes is not offered', async ({ page, server }) => {
  const link = '/results?from=Edinburgh&fromAt=55.9521,-3.1965&to=Leith&toAt=55.9756,-3.1703&modes=bike_hire,walk';
  const hires = (options: JourneyOption[]) =>
    options.flatMap(({ legs }) => legs.filter(({ mode }) => mode === 'bike_hire'));
  const [{ stationId, fromName }] = hires(await open(page, link));
  await card(page, /Bike hire/).click();
  await expect(page.getByText(fromName, { exact: true })).toBeVisible();

  server.network.sampleHire.setAvailable(stationId!, 0);
  await server.network.hire.refresh();
  expect(hires(await open(page, link)).map((leg) => leg.stationId)).not.toContain(stationId);

  server.network.sampleHire.setAvailable('all', 0);
  await server.network.hire.refresh();
  expect(hires(await open(page, link))).toEqual([]);
  await expect(card(page, /Bike hire/)).toHaveCount(0);
});

test('Later then Earlier repeats nothing and keeps the selection', async ({ page }) => {
  await open(page, AT_TEN);
  const bus = page
    .getByRole('listitem')
    .filter({ has: card(page, /Bus X62/) })
    .first();
  async function departures(): Promise<string[]> {
    const others = bus.getByRole('button', { name: /^Other times/ });
    if ((await others.getAttribute('aria-expanded')) === 'false') await others.click();
    return bus.getByRole('button', { name: /^\d\d:\d\d–/ }).allInnerTexts();
  }
  const first = await departures();
  await tick(page, /^Compare Bus X62 at/).click();

  await page.getByRole('button', { name: 'Later', exact: true }).click();
  await expect(page.getByText('Today from 12:00')).toBeVisible();
  await expect(page.getByText('1 ticked option is not in this list')).toBeVisible();
  const minutes = [...first, ...(await departures())].map(
    (clock) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5)),
  );
  expect(new Set(minutes.slice(1).map((each, index) => each - minutes[index]))).toEqual(new Set([30]));

  await page.getByRole('button', { name: 'Earlier', exact: true }).click();
  expect(await departures()).toEqual(first);
  await expect(tick(page, /^Compare Bus X62 at/)).toBeChecked();
});

test('Back keeps the scroll position and sort, and agrees with a delay that Detail learned of', async ({
  page,
  server,
}) => {
  const train = connectingTrain(await open(page, AT_TEN));
  await page.getByRole('radio', { name: 'Cheapest' }).click();
  await expect(card(page, TRAIN_AND_BUS)).toHaveAccessibleName(/to change, miss it and you arrive /i);
  const dearest = cards(page).last();
  await dearest.scrollIntoViewIfNeeded();
  const place = await dearest.boundingBox();
  await dearest.click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Cheapest' })).toBeChecked();
  expect(await dearest.boundingBox()).toEqual(place);

  await stage(server, (live) => live.delay(train, 12));
  await card(page, TRAIN_AND_BUS).click();
  await expect(page.getByRole('list', { name: 'Steps of the journey' }).getByText('12 min late')).toBeVisible();
  await page.goBack();
  await expect(cards(page).last()).toHaveAccessibleName(
    /Train .*12 min late.*can no longer be made, you would arrive at/i,
  );
});

test('a cancelled train offers a re-plan from the door, to someone who has yet to set out', async ({
  page,
  server,
}) => {
  const train = connectingTrain(await open(page, AT_TEN));
  await stage(server, (live) => live.cancel(train));
  await card(page, TRAIN_AND_BUS).click();
  await expect(
    page.getByRole('list', { name: 'Steps of the journey' }).getByText('Cancelled', { exact: true }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book', exact: true })).toHaveCount(0);

  const reply = page.waitForResponse('**/journeys/search');
  await page.getByRole('button', { name: 'Re-plan from here' }).click();
  await expect(page.getByRole('heading', { name: 'Edinburgh to Melrose' })).toBeVisible();
  const options: JourneyOption[] = await (await reply).json();
  expect(options.length).toBeGreaterThan(0);
  expect(options.flatMap(({ legs }) => legs.map(({ tripId }) => tripId))).not.toContain(train);
});

test('a comparison reopens from its link, shows its working and leads to booking', async ({ page }) => {
  await open(page, AT_TEN);
  await page
    .getByRole('button', { name: /^£[\d.]+\. Show the working for Bus X62/ })
    .first()
    .click();
  await expect(page.getByRole('dialog').getByText('Price for 1 adult')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await compareTwo(page);
  const table = await page.getByRole('table').innerText();

  await page.reload();
  await expect.poll(() => page.getByRole('table').innerText()).toBe(table);
  await expect(page.getByText(/^B costs £[\d.]+ less and has no change\.$/)).toBeVisible();

  await page.setViewportSize({ width: 390, height: 600 });
  await page.getByRole('rowheader', { name: 'Last one back' }).scrollIntoViewIfNeeded();
  await expect(shown(page, /^X62$/)).toBeInViewport();

  await page.getByRole('button', { name: /^CO₂, A/ }).click();
  await expect(page.getByRole('dialog').getByText(/km × 35 g\/km/)).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Book B' }).click();
  await expect(page).toHaveURL(/\/sign-in/);
});

test('the keyboard alone can swap the ends, tick an option and open it', WITH_MAP, async ({ page }) => {
  await open(page, AT_TEN);
  await page.getByRole('button', { name: 'Swap From and To' }).press('Enter');
  await expect(page.getByRole('heading', { name: 'Melrose to Edinburgh' })).toBeVisible();

  await cards(page).first().focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(tick(page, /^Compare /)).toBeChecked();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: /^\d\d:\d\d–/ })).toBeFocused();
  await page.goBack();
  await expect(cards(page).first()).toBeFocused();
});

test('step-free is offered for a saved wheelchair, and follows the account into searches but not links', async ({
  page,
  server,
}) => {
  const device = await register(server);
  const call = callerOf(server.api);
  await call('PATCH /me', { assistance: ['wheelchair'] }, device);
  await startSignedIn(page, server);
  await page.goto('/');
  await button(page, 'Turn on').click();
  await button(page, /^Step-free\. Change/).click();
  await page.getByRole('radio', { name: 'Slow' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  const preferences = { stepFree: true, walkSpeed: 'slow' };
  await expect.poll(async () => (await call('GET /me', undefined, device)).body.preferences).toEqual(preferences);

  await chooseEnd(page, 'From', 'Edinburgh');
  await chooseEnd(page, 'To', 'Melrose');
  await resultsOf(page, () => search(page));
  expect(page.url()).not.toMatch(/step|slow/i);
  const asked = page.waitForRequest('**/journeys/search');
  await page.reload();
  expect((await asked).postDataJSON()).toMatchObject({ preferences });
  await expect(cards(page).first()).toHaveAccessibleName(/Step-free not known/);

  await button(page, 'Back').click();
  await expect(endField(page, 'To')).toHaveAccessibleName(/^To: Melrose/);
});

test('a search without a connection recovers by itself, and a damaged link says so', async ({ page }) => {
  await page.route('**/journeys/search', (route) => route.abort());
  await page.goto(TO_MELROSE);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await page.unroute('**/journeys/search');
  await expect(cards(page).first()).toBeVisible();

  await page.goto('/journey?from=Edinburgh&fromAt=55.95');
  await expect(page.getByText('This link is incomplete')).toBeVisible();
  await expectAccessible(page);
});

const DISPLAYS = {
  'on a small phone, in the dark': { viewport: { width: 320, height: 568 }, colorScheme: 'dark', textSize: '100%' },
  'with text at 200%': { viewport: { width: 390, height: 844 }, colorScheme: 'light', textSize: '200%' },
  'on a desktop': { viewport: { width: 1280, height: 800 }, colorScheme: 'light', textSize: '100%' },
} as const;

for (const [name, { textSize, ...display }] of Object.entries(DISPLAYS)) {
  test.describe(name, () => {
    test.use(display);

    test('Results, Compare and Journey Detail fit, and are accessible', WITH_MAP, async ({ page }) => {
      await setTextSize(page, textSize);
      await open(page, AT_TEN);
      await expectFitsAndAccessible(page);
      await compareTwo(page);
      await expectFitsAndAccessible(page);
      await page.getByRole('button', { name: 'Open A' }).click();
      await page
        .getByRole('button', { name: /^\d+ stops$/ })
        .first()
        .click();
      await expectFitsAndAccessible(page);
    });
  });
}
