import { createLog } from '../log';
import { buildNetwork, type NetworkData } from '../network/build-network';
import { Network } from '../network/network';
import { readNetworkFile, type NetworkFile } from '../network/network-file';
import { ownFiles } from '../network/sources';
import { startServer, type Server } from '../server';
import { readSettings } from '../settings';
import { takeSnapshot, type Snapshot } from '../snapshot';
import { Mailbox } from './mailbox';
import { SettableClock } from './settable-clock';
import { type TestDatabase, testStorage, type TestStorage } from './test-storage';

/** A Tuesday, at 09:00 in Scotland. */
export const TEST_START = '2027-06-01T08:00:00Z';

interface TestServerOptions {
  /** Environment variables, such as NETWORK. Rate limits and workers are off unless they are set here. */
  settings?: Record<string, string>;
  start?: string;
  webFolder?: string;
  /** SQL that the database starts from. */
  dump?: string;
  /** For one of several instances. It has no workers, so its jobs run only in `runDue`. */
  shared?: { database: TestDatabase; clock: SettableClock };
}

export interface TestServer extends Server {
  /** Stands still until it is moved. Then call `storage.jobs.runDue()`, which also brings retries forward. */
  clock: SettableClock;
  storage: TestStorage;
  /** Has the sample's controls: `sampleLive` (then `live.poll()`) and `sampleHire` (then `hire.refresh()`). */
  network: Network;
  mailbox: Mailbox;
  logLines: string[];
}

const imports = new Map<string | undefined, Promise<Snapshot<NetworkData>>>();

async function importHere(file: NetworkFile): Promise<Snapshot<NetworkData>> {
  const quiet = (): void => undefined;
  const files = ownFiles(file);
  return takeSnapshot(await buildNetwork({ file, files, stamp: '' }, quiet));
}

/** The real server on loopback, with fresh storage, a settable clock, and its mail and log kept for reading. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const settings = readSettings({ PORT: '0', RATE_LIMIT: 'off', SEARCH_WORKERS: '0', ...options.settings });
  const { shared } = options;
  const clock = shared?.clock ?? new SettableClock(options.start ?? TEST_START);
  const logLines: string[] = [];
  const log = createLog('debug', { write: (line) => logLines.push(line) });

  const file = await readNetworkFile(settings.NETWORK);
  const imported = imports.get(settings.NETWORK) ?? importHere(file);
  imports.set(settings.NETWORK, imported);
  const network = await Network.start(await imported, { file, clock, log, workers: settings.SEARCH_WORKERS });

  const storage = await (shared ? shared.database.open(clock, log) : testStorage(clock, log, options.dump));
  const mailbox = new Mailbox(() => storage.jobs.runDue());
  const { webFolder } = options;
  const { mailer } = mailbox;
  const server = await startServer({ settings, file, network: () => network, storage, clock, mailer, log, webFolder });
  if (!shared) await storage.jobs.start();

  const close = async (): Promise<void> => {
    const closing = server.close();
    server.api.server.closeAllConnections();
    await closing;
    await Promise.all([storage.close(), network.close()]);
  };
  return { ...server, clock, storage, network, mailbox, logLines, close };
}
