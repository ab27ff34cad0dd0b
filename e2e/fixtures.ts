import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { test as base, expect, type Page } from '@playwright/test';
import type * as Axe from 'axe-core';

import type { TestServer } from '../server/testing/test-server';

/** Without a GPU, the map costs more than the rest of a test. It loads only in a test with this tag. */
export const WITH_MAP = { tag: '@map' };

/** No test reads the map's pixels, so where nobody will look at them the map does everything but paint. */
const SKIP_PAINTING = `for (const name of ['clear', 'drawArrays', 'drawElements'])
  WebGL2RenderingContext.prototype[name] = () => {}`;

const AXE_SOURCE = readFileSync(fileURLToPath(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
declare const axe: typeof Axe;

async function blockMap(page: Page): Promise<void> {
  // Not `page.route`, which turns off the browser's cache.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.setBlockedURLs', { urls: ['*/maplibre/*'] });
}

/** Each test has a server of its own, so it may move the clock or break an operator. */
export const test = base.extend<{ server: TestServer }>({
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, use) => {
    // Imported here, so that the process which only lists the tests is spared it.
    const { startTestServer } = await import('../server/testing/test-server');
    const server = await startTestServer({ webFolder: process.env.WEB_DIR ?? 'dist/web' });
    await use(server);
    await server.close();
  },
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use, { tags }) => {
    if (!tags.includes(WITH_MAP.tag)) await blockMap(page);
    else if (process.env.CI) await page.addInitScript(SKIP_PAINTING);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await use(page);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
});

/** By all of axe's rules, or by the ones that are named. */
export async function expectAccessible(page: Page, rules?: string[]): Promise<void> {
  // A sheet has its role, and its full contrast, only once it has faded in.
  await expect(page.locator('[aria-modal]:not([role=dialog])')).toHaveCount(0);
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(AXE_SOURCE);
  const faults = await page.evaluate(async (runOnly) => {
    const { violations } = await axe.run({ resultTypes: ['violations'], runOnly });
    return violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join(' ')}`);
  }, rules);
  expect(faults).toEqual([]);
}
