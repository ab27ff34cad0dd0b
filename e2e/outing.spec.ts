import { expect, type Locator, type Page } from '@playwright/test';

import type { Outing } from '@/lib/domain/outing/outing';

import { bookingsOf, button, passMinutes, payEveryone, register, shown, startSignedIn, tickets } from './booking-steps';
import { lookAgain } from './compare-steps';
import { expectFitsAndAccessible } from './display-steps';
import { test } from './fixtures';
import { chooseEnd, search } from './plan-steps';

async function setTime(page: Page, chip: string | RegExp, date: string, time: string): Promise<void> {
  await button(page, chip).click();
  await page.getByLabel('Date', { exact: true }).fill(date);
  await page.getByLabel('Time', { exact: true }).fill(time);
  await button(page, 'Done').click();
}

function cell(page: Page, name: string): Locator {
  return page.getByRole('cell', { name });
}

test('two travellers with a railcard and a bus pass compare a day out by train, bus and car, and book both ways', async ({
  page,
  server,
}) => {
  const device = await register(server);
  await startSignedIn(page, server);
  await page.goto('/');
  await chooseEnd(page, 'From', 'galashiels station');
  await chooseEnd(page, 'To', 'waverley');
  await setTime(page, /^When:/, '2027-06-02', '07:00');
  await setTime(page, 'Add return', '2027-06-02', '17:30');
  await button(page, /^Travellers/).click();
  await button(page, /^You:/).click();
  await page.getByRole('radio', { name: '26-30' }).click();
  await button(page, 'Add adult').click();
  await button(page, /^Adult/).click();
  await page.getByRole('checkbox', { name: 'Free bus pass' }).click();
  await button(page, 'Done').click();
  await search(page);

  await expect(button(page, /^Out: 07:17–08:02, Train/)).toBeVisible();
  await expect(shown(page, /^Anytime Day Return\..*Carry the railcard\.$/)).toHaveCount(1);
  await expect(shown(page, '£11.95 less than singles')).toBeVisible();
  await expect(button(page, /^Bus X95.*day ticket.*£10\.50.*rides free/)).toBeVisible();
  await expectFitsAndAccessible(page);

  await page.getByRole('checkbox', { name: /^Compare Bus X95, / }).click();
  await page.getByRole('checkbox', { name: /^Compare Car, / }).click();
  await button(page, 'Compare 3 options').click();
  await page.waitForURL('**/outing/compare?*');
  await page.reload();
  await expect(cell(page, 'Price, A: £34.95')).toBeVisible();
  await expect(cell(page, 'Price, B: £10.50, best')).toBeVisible();
  await expect(cell(page, 'Pay on the day, C: about £45')).toBeVisible();
  await expect(cell(page, 'Tickets: You, A: £13.95, Anytime Day Return')).toBeVisible();
  await expect(cell(page, 'B: Show your pass')).toBeVisible();

  await button(page, 'Open A').click();
  await button(page, /^Back: 17:43/).click();
  await button(page, /^18:13–18:58.*£34\.95/).click();
  await expect(button(page, /^Back: 18:13/)).toBeVisible();
  await button(page, 'Book both ways · £34.95').click();
  await expect(button(page, 'Pay £34.95')).toBeVisible();
  // By now the journeys are old, and are opened again before the payment.
  await passMinutes(page, server, 6);
  await payEveryone(page, 1);

  await expect(tickets(page)).toHaveCount(1);
  await expect(shown(page, 'Galashiels to Edinburgh Waverley, and back')).toBeVisible();
  expect(await bookingsOf(server, device)).toMatchObject([
    {
      paidPence: 3495,
      travellers: [{ railcard: 'TST' }, { busPass: true }],
      back: { journey: { departAt: expect.stringContaining('T18:13') } },
    },
  ]);
});

test('the last way home is offered to whoever asks too late, and a cancelled one can’t be booked', async ({
  page,
  server,
}) => {
  const ends = 'from=Selkirk&fromAt=55.547,-2.839&to=Edinburgh&toAt=55.952,-3.189&modes=bus,walk';
  await page.goto(`/results?${ends}`);
  await setTime(page, 'Add return', '2027-06-01', '23:50');
  await expect(shown(page, 'This doesn’t come back until 06:18 tomorrow.')).toBeVisible();

  const reply = page.waitForResponse('**/journeys/there-and-back');
  await button(page, /^Come back at /).click();
  const [{ back }] = (await (await reply).json()) as Outing[];
  expect(back.departAt).toMatch(/^2027-06-01T2/);
  await expect(button(page, /^Book both ways/)).toBeVisible();

  // The way out leaves within the hour, so some of the time around it has passed.
  await button(page, /^Out: 09:/).click();
  await expect(button(page, /^10:\d\d–.*Bus X95/).first()).toBeVisible();
  await page.goBack();

  server.network.sampleLive!.cancel(back.legs.find(({ tripId }) => tripId)!.tripId!);
  await server.network.live.poll();
  await lookAgain(page);
  await expect(shown(page, /^Back: Bus X95 .* is cancelled/)).toBeVisible();
  await expect(button(page, /^Book/)).toBeHidden();
  await expect(button(page, 'Search again')).toBeVisible();
});
