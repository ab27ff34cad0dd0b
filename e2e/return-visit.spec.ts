import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import type { TestServer } from '../server/testing/test-server';
import { test as withBuild } from './fixtures';
import { endField } from './plan-steps';

const test = withBuild.extend<{ webFolder: string; server: TestServer }>({
  // eslint-disable-next-line no-empty-pattern
  webFolder: async ({}, use, { outputDir }) => {
    cpSync(process.env.WEB_DIR ?? 'dist/web', outputDir, {
      recursive: true,
      filter: (path) => !/\.(br|gz)$/.test(path),
    });
    await use(outputDir);
  },
  server: async ({ webFolder }, use) => {
    const { startTestServer } = await import('../server/testing/test-server');
    const server = await startTestServer({ webFolder });
    await use(server);
    await server.close();
  },
});
test.use({ serviceWorkers: 'allow' });

test('a return visit opens from the device, and the one after a release has the release', async ({
  page,
  webFolder,
}) => {
  await page.goto('/');
  await expect.poll(() => page.evaluate('!!navigator.serviceWorker.controller')).toBe(true);

  appendFileSync(join(webFolder, 'index.html'), '<i id="new-release"></i>');
  appendFileSync(join(webFolder, 'offline-files.js'), 'OFFLINE.version = "new";');
  await page.goto('/');
  await expect(endField(page, 'To')).toBeVisible();
  await expect(page.locator('#new-release')).toHaveCount(0);

  const isFound = 'navigator.serviceWorker.ready.then(({ waiting }) => !!waiting)';
  await expect.poll(() => page.evaluate(isFound)).toBe(true);
  await page.goto('/');
  await expect(page.locator('#new-release')).toHaveCount(1);
});
