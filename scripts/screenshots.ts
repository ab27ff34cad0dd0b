// Takes the README's pictures from the web build, on the sample network.
import { chromium, type Locator } from '@playwright/test';

import { button, field, fillSignIn, register } from '../e2e/booking-steps';
import { chooseEnd, search } from '../e2e/plan-steps';
import { startTestServer } from '../server/testing/test-server';
import { findBrowser } from './find-browser.mjs';

/** The map's canvas says nothing when it has finished drawing. */
const SETTLE_MS = 2500;

const server = await startTestServer({ webFolder: 'dist/web' });
const traveller = { displayName: 'Sample Traveller', email: 'traveller@example.com', password: 'the last bus home' };
await register(server, traveller);
const browser = await chromium.launch({ executablePath: findBrowser(), args: ['--enable-unsafe-swiftshader'] });
const page = await browser.newPage({
  viewport: { width: 390, height: 844 },
  geolocation: { latitude: 55.9533, longitude: -3.1935 },
  permissions: ['geolocation'],
});
const pictures: string[] = [];

async function capture(ready: Locator): Promise<void> {
  await ready.waitFor();
  await page.waitForTimeout(SETTLE_MS);
  pictures.push(`<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`);
}

await page.goto(server.url);
await chooseEnd(page, 'To', 'Melrose');
await capture(button(page, 'Search'));

await search(page);
await page.getByRole('radio', { name: 'Cheapest' }).click();
for (const name of [/^Compare Train \+ Bus/, /^Compare Bus X62 at/]) {
  await page.getByRole('checkbox', { name }).first().dispatchEvent('click');
}
await capture(button(page, 'Compare 2 options'));
await button(page, 'Compare 2 options').click();
await capture(page.getByRole('cell', { name: /^Last one back, A: \d/ }));

await page.goBack();
await page.getByRole('button', { name: /Train [^;]*then Taxi.*; leaves/ }).click();
await capture(button(page, 'Book'));
await button(page, 'Book').click();
await fillSignIn(page, traveller);
await field(page, 'Phone').fill('0131 496 0123');
await capture(button(page, /^Pay £/));

const sheet = await browser.newPage({ viewport: { width: 5 * 410 + 20, height: 884 } });
await sheet.setContent(`<style>body { margin: 20px; display: flex; gap: 20px; background: #d5d9dc }
  img { border-radius: 24px }</style>${pictures.join('')}`);
await sheet.screenshot({ path: 'docs/screens.png' });
await browser.close();
await server.close();
