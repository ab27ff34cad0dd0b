import { RAILCARDS } from '@/lib/domain/journey/travellers';

import { NONE } from '../../model/schedule';
import { tally } from '../import-report';
import { type FlowEnd, type Locations, RANKS } from './locations';
import type { FlowTerms, RailProducts } from './products';
import type { RailReading } from './railway';
import { type FixedRecord, readRecords } from './records';
import type { TicketType, TicketTypes } from './ticket-types';

const FLOW_IDS = 10_000_000;
/** In `flowOfId`. */
const [UNSEEN, UNWANTED] = [0, -1];
/** From here up, the feed's prices stand for "not sold". */
const NOT_SOLD_PENCE = 99_900;
/** Added to a flow's rank, so that a non-derivable fare overrides any flow's, and an override overrides that. */
const RANK_OF_FILE = { NDF: 10, NFO: 20 };
const ADVANCE: TicketType = {
  code: '',
  number: NONE,
  name: null,
  isDayTicket: false,
  back: null,
  discountCategory: 0,
  lastDay: Infinity,
};

/** Terms that flows share, with their products by ticket type and restriction. */
interface SharedTerms {
  terms: FlowTerms;
  products: Map<number, number>;
}

/** A flow between two areas. One with a cluster whose members change is several. */
interface Flow {
  fromArea: number;
  toArea: number;
  isReversible: boolean;
  shared: SharedTerms;
  /** The price of its cheapest Advance. */
  advancePence: number;
  next: Flow | null;
}

/** Reads the fares themselves, and keeps those between stations of the timetable. */
export class FareReader {
  private readonly shared = new Map<string, SharedTerms>();

  constructor(
    private readonly reading: RailReading,
    private readonly tariff: number,
    private readonly locations: Locations,
    private readonly types: TicketTypes,
    private readonly products: RailProducts,
  ) {}

  /** The flow file (FFL) has its flows, and then their fares. */
  async readFlows(): Promise<void> {
    const file = this.reading.files.get('FFL');
    const flowOfId = new Int32Array(FLOW_IDS);
    const flows: Flow[] = [];
    let kept = 0;
    await readRecords(file, (record) => {
      record.checkIsRefresh();
      if (record.choice(1, 'TF', 'record type') === 'F') {
        const flow = this.flowOf(record);
        flowOfId[record.number(42, 7, 'flow id')] = flow ? flows.push(flow) : UNWANTED;
        return;
      }
      const number = flowOfId[record.number(2, 7, 'flow id')];
      const pence = record.number(12, 8, 'fare');
      if (number === UNSEEN) throw record.invalid(2, 7, 'flow id', 'that of any flow before it');
      const type = number === UNWANTED ? undefined : this.types.offered.get(record.code(9, 3));
      if (!type || pence === 0 || pence >= NOT_SOLD_PENCE) return;
      const flow = flows[number - 1];
      if (type.name === null) flow.advancePence = Math.min(flow.advancePence, pence);
      else if (this.add(flow, type, record, 20, pence, NONE)) kept++;
      // Where a feed leaves Advance fares out, they go with the long journeys, which have more than day tickets.
      if (!this.types.hasAdvance && !type.isDayTicket) flow.advancePence = 0;
    });
    for (const flow of flows)
      if (flow.advancePence < Infinity) this.add(flow, ADVANCE, null, 0, flow.advancePence, NONE);
    tally(this.reading.report.read, file?.name ?? '', 'walk-up fares among stations of the timetable', kept);
  }

