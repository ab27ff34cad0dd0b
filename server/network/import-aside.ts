import { Worker } from 'node:worker_threads';

import { FeedError } from '../feeds/feed-error';
import type { Snapshot } from '../snapshot';
import type { ImportJob, NetworkData } from './build-network';
import type { OnProgress, Progress } from './progress';

export type ImportMessage =
  { progress: Progress } | { snapshot: Snapshot<NetworkData> } | { fault: Pick<FeedError, 'file' | 'line' | 'cause'> };

/** Imports in a thread of its own, so that searches go on meanwhile, and the import's memory is freed whole. */
export function importAside(job: ImportJob, onProgress: OnProgress): Promise<Snapshot<NetworkData>> {
  return new Promise((resolve, reject) => {
    new Worker(new URL('./import-worker.mjs', import.meta.url), { workerData: job })
      .on('error', reject)
      .on('message', (message: ImportMessage) => {
        if ('progress' in message) onProgress(message.progress);
        else if ('snapshot' in message) resolve(message.snapshot);
        else reject(new FeedError(message.fault.file, message.fault.line, message.fault.cause));
      });
  });
}
