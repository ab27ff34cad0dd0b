import { Gauge, type Registry } from 'prom-client';

import type { Clock } from '../clock';
import type { Network } from './network';
import type { NetworkFile } from './network-file';
import { ownFeeds, dayAt } from './timetable-dates';

export function registerNetworkMetrics(
  registry: Registry,
  { file, network, clock }: { file: NetworkFile; network(): Network; clock: Clock },
): void {
  new Gauge({
    name: 'forthway_timetable_days_left',
    help: "Days from today to a timetable's last. Below 0, its services are missing",
    labelNames: ['timetable'],
    registers: [registry],
    collect() {
      const { schedule } = network();
      const today = dayAt(schedule, clock.now());
      for (const { id, lastDay } of ownFeeds(schedule, file)) this.set({ timetable: id }, lastDay - today);
    },
  });
  new Gauge({
    name: 'forthway_network_refresh_faults',
    help: 'Sources that the last refresh could not fetch or use',
    registers: [registry],
    collect() {
      this.set(network().refreshFaultCount);
    },
  });
}