  /** Fares that cannot be worked out from a flow (NDF), or that override or suppress those and the flows' (NFO). */
  async readNonDerivable(extension: keyof typeof RANK_OF_FILE): Promise<void> {
    const file = this.reading.files.get(extension);
    let kept = 0;
    await readRecords(file, (record) => {
      record.checkIsRefresh();
      const [lastDay, firstDay] = [record.day(21, 'end date'), record.day(29, 'start date')];
      const isSuppressed = record.letter(45) === 'Y';
      const [adultPence, childPence] = [46, 54].map((at) => {
        const pence = record.optionalNumber(at, 8, 'fare');
        return isSuppressed || !pence || pence >= NOT_SOLD_PENCE ? NONE : pence;
      });
      const type = this.types.offered.get(record.code(17, 3));
      const card = record.text(14, 3);
      const railcard = card === '' ? null : RAILCARDS.find((each) => each === card);
      // A composite marker of N says that the flow file has the same fare.
      if (!type?.name || railcard === undefined || (record.letter(64) === 'N' && !isSuppressed)) return;
      const flow = this.between(record.code(1, 4), record.code(5, 4), false, {
        routeCode: record.text(9, 5) || '00000',
        rank: RANK_OF_FILE[extension],
        ...{ firstDay, lastDay, railcard },
        derivation: 'non_derivable',
      });
      if (flow && this.add(flow, type, isSuppressed ? null : record, 62, adultPence, childPence)) kept++;
    });
    tally(this.reading.report.read, file?.name ?? '', 'non-derivable fares among stations of the timetable', kept);
  }

  private flowOf(record: FixedRecord): Flow | null {
    const [lastDay, firstDay] = [record.day(20, 'end date'), record.day(28, 'start date')];
    const isReversible = record.choice(19, 'SR', 'direction') === 'R';
    const [from, to] = [record.code(2, 4), record.code(6, 4)];
    const { ends } = this.locations;
    if (record.number(15, 3, 'status code') !== 0 || !ends.has(from) || !ends.has(to)) return null;
    const derivation = '13'.includes(record.letter(40)) ? 'non_standard' : 'standard';
    const routeCode = String(record.number(10, 5, 'route code')).padStart(5, '0');
    return this.between(from, to, isReversible, { routeCode, rank: 0, firstDay, lastDay, derivation, railcard: null });
  }

  private between(
    fromCode: number,
    toCode: number,
    isReversible: boolean,
    own: Omit<FlowTerms, 'clusters'>,
  ): Flow | null {
    const endsOf = (code: number): FlowEnd[] => this.locations.ends.get(code) ?? [];
    let flow: Flow | null = null;
    for (const from of endsOf(fromCode)) {
      for (const to of endsOf(toCode)) {
        const start = Math.max(own.firstDay, from.firstDay, to.firstDay);
        const lastDay = Math.min(own.lastDay, from.lastDay, to.lastDay);
        if (lastDay < Math.max(start, this.reading.firstDay)) continue;
        const firstDay = start > this.reading.firstDay ? start : -Infinity;
        const rank = own.rank + from.rank + to.rank;
        const clusters = Number(from.rank === RANKS.cluster) + Number(to.rank === RANKS.cluster);
        const key = `${own.routeCode} ${clusters} ${rank} ${firstDay} ${lastDay} ${own.derivation} ${own.railcard}`;
        let shared = this.shared.get(key);
        if (!shared)
          this.shared.set(
            key,
            (shared = { terms: { ...own, rank, clusters, firstDay, lastDay }, products: new Map() }),
          );
        flow = { fromArea: from.area, toArea: to.area, isReversible, shared, advancePence: Infinity, next: flow };
      }
    }
    return flow;
  }

  /** The restriction code is at `at` in the record, if there is one. Returns whether the fare was kept. */
  private add(
    first: Flow,
    type: TicketType,
    record: FixedRecord | null,
    at: number,
    adult: number,
    child: number,
  ): boolean {
    const { prices } = this.reading.builder;
    const key = type.number * 128 ** 2 + (record?.code(at, 2) ?? 0);
    for (let flow: Flow | null = first; flow; flow = flow.next) {
      const { terms, products } = flow.shared;
      let product = products.get(key);
      if (product === undefined)
        products.set(key, (product = this.products.add(type, record?.text(at, 2) ?? '', terms)));
      if (product === NONE) return false;
      prices.add(this.tariff, flow.fromArea, flow.toArea, product, adult, child);
      if (flow.isReversible) prices.add(this.tariff, flow.toArea, flow.fromArea, product, adult, child);
    }
    return true;
  }
}
