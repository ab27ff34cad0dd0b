import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { runningClock } from '../clock';
import { createLog } from '../log';
import type { Settings } from '../settings';
import { SetupError } from '../setup-error';
import type { StaffRequest } from '../support/requests';
import { askOverStaffLine } from './staff-line';

async function askDatabase(
  { DATABASE_URL: url, DATA_DIR, CLOCK_START }: Settings,
  request: StaffRequest,
): Promise<string> {
  const folder = join(DATA_DIR, 'database');
  if (!url && !existsSync(folder))
    throw new SetupError(`There is no database in ${DATA_DIR}. Set DATA_DIR or DATABASE_URL.`);
  const [{ openStorage }, { Desk }] = await Promise.all([import('../storage/storage'), import('../support/desk')]);
  const clock = runningClock(CLOCK_START);
  const storage = await openStorage(url ? { url } : { folder }, { clock, log: createLog('silent') }).catch(
    (error: NodeJS.ErrnoException) => {
      throw new SetupError(`The database could not be opened: ${error.message || error.code}`);
    },
  );
  return new Desk(storage, clock).answer(request).finally(storage.close);
}

export async function staff(settings: Settings, request: StaffRequest): Promise<void> {
  const relayed = settings.DATABASE_URL ? undefined : await askOverStaffLine(settings.DATA_DIR, request);
  const text = relayed ?? (await askDatabase(settings, request));
  // An operator's words must not be able to drive the terminal.
  console.log(text.replace(/(?!\r?\n)\p{Cc}/gu, ' '));
}
