// Takes the README's pictures from the web build, on the sample network.
import { chromium, type Locator } from '@playwright/test';

import { button, startSignedIn } from '../e2e/booking-steps';
import { chooseEnd, search } from '../e2e/plan-steps';
import { Customer, PASSWORD, WAVERLEY } from '../server/testing/bookings/customer';
import { startTestServer } from '../server/testing/test-server';
import { findBrowser } from './find-browser.mjs';

/** The map's canvas says nothing when it has finished drawing. */
const SETTLE_MS = 2500;
const SELKIRK = { lat: 55.547, lon: -2.839 };

const server = await startTestServer({ webFolder: 'dist/web' });
const customer = await new Customer(server).register();
const browser = await chromium.launch({ executablePath: findBrowser(), args: ['--enable-unsafe-swiftshader'] });
const page = await browser.newPage({
  baseURL: server.url,
  viewport: { width: 390, height: 844 },
  geolocation: { latitude: 55.9533, longitude: -3.1935 },
  permissions: ['geolocation'],
});
await startSignedIn(page, server, { displayName: '', email: customer.email, password: PASSWORD });
const pictures: string[] = [];

async function capture(ready: Locator): Promise<void> {
  await ready.waitFor();
  await page.waitForTimeout(SETTLE_MS);
  pictures.push(`<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`);
}

await page.goto('/');
await chooseEnd(page, 'To', 'Melrose');
await capture(button(page, 'Search'));

await search(page);
await capture(page.getByText(/^Last one back/));
for (const card of [0, 1, 2])
  await page
    .getByRole('checkbox', { name: /^Compare / })
    .nth(card)
    .dispatchEvent('click');
await button(page, 'Compare 3 options').click();
await capture(page.getByRole('cell', { name: /^Price, A/ }));

await page.goto('/');
await chooseEnd(page, 'From', 'Galashiels');
await chooseEnd(page, 'To', 'Edinburgh');
await button(page, 'Add return').click();
await page.getByLabel('Time', { exact: true }).fill('17:30');
await button(page, 'Done').click();
await search(page);
await capture(button(page, /^Book both ways/));

const order = await customer.order(WAVERLEY, SELKIRK, ['rail', 'taxi']);
const { id, journeySnapshot } = await customer.book({ ...order, fromName: 'Edinburgh', toName: 'Selkirk' });
server.network.sampleLive?.cancel(journeySnapshot.legs.flatMap(({ tripId }) => tripId ?? [])[0]);
await server.network.live.poll();
await page.goto(`/booking/${id}`);
await capture(button(page, 'Switch to this'));

const sheet = await browser.newPage({ viewport: { width: 5 * 410 + 20, height: 884 } });
await sheet.setContent(`<style>body { margin: 20px; display: flex; gap: 20px; background: #d5d9dc }
  img { border-radius: 24px }</style>${pictures.join('')}`);
await sheet.screenshot({ path: 'docs/screens.png' });
await browser.close();
await server.close();
