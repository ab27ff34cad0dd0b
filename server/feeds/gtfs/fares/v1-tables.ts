import { ANY_AREA, ANYWHERE, areaPair, type Product, type RiderPrices, type TimeLimit } from '../../../model/fares';
import { append } from '../../../model/groups';
import { useNamed } from '../../fares/names';
import { note, tally } from '../../import-report';
import type { FeedRoute, Reading } from '../feed';
import { MAX_FARE_RULES, NOT_IN_POUNDS, categoryNamed, penceOf } from './amounts';
import type { FeedFares } from './feed-fares';

/** Of `payment_method`. */
const [ON_BOARD, AHEAD] = ['0', '1'];

export interface Fare {
  /** Null for a fare that no traveller here can use. */
  prices: RiderPrices | null;
  sold: Product['sold'];
  agencyId: string;
  maxTransfers: number;
  limit: TimeLimit | null;
  /** By `areaPair`. Null stands for every route of the fare's agency. */
  routes: Map<number, (FeedRoute | null)[]>;
  through: Set<number>;
  hasRules: boolean;
  /** One of them names a route that the feed lacks. */
  losesRules: boolean;
  /** All but its price, its rules and where it is sold: fares with the same terms are the steps of one fare table. */
  terms: string;
  pence: number | null;
}

export async function readAttributes({ archive, report }: Reading, { feed }: FeedFares): Promise<Map<string, Fare>> {
  const file = archive.nameOf('fare_attributes.txt');
  const fares = new Map<string, Fare>();
  await archive.read('fare_attributes.txt', (table) => {
    const idColumn = table.column('fare_id');
    const price = table.column('price');
    const currency = table.column('currency_type');
    const transfers = table.column('transfers');
    const duration = table.optionalColumn('transfer_duration');
    const payment = table.optionalColumn('payment_method');
    const agency = table.optionalColumn('agency_id');
    return () => {
      const id = idColumn.newId(fares);
      const pence = penceOf(price, currency);
      const rider = categoryNamed(id) ?? 'adult';
      const agencyId = feed.agencies.has('') ? '' : agency.text();
      let prices: RiderPrices | null = null;
      if (pence === null) note(report.skipped, file, NOT_IN_POUNDS, id);
      else if (rider === 'other') note(report.skipped, file, 'fares for other kinds of rider', id);
      else if (agencyId !== '' && !feed.agencies.has(agencyId))
        note(report.skipped, file, 'fares of unknown agencies', id);
      else prices = { name: null, pence: { [rider]: pence } };

      const maxTransfers = transfers.isBlank() ? Infinity : transfers.integer();
      const isTimed = maxTransfers > 0 && !duration.isBlank();
      const limit = isTimed ? ({ seconds: duration.integer(), from: 'departAt', to: 'departAt' } as const) : null;
      const use = useNamed(id);
      fares.set(id, {
        prices,
        sold: payment.text() === ON_BOARD ? 'on_board' : payment.text() === AHEAD ? 'ahead' : null,
        agencyId,
        maxTransfers,
        limit,
        routes: new Map(),
        through: new Set(),
        hasRules: false,
        losesRules: false,
        terms: [agencyId, rider, maxTransfers, limit?.seconds, use === 'single' ? null : use].join(),
        pence,
      });
    };
  });
  tally(report.read, file, 'fares', fares.size);
  return fares;
}

export async function readRules(
  { archive, report }: Reading,
  feedFares: FeedFares,
  fares: ReadonlyMap<string, Fare>,
): Promise<void> {
  const file = archive.nameOf('fare_rules.txt');
  const { feed } = feedFares;
  const named = new Set<string>();
  const zoneNamed = (id: string): number => {
    named.add(id);
    return id === '' ? ANY_AREA : feedFares.area('zone', id);
  };
  await archive.read('fare_rules.txt', (table) => {
    const fareId = table.column('fare_id');
    const routeId = table.optionalColumn('route_id');
    const origin = table.optionalColumn('origin_id');
    const destination = table.optionalColumn('destination_id');
    const contains = table.optionalColumn('contains_id');
    return () => {
      if (table.line > MAX_FARE_RULES) throw table.error(`there are more than ${MAX_FARE_RULES} fare rules`);
      const fare = fares.get(fareId.required());
      if (!fare) return note(report.skipped, file, 'rules for fares that the feed lacks', fareId.text());
      fare.hasRules = true;
      const route = routeId.isBlank() ? null : feed.routes.get(routeId.text());
      if (route === undefined) {
        fare.losesRules = true;
        return note(report.skipped, file, 'rules for routes that the feed lacks', routeId.text());
      }
      const pair = areaPair(zoneNamed(origin.text()), zoneNamed(destination.text()));
      if (!contains.isBlank()) fare.through.add(zoneNamed(contains.text()));
      // A row with only a zone to pass through narrows the fare's other rows, and does not widen them.
      if (contains.isBlank() || route !== null || pair !== ANYWHERE) append(fare.routes, pair, route);
    };
  });
  for (const { hasRules, losesRules, routes } of fares.values()) {
    if (hasRules && !losesRules && routes.size === 0) routes.set(ANYWHERE, [null]);
  }
  named.delete('');
  if (named.size === 0) return;
  for (const { id, zoneId } of feed.stops) {
    if (zoneId !== '') feedFares.putInArea(id, feedFares.area('zone', zoneId));
    named.delete(zoneId);
  }
  for (const id of named) note(report.skipped, file, 'zones that no stop is in', id);
}
