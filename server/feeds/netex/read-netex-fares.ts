import { areasOfPair, type Product } from '../../model/fares';
import { append } from '../../model/groups';
import { NONE } from '../../model/schedule';
import type { TableFile } from '../csv/table-file';
import { type FaresReading, withFiles } from '../fares/source-files';
import { ALL_DAY, comingBack, FOR_A_DAY } from '../fares/terms';
import { FeedError } from '../feed-error';
import { note, tally } from '../import-report';
import type { ArchiveSource } from '../zip/archive';
import { BusNetwork, publisherOf } from './bus-network';
import { Document } from './document';
import { type PriceList, priceListsOf } from './fare-tables';
import { Unusable } from './terms';
import { type BusTicket, Incomplete, ticketsOf } from './tickets';

/** A national download always has a few bad files, but more than this share means that it is damaged itself. */
const MAX_DAMAGED_SHARE = 0.01;

/** Reads each file in turn, and holds only those that others refer to. */
async function readTickets(reading: FaresReading, files: readonly TableFile[]): Promise<BusTicket[]> {
  const { label, report } = reading;
  const network = new BusNetwork(reading);
  const tickets: BusTicket[] = [];
  const common = new Map<string, Document[]>();
  const waiting: TableFile[] = [];
  let damaged = 0;

  async function read(file: TableFile, isLastTry: boolean): Promise<void> {
    const document = await Document.read(file);
    const lists = priceListsOf(document);
    if (isLastTry) document.others = common.get(publisherOf(document)) ?? [];
    else if (lists.length === 0 || /common[^/]*$/i.test(file.name)) append(common, publisherOf(document), document);
    const fileName = file.name.slice(label.length + 1);
    if (lists.length === 0) note(report.read, label, 'files with no prices of their own', fileName);

    const outcomes = lists.map((list): [PriceList, BusTicket[] | Unusable] => {
      try {
        return [list, ticketsOf(reading, network, document, list)];
      } catch (error) {
        if (error instanceof Unusable) return [list, error];
        throw error;
      }
    });
    if (!isLastTry && outcomes.some(([, outcome]) => outcome instanceof Incomplete)) return void waiting.push(file);
    for (const [{ product, salesPackage }, outcome] of outcomes) {
      if (!(outcome instanceof Unusable)) tickets.push(...outcome);
      else
        note(report.skipped, label, outcome.message, `${fileName}: ${(product ?? salesPackage)?.key ?? 'no product'}`);
    }
  }

  for (const [some, isLastTry] of [[files, false] as const, [waiting, true] as const]) {
    for (const file of some) {
      await read(file, isLastTry).catch((error: unknown) => {
        if (!(error instanceof FeedError) || ++damaged > files.length * MAX_DAMAGED_SHARE) throw error;
        note(report.skipped, label, 'damaged files', error.message);
      });
    }
  }
  return tickets.filter(({ prices }) => prices.size > 0);
}

/** Operators leave their old tariffs published, so each one ends when the next for the same ticket begins. */
function withSuccessors(tickets: readonly BusTicket[]): [BusTicket, nextDay: number][] {
  const keyOf = ({ name, age, sold, lineKey, lineIds, stages, prices }: BusTicket): string =>
    JSON.stringify([name, age, sold, lineKey, lineIds, stages ? null : [...prices.keys()]]);
  const starts = new Map<string, number[]>();
  for (const ticket of tickets) append(starts, keyOf(ticket), ticket.firstDay);
  return tickets.map((ticket) => {
    const later = (starts.get(keyOf(ticket)) ?? []).filter((day) => day > ticket.firstDay);
    return [ticket, Math.min(...later)];
  });
}

function productOf({ builder, label }: FaresReading, ticket: BusTicket): Partial<Product> {
  const { name, age, use, sold, when, whenNot, stages, prices, isEstimate } = ticket;
  const needs = when ? [builder.addCondition(when)] : [];
  const bars = whenNot.length > 0 ? [builder.addCondition(whenNot)] : [];
  const isPass = use.kind === 'day' || use.kind === 'hours';
  return {
    ...{ name, needs, bars, sold, isEstimate },
    terms: [
      ...(use.kind === 'return' ? [comingBack(0, use.maxDays)] : []),
      ...(use.kind === 'day' ? [ALL_DAY] : []),
      ...(use.kind === 'hours' ? [`Any number of rides for ${use.seconds / 60} minutes, where it is accepted.`] : []),
      ...(needs.length + bars.length > 0 ? ['Not valid at some times.'] : []),
      ...(sold === 'ahead' ? ['Buy it before you board.'] : []),
    ],
    back: use.kind === 'return' ? { needs, bars, minDays: 0, maxDays: use.maxDays } : null,
    kind: builder.kind(label, age, use, needs, bars, stages ? null : [...prices.keys()], isPass && name),
  };
}

