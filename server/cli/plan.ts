import { TZDate } from '@date-fns/tz';

import { latLonSchema } from '@/lib/domain/geo';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { journeyQuerySchema } from '@/lib/domain/journey/query';
import { checkQuery } from '@/lib/domain/journey/query-check';
import { MODES } from '@/lib/domain/mode';
import type { NamedPoint } from '@/lib/domain/places/place';
import type { RefusalBody } from '@/lib/domain/refusal';
import { type TimetableGap, timetableGaps } from '@/lib/domain/timetables';

import { runningClock } from '../clock';
import { printable } from '../feeds/feed-error';
import { ticketChoices } from '../fares/rides/held-tickets';
import { parseInput } from '../http/parse-input';
import { createLog } from '../log';
import { dateOfDay } from '../model/schedule';
import { Network } from '../network/network';
import { readNetworkFile } from '../network/network-file';
import { NetworkStore } from '../network/network-store';
import { dayAt, timetablesOf } from '../network/timetable-dates';
import { Refusal } from '../refusal';
import { newToken } from '../secrets';
import type { Settings } from '../settings';
import { SetupError } from '../setup-error';
import { optionsTable } from './options-table';
import { terminalProgress } from './terminal-progress';
import { readTraveller } from './travellers';

export interface PlanOptions {
  depart?: string;
  arrive?: string;
  modes?: string;
  adults?: string;
  children?: string;
  busPass?: string;
  traveller?: string[];
  json?: boolean;
}

function findPlace(text: string, network: Network): NamedPoint {
  const [, lat, lon] = /^\s*(-?[\d.]+)\s*,\s*(-?[\d.]+)\s*$/.exec(text) ?? [];
  if (lat) return { name: text, ...parseInput(latLonSchema, { lat: Number(lat), lon: Number(lon) }) };
  const [match] = network.gazetteer.search(text);
  if (!match) throw new SetupError(`No place matches “${text}”. Try a town, a station, or "lat,lon".`);
  return { ...match, name: match.area ? `${match.name} (${match.area.name})` : match.name };
}

/** A time with no date is the next one to come. */
export function readTime(text: string, now: Date, timeZone: string): Date {
  const [, day, hour, minute] = /^(?:(\d{4}-\d\d-\d\d)[ T])?([01]?\d|2[0-3]):([0-5]\d)$/.exec(text.trim()) ?? [];
  const time = new TZDate(now, timeZone);
  const [year, month, date] = day ? day.split('-').map(Number) : [];
  if (day) time.setFullYear(year, month - 1, date);
  if (!hour || (day && (time.getMonth() !== month - 1 || time.getDate() !== date))) {
    throw new SetupError(`“${text}” is not a time. Write it as 09:00, or as "2027-06-01 09:00".`);
  }
  time.setHours(Number(hour), Number(minute), 59, 999);
  if (!day && time < now) time.setDate(time.getDate() + 1);
  time.setSeconds(0, 0);
  return new Date(time.getTime());
}

function gapNotice({ timetable, reason, date }: TimetableGap): string {
  const { operators, operatorCount } = timetable;
  const others = operatorCount > operators.length ? [`${operatorCount - operators.length} more`] : [];
  const names = printable(new Intl.ListFormat('en-GB').format([...operators, ...others]));
  return `Services may be missing: our timetable for ${names} ${reason === 'ended' ? 'ends' : 'begins'} on ${date}.`;
}

export async function plan(settings: Settings, fromText: string, toText: string, options: PlanOptions): Promise<void> {
  if (options.depart && options.arrive) throw new SetupError('Give --depart or --arrive, not both.');
  if (options.traveller && (options.adults ?? options.children ?? options.busPass)) {
    throw new SetupError('Give --traveller once for each person, or give counts, not both.');
  }
  const clock = runningClock(settings.CLOCK_START);
  const file = await readNetworkFile(settings.NETWORK);
  const { onProgress, clear } = terminalProgress();
  const store = new NetworkStore(file, settings.DATA_DIR, file.sample ? () => undefined : onProgress);
  const log = createLog('warn', process.stderr);
  const loading = store.load(clock.now(), ({ message }) =>
    console.error(`The last good copy is in use, because ${message}`),
  );
  const network = await Network.start(await loading.finally(clear), { file, clock, log, workers: 0 });
  try {
    const [from, to] = [findPlace(fromText, network), findPlace(toText, network)];
    const when = options.depart ?? options.arrive;
    const { children = 0, busPass = 0, adults = children || busPass ? 0 : 1 } = options;
    const query = parseInput(journeyQuerySchema, {
      from,
      to,
      time: (when ? readTime(when, clock.now(), network.schedule.timeZone) : clock.now()).toISOString(),
      timeType: options.arrive ? 'arrive' : 'depart',
      modes: options.modes?.toLowerCase().match(/[^,\s]+/g) ?? MODES,
      party: { adults: Number(adults), children: Number(children), busPass: Number(busPass) },
      travellers: options.traveller?.map((text) => readTraveller(text, ticketChoices(network.schedule))),
    });
    const refusal = checkQuery(query, { region: network.region, now: clock.now() });
    if (refusal) throw new Refusal(422, refusal);

    const { schedule } = network;
    const date = dateOfDay(dayAt(schedule, new Date(query.time)));
    for (const gap of timetableGaps(timetablesOf(schedule, file), date, query.modes)) console.error(gapNotice(gap));

    // No server shares this key, so what is printed can be read but not booked.
    const { status, json } = await network.answer({ query, signingKey: newToken() });
    if (status !== 200) throw new Refusal(status, JSON.parse(json) as RefusalBody);
    const notice = file.sample ? 'Sample timetables: not for real travel' : 'Taxis, DRT and hire include samples';
    if (file.standIns) console.error(notice);
    if (options.json) return console.log(json);
    console.log(`${from.name} to ${to.name}\n`);
    console.log(optionsTable(JSON.parse(json) as JourneyOption[], query, network.schedule.timeZone));
  } finally {
    await network.close();
  }
}
