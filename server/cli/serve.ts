import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { runningClock } from '../clock';
import { createLog } from '../log';
import { consoleMailer, smtpMailer } from '../mail/mailer';
import { readNetworkFile } from '../network/network-file';
import { NetworkStore } from '../network/network-store';
import { RefreshingNetwork } from '../network/refreshing-network';
import { startServer } from '../server';
import { checkFitForRealOperators, checkMail, type Settings } from '../settings';
import { SetupError } from '../setup-error';
import { openStorage } from '../storage/storage';
import { Desk } from '../support/desk';
import { openStaffLine } from './staff-line';
import { terminalProgress } from './terminal-progress';

/** The build puts it beside the server's own folder. */
const WEB_FOLDER = join(import.meta.dirname, '../web');
const SHUTDOWN_MS = 25_000;

export async function serve(settings: Settings): Promise<void> {
  const { DATABASE_URL, DATA_DIR, SMTP_URL, MAIL_FROM } = settings;
  const file = await readNetworkFile(settings.NETWORK);
  checkFitForRealOperators(settings, file);
  checkMail(settings);
  const clock = runningClock(settings.CLOCK_START);
  const log = createLog(settings.LOG_LEVEL);

  const { onProgress, clear } = terminalProgress();
  let starting = true;
  const store = new NetworkStore(file, DATA_DIR, (progress) => starting && !file.sample && onProgress(progress));
  const location = DATABASE_URL ? { url: DATABASE_URL } : { folder: join(DATA_DIR, 'database') };
  const opening = openStorage(location, { clock, log }).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`The database could not be opened: ${error.message || error.code}`);
  });
  const loading = RefreshingNetwork.start(store, { file, clock, log, workers: settings.SEARCH_WORKERS }).finally(clear);
  // A broken feed waits for the database, so that the exit never leaves a new one half made.
  const [storage, network] = await Promise.all([opening, loading]).finally(() => opening);
  starting = false;

  const server = await startServer({
    settings,
    file,
    clock,
    log,
    storage,
    network: () => network.current,
    mailer: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : consoleMailer,
    webFolder: existsSync(WEB_FOLDER) ? WEB_FOLDER : undefined,
  });
  await storage.jobs.start();
  if (!DATABASE_URL) await openStaffLine(DATA_DIR, (request) => new Desk(storage, clock).answer(request));
  console.log(`Forthway is at ${server.url}${file.sample ? ' (sample timetables: not for real travel)' : ''}`);

  // The cache may be older than the last refresh would have left it.
  void network.refresh({ isStart: true });
  process.on('SIGHUP', () => void network.refresh());

  await new Promise((stop) => ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, stop)));
  log.info('stopping');
  setTimeout(() => process.exit(1), SHUTDOWN_MS).unref();
  await server.close();
  await Promise.all([storage.close(), network.close()]);
  process.exit(0);
}
