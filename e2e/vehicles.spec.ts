import { expect } from '@playwright/test';

import { bookElsewhere, button, passMinutes, register, shown, signIn } from './booking-steps';
import { expectAccessible, test } from './fixtures';

test('an open trip shows its train while it is on the way, with the age of its position', async ({ page, server }) => {
  const { id, journeySnapshot } = await bookElsewhere(server, await register(server), 'train');
  server.clock.advance(Date.parse(journeySnapshot.departAt) + 12 * 60_000 - server.clock.now().getTime());
  await server.network.live.poll();
  await signIn(page);
  await page.goto(`/booking/${id}`);
  await expect(shown(page, 'Train: sample position, from under a minute ago')).toBeVisible();
  await button(page, 'Show on map: Train').click();
  await expectAccessible(page);

  await page.route('**/vehicle?*', (route) => route.abort());
  await passMinutes(page, server, 3);
  await expect(shown(page, 'Train: sample position, from 3 min ago')).toBeVisible();
  await passMinutes(page, server, 3);
  await expect(shown(page, 'Where it is')).toHaveCount(0);
});
