import { expect, type Page } from '@playwright/test';

import type { TestServer } from '../server/testing/test-server';
import {
  bookingsOf,
  button,
  chooseJourney,
  expectAccessibleInBothThemes,
  field,
  openTab,
  payEveryone,
  register,
  SEONAID,
  shown,
  startSignedIn,
  status,
  tickets,
} from './booking-steps';
import { test } from './fixtures';

const LOMOND = 'lomond-taxis@sample.invalid';

/** Pays on the one page, and gives the address of the job that Lomond Taxis is then mailed. */
async function payAndWait(page: Page, server: TestServer): Promise<string> {
  await button(page, /^Pay £/).click();
  await expect(status(page, 'Pay Forthway')).toBeVisible();
  await button(page, /^Pay £/).click();
  await expect(shown(page, 'Waiting for Lomond Taxis to accept')).toBeVisible();
  await expect(shown(page, /is held on your card/)).toBeVisible();
  return server.mailbox.link(LOMOND, /^New job/);
}

test('one payment for a train and a taxi, whose firm accepts one job and declines another', async ({
  browser,
  context,
  page,
  server,
}) => {
  const device = await register(server, SEONAID, '0131 496 0123');
  await startSignedIn(page, server);
  const firm = await context.newPage();

  await chooseJourney(page, 'toFife');
  await firm.goto(await payAndWait(page, server));
  await button(firm, 'Open the job').click();
  await expect(shown(firm, /^New Answer by 09:10$/)).toBeVisible();
  await expect(shown(firm, /Seònaid|0131 496 0123/)).toHaveCount(0);
  await expectAccessibleInBothThemes(firm);
  await button(firm, 'Accept').click();
  await expect(firm.getByRole('link', { name: '0131 496 0123' })).toBeVisible();
  await expectAccessibleInBothThemes(firm);
  const jobs = [firm.url()];
  await expect(status(page, 'Confirmed')).toBeVisible();
  await expect(tickets(page)).toHaveCount(2);

  await chooseJourney(page, 'toFife', '2027-06-02T08:30:00Z');
  await firm.goto(await payAndWait(page, server));
  await button(firm, 'Decline').click();
  await expect(shown(firm, 'Turned down by you')).toBeVisible();
  jobs.push(firm.url());
  await expect(status(page, 'Failed')).toBeVisible();
  await expect(shown(page, /held on your card was not taken/)).toBeVisible();
  const [declined, accepted] = await bookingsOf(server, device);
  expect([declined.paidPence, declined.releasedPence, accepted.paidPence]).toEqual([
    0,
    declined.totalPence,
    accepted.totalPence,
  ]);

  await button(page, 'Try another firm').click();
  await expect(shown(page, /Taxi · Neuk Cars/)).toBeVisible();
  await button(page, 'Accept the change').click();
  await payEveryone(page, 1);

  const rival = await (await browser.newContext({ javaScriptEnabled: false })).newPage();
  await rival.goto(`${server.url}/operator`);
  await field(rival, 'Your firm’s e-mail address').fill('reiver-taxis@sample.invalid');
  await button(rival, 'Send me a link').click();
  await rival.goto(await server.mailbox.link('reiver-taxis@sample.invalid'));
  await button(rival, 'Sign in').click();
  await expect(status(rival, 'Reiver Taxis')).toBeVisible();
  for (const job of jobs) {
    expect((await rival.goto(job))?.status()).toBe(404);
    await expect(shown(rival, 'You have no such job.')).toBeVisible();
  }
  await rival.context().close();
});

test('an old failure can’t book the journey twice, and Trips and Help tell the truth', async ({ page, server }) => {
  const device = await register(server, SEONAID, '0131 496 0123');
  await startSignedIn(page, server);
  await page.addInitScript(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key === 'forthway.tickets') throw new DOMException('Full', 'QuotaExceededError');
      setItem.call(this, key, value);
    };
  });
  await chooseJourney(page, 'trainAndTaxi');
  await button(page, /^Pay £/).click();
  await button(page, 'Decline the payment').click();
  await button(page, 'Try again').click();
  await payEveryone(page, 1);
  await expect(shown(page, 'Not saved on this device')).toBeVisible();
  await expect(shown(page, /opens? without a signal/)).toHaveCount(0);

  await button(page, 'See all trips').click();
  await expect(status(page, 'Not going ahead')).toBeVisible();
  await expect(status(page, 'Past')).toHaveCount(0);
  await button(page, /Nothing paid.*Failed/).click();
  await button(page, 'Try again').click();
  await expect(shown(page, 'You already have this journey')).toBeVisible();
  await button(page, /^Pay £/).click();
  await expect(button(page, 'Book it a second time')).toBeVisible();
  const [{ totalPence, reference }, ...others] = await bookingsOf(server, device);
  expect(others).toHaveLength(1);

  await button(page, 'See your booking').click();
  await button(page, 'Cancel booking').click();
  await button(page, 'Yes, cancel it').click();
  await button(page, 'See all trips').click();
  await expect(button(page, new RegExp(`£${(totalPence / 100).toFixed(2)} refunded.*Cancelled`))).toBeVisible();
  await openTab(page, 'Account');
  await button(page, /^Help/).click();
  await expect(button(page, new RegExp(`Reference ${reference}`))).toBeVisible();
  await expect(button(page, /^Call Reiver Taxis/)).toBeVisible();
  await expectAccessibleInBothThemes(page);
});
