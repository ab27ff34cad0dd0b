import type { Railcard } from '@/lib/domain/journey/travellers';

import type { Product } from '../../model/fares';
import { NONE } from '../../model/schedule';
import { comingBack } from '../fares/terms';
import { note } from '../import-report';
import type { Derivation, Discounts } from './discounts';
import type { RailReading } from './railway';
import type { Restrictions } from './restrictions';
import type { RouteCodes } from './route-codes';
import type { TicketType } from './ticket-types';

/** What the fares of one flow have in common. */
export interface FlowTerms {
  routeCode: string;
  rank: number;
  /** How many of its two ends are. */
  clusters: number;
  firstDay: number;
  lastDay: number;
  derivation: Derivation;
  railcard: Railcard | null;
}

interface Rules {
  routes: RouteCodes;
  restrictions: Restrictions;
  discounts: Discounts;
}

/** Makes a product of each ticket type, route and restriction that is met, of which there are few beside the fares. */
export class RailProducts {
  private readonly shared = new Map<string, Partial<Product> | null>();
  private readonly lapses = new Map<string, number>();
  private readonly reported = new Set<string>();

  constructor(
    private readonly reading: RailReading,
    private readonly rules: Rules,
  ) {}

  /** `NONE` for a ticket whose validity cannot be judged. */
  add(type: TicketType, restrictionCode: string, terms: FlowTerms): number {
    const { builder } = this.reading;
    const { routeCode, derivation, rank, railcard, firstDay } = terms;
    const lastDay = Math.min(terms.lastDay, type.lastDay);
    const dates = `${firstDay} ${lastDay}`;
    const lapse = this.lapses.get(dates) ?? builder.lapseOutside(firstDay, lastDay);
    this.lapses.set(dates, lapse);
    if (type.name === null) return builder.addProduct({ sold: 'advance', lapse });

    const key = [type.code, routeCode, restrictionCode, derivation].join();
    if (!this.shared.has(key)) this.shared.set(key, this.productOf(type, routeCode, restrictionCode, derivation));
    const product = this.shared.get(key);
    if (!product) return NONE;
    const flow = derivation === 'non_derivable' ? null : { route: Number(routeCode), clusters: terms.clusters };
    return builder.addProduct({ ...product, rank, flow, lapse, ...(railcard && { card: railcard, discounts: [] }) });
  }

  private productOf(
    type: TicketType,
    routeCode: string,
    code: string,
    derivation: Derivation,
  ): Partial<Product> | null {
    const { routes, restrictions, discounts } = this.rules;
    const route = routes.ruleOf(routeCode);
    const restriction = restrictions.of(code);
    if (!route) return this.skip('routes that cannot be judged on this timetable', routes.describe(routeCode));
    if (!restriction) return this.skip('restrictions that the feed does not describe', code);

    const { allowsChanges, bars, backBars, words } = restriction;
    const { needs } = route;
    const terms = [
      ...(code === '' || (!allowsChanges && bars.length + backBars.length === 0)
        ? []
        : [`Not valid on some trains: ${words && `“${words}”, `}rail restriction ${code}.`]),
      ...route.terms,
      ...(allowsChanges ? [] : ['No change of trains.']),
      ...(type.back ? [comingBack(type.back.minDays, type.back.maxDays)] : []),
    ];
    const always = [...route.bars, ...restrictions.daysOff(type.code, routeCode)];
    return {
      name: type.name,
      terms,
      needs,
      bars: [...always, ...bars],
      back: type.back && { ...type.back, needs, bars: [...always, ...backBars] },
      allowsChanges,
      discounts: discounts.of(type, routeCode, restriction, derivation),
      kind: this.reading.builder.kind(this.reading.label, type.code, routeCode),
    };
  }

  private skip(what: string, example: string): null {
    const { report, label } = this.reading;
    if (!this.reported.has(what + example))
      note(report.skipped, label, `${what}, whose tickets are not offered`, example);
    this.reported.add(what + example);
    return null;
  }
}
