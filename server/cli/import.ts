import { describeReport } from '../feeds/import-report';
import { readNetworkFile } from '../network/network-file';
import { NetworkStore } from '../network/network-store';
import type { Settings } from '../settings';
import { openSnapshot } from '../snapshot';
import { terminalProgress } from './terminal-progress';

export async function importNetwork(settings: Settings): Promise<void> {
  const { onProgress, clear } = terminalProgress();
  const store = new NetworkStore(await readNetworkFile(settings.NETWORK), settings.DATA_DIR, onProgress);
  const snapshot = await store.import(await store.cached()).finally(clear);
  console.log(describeReport(openSnapshot(snapshot).report).join('\n'));
  console.log(`The network is ready in ${settings.DATA_DIR}, after ${process.uptime().toFixed(1)} s.`);
}
