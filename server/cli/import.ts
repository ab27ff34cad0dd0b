import { runningClock } from '../clock';
import { pricedShare } from '../fares/priced-share';
import { describeReport } from '../feeds/import-report';
import { serviceDayAt } from '../model/service-day';
import { readNetworkFile } from '../network/network-file';
import { NetworkStore } from '../network/network-store';
import { timetablesOf, timetableWarnings } from '../network/timetable-dates';
import type { Settings } from '../settings';
import { openSnapshot } from '../snapshot';
import { terminalProgress } from './terminal-progress';

export async function importNetwork(settings: Settings, { force = false }: { force?: boolean }): Promise<void> {
  const { onProgress, clear } = terminalProgress();
  const now = runningClock(settings.CLOCK_START).now();
  const file = await readNetworkFile(settings.NETWORK);
  const store = new NetworkStore(file, settings.DATA_DIR, onProgress);
  const lastGood = force ? null : await store.lastGood().finally(clear);
  const { snapshot, unfetched, refused } = await store.import(lastGood && { snapshot: lastGood, now }).finally(clear);

  const { report, planning } = openSnapshot(snapshot);
  const { schedule } = planning.timetable;
  const spans = timetablesOf(schedule, file).map(
    ({ id, firstDay, lastDay }) => `The timetable "${id}" runs from ${firstDay} to ${lastDay}.`,
  );
  const shares = schedule.feedIds.flatMap((id, feed) => {
    const share = pricedShare(
      { schedule, fares: planning.fares },
      feed,
      serviceDayAt(schedule.timeZone, now.getTime() / 1000),
    );
    return share === null ? [] : `In the timetable "${id}", ${Math.floor(share * 100)}% of rides have a price.`;
  });
  const warnings = [
    ...[...unfetched, ...refused].map(({ message }) => `The last good copy is in use, because ${message}`),
    ...timetableWarnings(schedule, file, now).map(({ warning }) => warning),
  ];
  console.log(
    [...describeReport(report), ...spans, ...shares, ...warnings.map((warning) => `Warning: ${warning}`)].join('\n'),
  );
  const state = warnings.length > 0 ? 'imported, with the warnings above,' : 'ready';
  console.log(`The network is ${state} in ${settings.DATA_DIR}, after ${process.uptime().toFixed(1)} s.`);
  if (refused.length > 0) process.exitCode = 1;
}
