import { EMPTY_BASKET, type Pricing } from '../pricing';
import { LEVELS } from './lower-bounds';
import type { End } from './problem';

/** Those who set out by links with the same needs and price. */
interface Family {
  needs: number;
  linkPence: number;
  standings: Map<number, Standing>;
}

/** All that a part-made journey is judged on, apart from where and when it is. There is one object for each. */
export class Standing {
  readonly needs: number;
  /** The price if the rides ended here. */
  readonly pence: number;
  /** By level: the least that it can come to. */
  readonly floorPence: number[] = [];
  /** On boarding, by route. */
  readonly aboard: (Standing | undefined)[] = [];
  /** Kept by `Front`. */
  readonly deadlines: number[] = [];
  ridesLeft = 0;
  deadlinesVersion = -1;

  constructor(
    readonly id: number,
    readonly family: Family,
    readonly vehicles: number,
    readonly basket: number,
    /** Its last ride was priced by distance or time, so it may hold a ticket that goes further. */
    readonly isOpen: boolean,
    pricing: Pricing,
  ) {
    this.needs = family.needs;
    this.pence = family.linkPence + pricing.pence(basket);
  }
}

const MAX_VEHICLES = 64;
const MAX_BASKETS = 2 ** 15;

export class Standings {
  readonly all: Standing[] = [];
  /** Once false, two journeys with open tickets are compared by their price so far, and not by all that they might save. */
  weighsOpenTickets = true;
  private readonly families = new Map<string, Family>();
  private readonly gaps = new Map<number, number>();

  constructor(
    readonly pricing: Pricing,
    private readonly keepBeside: number,
    private readonly levelsAreFlatRides: boolean,
  ) {}

  atEntry({ needs, pence, vehicles }: End): Standing {
    const key = `${needs} ${pence}`;
    const family = this.families.get(key) ?? { needs, linkPence: pence, standings: new Map<number, Standing>() };
    this.families.set(key, family);
    return this.of(family, vehicles, EMPTY_BASKET, false);
  }

  of(family: Family, vehicles: number, basket: number, isOpen: boolean): Standing {
    const key = (basket * MAX_VEHICLES + vehicles) * 2 + Number(isOpen);
    let standing = family.standings.get(key);
    if (!standing) {
      standing = new Standing(this.all.length, family, vehicles, basket, isOpen, this.pricing);
      for (let level = 0; level < LEVELS; level++) {
        standing.floorPence.push(family.linkPence + this.pricing.floor(basket, this.levelsAreFlatRides ? level : 0));
      }
      family.standings.set(key, standing);
      this.all.push(standing);
    }
    return standing;
  }

  /** Whether a journey with needs `a` may displace one with needs `b`. */
  mayDisplace(a: number, b: number): boolean {
    return ((a & ~b) | ((a ^ b) & this.keepBeside)) === 0;
  }

  /** True if, however the journey goes on, `a` ends no worse than `b`. */
  covers(a: Standing, b: Standing): boolean {
    if (a === b) return true;
    if (a.vehicles > b.vehicles || a.pence > b.pence || !this.mayDisplace(a.needs, b.needs)) return false;
    if (a.basket === b.basket || (a.isOpen && b.isOpen && !this.weighsOpenTickets)) return true;
    return this.worstGap(a.basket, b.basket) <= b.family.linkPence - a.family.linkPence;
  }

  private worstGap(a: number, b: number): number {
    if (b >= MAX_BASKETS) return this.pricing.worstGap(a, b);
    let gap = this.gaps.get(a * MAX_BASKETS + b);
    if (gap === undefined) this.gaps.set(a * MAX_BASKETS + b, (gap = this.pricing.worstGap(a, b)));
    return gap;
  }
}
