import { LEVELS } from './lower-bounds';
import { EMPTY_BASKET, type Pricing } from './pricing';
import type { End } from './problem';

/** All that a part-made journey is judged on, apart from where and when it is. There is one object for each. */
export class Standing {
  /** By route, where its fare is flat. */
  readonly afterRoute: (Standing | undefined)[] = [];
  /** By further rides: the least that the journey so far and those rides can cost. */
  readonly floorPence: number[] = [];
  /** Kept by `Front`. */
  readonly deadlines: number[] = [];
  deadlinesVersion = -1;

  constructor(
    readonly id: number,
    readonly needs: number,
    readonly vehicles: number,
    readonly linkPence: number,
    readonly basket: number,
    /** The price if the rides ended here. */
    readonly pence: number,
    /** Shared by those that differ only in `vehicles` and `basket`. */
    readonly family: Map<number, Standing>,
  ) {}
}

const MAX_VEHICLES = 64;
const FEW_BASKETS = 256;

export class Standings {
  readonly all: Standing[] = [];
  /**
   * A label that is behind on every count may still win later, with a through ticket or a transfer that has time left.
   * Such hopes multiply with every change. So once a search has met many baskets, it gives a label up when this many
   * others are ahead of it in one place.
   */
  crowd = Infinity;
  private readonly families = new Map<string, Map<number, Standing>>();
  private readonly gaps: number[][] = [];

  constructor(
    readonly pricing: Pricing,
    private readonly keepBeside: number,
  ) {}

  atEntry({ needs, pence, vehicles }: End): Standing {
    const key = `${needs} ${pence}`;
    const family = this.families.get(key) ?? new Map<number, Standing>();
    this.families.set(key, family);
    return this.inFamily(family, needs, pence, vehicles, EMPTY_BASKET);
  }

  /** After one more vehicle, which leaves the fares at `basket`. */
  after({ family, needs, linkPence, vehicles }: Standing, basket: number): Standing {
    return this.inFamily(family, needs, linkPence, vehicles + 1, basket);
  }

  private inFamily(
    family: Map<number, Standing>,
    needs: number,
    linkPence: number,
    vehicles: number,
    basket: number,
  ): Standing {
    const key = basket * MAX_VEHICLES + vehicles;
    let standing = family.get(key);
    if (!standing) {
      standing = new Standing(
        this.all.length,
        needs,
        vehicles,
        linkPence,
        basket,
        linkPence + this.pricing.pence(basket),
        family,
      );
      standing.floorPence.push(standing.pence);
      for (let rides = 1; rides <= LEVELS; rides++)
        standing.floorPence.push(linkPence + this.pricing.floor(basket, rides));
      family.set(key, standing);
      if (basket >= FEW_BASKETS) this.crowd = 1;
      this.all.push(standing);
    }
    return standing;
  }

  /** Whether a journey with needs `a` may displace one with needs `b`. */
  mayDisplace(a: number, b: number): boolean {
    return ((a & ~b) | ((a ^ b) & this.keepBeside)) === 0;
  }

  /** True if `a` is no worse than `b` as things stand, though a ticket that `b` holds may yet turn that round. */
  leads(a: Standing, b: Standing): boolean {
    return a.vehicles <= b.vehicles && a.pence <= b.pence && this.mayDisplace(a.needs, b.needs);
  }

  /** Where `a` leads `b`: true if it stays ahead however the journey goes on. */
  keepsLead(a: Standing, b: Standing): boolean {
    if (a.basket === b.basket) return true;
    if (this.crowd === 1) return true;
    const row = (this.gaps[a.basket] ??= []);
    return (row[b.basket] ??= this.pricing.worstGap(a.basket, b.basket)) <= b.linkPence - a.linkPence;
  }

  covers(a: Standing, b: Standing): boolean {
    return a === b || (this.leads(a, b) && this.keepsLead(a, b));
  }
}
