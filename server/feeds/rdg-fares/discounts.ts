import { type Age, type Railcard, RAILCARDS } from '@/lib/domain/journey/travellers';

import type { Discount } from '../../model/fares';
import { NONE } from '../../model/schedule';
import { CHILD_HALF_FARE, NO_DISCOUNT, publishedDiscounts } from '../fares/published-discounts';
import { EVERY_DAY, starting } from '../fares/times';
import { note } from '../import-report';
import type { Locations } from './locations';
import type { RailReading } from './railway';
import { InForce, readRecords } from './records';
import type { Restriction, Restrictions } from './restrictions';
import type { TicketType } from './ticket-types';

const CHILD_STATUS = '001';

/** The limits of one status, for standard class. Pairs are for a single and a return. */
interface Status {
  flatPence: [number, number];
  isGiven: [boolean, boolean];
  lowerMinPence: number;
  higherMinPence: number;
}

/** How the discounts of a fare are come by. */
export type Derivation = 'standard' | 'non_standard' | 'non_derivable';

/** Turns the railcards (RLC), their minimum fares (RCM) and the status discounts (DIS) into each ticket's discounts. */
export class Discounts {
  private readonly statusesOfCard: InForce<Record<Age, string>>;
  private readonly statuses: InForce<Status>;
  private readonly rates: InForce<{ indicator: string; perMille: number }>;
  private readonly minimumPence: InForce<number>;
  private readonly published: Record<Railcard, Discount[]>;
  private readonly alike = new Map<string, Discount[]>();

  private constructor(
    private readonly reading: RailReading,
    private readonly locations: Locations,
    private readonly restrictions: Restrictions,
  ) {
    this.statusesOfCard = new InForce(reading.firstDay);
    this.statuses = new InForce(reading.firstDay);
    this.rates = new InForce(reading.firstDay);
    this.minimumPence = new InForce(reading.firstDay);
    this.published = publishedDiscounts(reading.builder.addCondition);
  }

  static async read(reading: RailReading, locations: Locations, restrictions: Restrictions): Promise<Discounts> {
    const { files, report, label } = reading;
    const discounts = new Discounts(reading, locations, restrictions);
    await readRecords(files.get('RLC'), (record) => {
      const statuses = { adult: record.text(118, 3), child: record.text(121, 3) };
      discounts.statusesOfCard.add(record.text(0, 3), record.day(3, 'end date'), statuses);
    });
    await readRecords(files.get('RCM'), (record) => {
      discounts.minimumPence.add(record.text(0, 6), record.day(6, 'end date'), record.number(22, 8, 'minimum fare'));
    });
    await readRecords(files.get('DIS'), (record) => {
      const [status, lastDay] = [record.text(1, 3), record.day(4, 'end date')];
      const pence = (at: number): number => record.optionalNumber(at, 8, 'fare') ?? 0;
      if (record.choice(0, 'SD', 'record type') === 'D') {
        const rate = { indicator: record.letter(14), perMille: record.number(15, 3, 'discount') };
        return discounts.rates.add(`${status} ${record.number(12, 2, 'discount category')}`, lastDay, rate);
      }
      discounts.statuses.add(status, lastDay, {
        flatPence: [pence(47), pence(55)],
        isGiven: [record.letter(97) === 'Y', record.letter(98) === 'Y'],
        lowerMinPence: pence(79),
        higherMinPence: pence(87),
      });
    });
    for (const railcard of RAILCARDS.filter((card) => !discounts.hasRecords(card))) {
      note(report.mended, label, 'railcards with no records, by estimating from their published terms', railcard);
    }
    return discounts;
  }

  /** Equal lists are one object. */
  of(type: TicketType, routeCode: string, restriction: Restriction, derivation: Derivation): Discount[] {
    // A non-derivable fare states each railcard's price in a record of its own.
    const onCards = RAILCARDS.flatMap((railcard) => {
      if (!this.hasRecords(railcard)) return this.published[railcard];
      return derivation === 'non_derivable' ? [] : this.onCard(railcard, type, routeCode, restriction);
    });
    const child = this.statuses.get(CHILD_STATUS) ? this.ofStatus(CHILD_STATUS, 'child', type) : [CHILD_HALF_FARE];
    const all = [...child, ...onCards].map((each) =>
      derivation === 'standard' ? each : { ...each, isEstimate: true },
    );
    const key = JSON.stringify(all);
    if (!this.alike.has(key)) this.alike.set(key, all);
    return this.alike.get(key) ?? all;
  }

  private hasRecords(railcard: Railcard): boolean {
    return this.statuses.get(this.statusesOfCard.get(railcard)?.adult ?? '') !== undefined;
  }

  private ofStatus(code: string, age: Age, type: TicketType): Discount[] {
    const [status, rate] = [this.statuses.get(code), this.rates.get(`${code} ${type.discountCategory}`)];
    const way = type.back ? 1 : 0;
    if (!status?.isGiven[way] || !rate) return [];
    const limits: Partial<Record<string, Partial<Discount>>> = {
      0: {},
      F: { minPence: status.flatPence[way], maxPence: status.flatPence[way] },
      M: { maxPence: status.flatPence[way] },
      L: { minPence: status.lowerMinPence },
      H: { minPence: status.higherMinPence },
    };
    const limit = limits[rate.indicator];
    return limit ? [{ ...NO_DISCOUNT, age, perMille: rate.perMille, ...limit }] : [];
  }

  private onCard(railcard: Railcard, type: TicketType, routeCode: string, ofTicket: Restriction): Discount[] {
    const [bars, backBars] = [new Set<number>(), new Set<number>()];
    const [minimums, backMinimums] = [new Set(ofTicket.minimums), new Set(ofTicket.backMinimums)];
    for (const limit of this.restrictions.railcardLimits.get(railcard) ?? []) {
      if (!['', type.code].includes(limit.ticketCode) || !['', routeCode].includes(limit.routeCode)) continue;
      const own = limit.isBan ? null : this.restrictions.of(limit.restrictionCode);
      const area = this.locations.areaOfCrs(limit.originCrs);
      if (limit.originCrs === '' && !own) return [];
      if (limit.originCrs !== '' && area === NONE) continue;
      const from = (conditions: number[]): number[] =>
        area === NONE ? conditions : conditions.map((condition) => this.reading.builder.startingIn(condition, area));
      if (!own) bars.add(this.reading.builder.addCondition([starting([EVERY_DAY], { area })]));
      for (const condition of from(own?.bars ?? [])) bars.add(condition);
      for (const condition of from(own?.minimums ?? [])) minimums.add(condition);
      if (area !== NONE) continue;
      for (const condition of own?.backBars ?? []) backBars.add(condition);
      for (const condition of own?.backMinimums ?? []) backMinimums.add(condition);
    }

    const statuses = this.statusesOfCard.get(railcard) ?? { adult: '', child: '' };
    const ages = statuses.child === CHILD_STATUS ? (['adult'] as const) : (['adult', 'child'] as const);
    const minPence = this.minimumPence.get(railcard + type.code) ?? 0;
    return ages
      .flatMap((age) => this.ofStatus(statuses[age], age, type))
      .flatMap((ofStatus) => {
        const discount = { ...ofStatus, railcard, bars: [...bars], backBars: [...backBars] };
        if (discount.age === 'child' || minPence <= discount.minPence) return discount;
        const offPeak = { ...discount, bars: [...bars, ...minimums], backBars: [...backBars, ...backMinimums] };
        return [offPeak, { ...discount, minPence }];
      });
  }
}
