import { parentPort, workerData } from 'node:worker_threads';

import { FeedError } from '../feeds/feed-error';
import { takeSnapshot } from '../snapshot';
import { buildNetwork, type ImportJob } from './build-network';
import type { ImportMessage } from './import-aside';

function post(message: ImportMessage): void {
  parentPort?.postMessage(message);
}

try {
  post({ snapshot: takeSnapshot(await buildNetwork(workerData as ImportJob, (progress) => post({ progress }))) });
} catch (error) {
  if (!(error instanceof FeedError)) throw error;
  post({ fault: { file: error.file, line: error.line, cause: error.cause } });
}