function addTariff(reading: FaresReading, ticket: BusTicket, nextDay: number, groups: Map<number, number>): number {
  const { builder, schedule, feed, report, label } = reading;
  const { use, age, name } = ticket;
  const product = productOf(reading, ticket);
  // Passes that are good on the same rides are one group, whoever they are for and whatever they cost.
  const passKey = builder.kind(
    use,
    product.needs,
    product.bars,
    ticket.lineKey,
    ticket.stages ? null : [...ticket.prices.keys()],
  );
  if (use.kind === 'day' && !groups.has(passKey)) groups.set(passKey, builder.addPassGroup(FOR_A_DAY));
  if (use.kind === 'hours' && !groups.has(passKey)) {
    const limit = { seconds: use.seconds, from: 'departAt', to: 'departAt' } as const;
    groups.set(passKey, builder.addPassGroup({ maxTransfers: Infinity, limit, sameDay: false }));
  }
  const tariff = builder.addTariff({
    group: groups.get(passKey) ?? NONE,
    stages: use.kind === 'return' ? ticket.stages : null,
  });

  const timetable = schedule.feeds[feed];
  const addPrices = (firstDay: number, lastDay: number, more: Partial<Product> = {}): void => {
    if (lastDay < Math.max(firstDay, timetable.firstDay)) return;
    const lapse = builder.lapseOutside(
      firstDay > timetable.firstDay ? firstDay : -Infinity,
      lastDay < timetable.lastDay ? lastDay : Infinity,
    );
    const index = builder.addProduct({ ...product, lapse, ...more });
    for (const [pair, pence] of ticket.prices) {
      builder.prices.add(
        tariff,
        ...areasOfPair(pair),
        index,
        age === 'adult' ? pence : NONE,
        age === 'child' ? pence : NONE,
      );
    }
  };
  const isBackwards = ticket.lastDay < ticket.firstDay;
  if (isBackwards) note(report.mended, label, 'tariffs that end before they begin, by leaving the end open', name);
  const lastDay = Math.min(isBackwards ? Infinity : ticket.lastDay, nextDay - 1);
  addPrices(ticket.firstDay, lastDay);
  if (nextDay === Infinity && lastDay < timetable.lastDay) {
    note(
      report.mended,
      label,
      'tariffs that end with none to follow, by calling their prices estimates from then',
      name,
    );
    addPrices(lastDay + 1, Infinity, { isEstimate: true, rank: -1 });
  }
  return tariff;
}

/** Prices one timetable's buses from UK NeTEx. A route keeps the timetable's own fares until NeTEx has a single for it. */
export function readNetexFares(source: ArchiveSource, reading: FaresReading): Promise<void> {
  const { label, builder, report } = reading;
  return withFiles(source, label, async (listed) => {
    const files = listed.length === 1 ? listed : listed.filter(({ name }) => /\.xml$/i.test(name));
    if (files.length === 0) throw new FeedError(label, null, 'it holds no NeTEx (.xml) file');
    const tickets = await readTickets(reading, files);
    tally(report.read, label, 'NeTEx files', files.length);
    tally(report.read, label, 'tickets on routes of the timetable', tickets.length);

    const groups = new Map<number, number>();
    const tariffsOfRoute = new Map<number, number[]>();
    const withSingles = new Set<number>();
    for (const [ticket, nextDay] of withSuccessors(tickets)) {
      if (nextDay <= reading.schedule.feeds[reading.feed].firstDay) continue;
      const tariff = addTariff(reading, ticket, nextDay, groups);
      for (const route of ticket.routes) {
        append(tariffsOfRoute, route, tariff);
        if (ticket.use.kind === 'single' && ticket.age === 'adult') withSingles.add(route);
      }
    }
    for (const [route, tariffs] of tariffsOfRoute) {
      const own = withSingles.has(route) ? [] : (builder.tariffsOfRoute.get(route) ?? []);
      if (!builder.settledRoutes.has(route)) builder.tariffsOfRoute.set(route, [...own, ...tariffs]);
    }
  });
}
