import { ticketChoicesSchema } from '@/lib/domain/journey/travellers';
import { REGION_CREDITS } from '@/lib/domain/region/credits';
import { serviceInfoSchema, type SupportContact } from '@/lib/domain/service-info';

import type { Clock } from '../clock';
import { ticketChoices } from '../fares/rides/held-tickets';
import type { Api } from '../http/api';
import { SAMPLE_CREDITS } from '../sample/credits';
import type { Network } from './network';
import type { NetworkFile } from './network-file';
import { ownFeeds, timetablesOf } from './timetable-dates';

const STREETS_CREDIT = 'Streets © OpenStreetMap contributors, ODbL';

export function registerInfoRoute(
  api: Api,
  deps: { file: NetworkFile; network(): Network; clock: Clock; support: SupportContact },
): void {
  const { file } = deps;
  api.get('/fares/ticket-choices', { schema: { response: { 200: ticketChoicesSchema } } }, () =>
    ticketChoices(deps.network().schedule),
  );
  api.get('/info', { schema: { response: { 200: serviceInfoSchema } } }, (_, reply) => {
    reply.header('cache-control', 'no-store');
    const { schedule, version } = deps.network();
    return {
      now: deps.clock.now().toISOString(),
      timeZone: schedule.timeZone,
      timetables: timetablesOf(schedule, file),
      sampleTimetables: file.sample,
      standIns: file.standIns,
      support: deps.support,
      mapStyleUrl: file.mapStyle ?? null,
      tiles: { path: `/tiles/{z}/{x}/{y}.pbf?v=${version}`, credit: file.streets ? '© OpenStreetMap' : null },
      credits: [
        ...REGION_CREDITS,
        ...new Set([...file.credits, ...ownFeeds(schedule, file).flatMap((feed) => feed.credits)]),
        ...(file.streets ? [STREETS_CREDIT] : []),
        ...(file.standIns ? SAMPLE_CREDITS : []),
      ],
    };
  });
}
