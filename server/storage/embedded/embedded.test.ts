import { lock } from 'proper-lockfile';
import { expect, it, onTestFinished } from 'vitest';

import { createLog } from '../../log';
import { scratchFolder } from '../../testing/scratch-folder';
import { connectToFolder } from './embedded';

it('refuses a folder that a live process has open', async () => {
  const folder = scratchFolder();
  const unlock = await lock(folder, { update: 1000 });
  onTestFinished(() => unlock());
  await expect(connectToFolder(folder, createLog('silent'))).rejects.toThrow(
    `Another Forthway is using the database in ${folder}`,
  );
});
