import { NONE } from '../../model/schedule';
import { RoundedTravel } from './street-route';

const FEW_TRIPS = 64;

export class SiteTrip extends RoundedTravel {
  /** Its index in the points that were linked. */
  readonly site: number = 0;

  constructor(site: number, seconds: number, distanceM: number) {
    super(seconds, distanceM);
    this.site = site;
  }
}

/** The trips between a point and some sites, in no order. They are in columns, as a search reads thousands in a row. */
export class SiteTrips {
  /** By site, one more than its trip's row. */
  private rows: Int32Array | undefined = undefined;

  constructor(
    readonly site: Int32Array,
    readonly seconds: Int32Array,
    readonly distanceM: Int32Array,
  ) {}

  static of(trips: readonly SiteTrip[]): SiteTrips {
    const column = (name: keyof SiteTrip): Int32Array => new Int32Array(trips.map((trip) => trip[name]));
    return new SiteTrips(column('site'), column('seconds'), column('distanceM'));
  }

  all(): SiteTrip[] {
    const trips: SiteTrip[] = [];
    for (let row = 0; row < this.site.length; row++) trips.push(this.inRow(row));
    return trips;
  }

  flatMap<Made>(make: (trip: SiteTrip) => Made | readonly Made[]): Made[] {
    return this.all().flatMap(make);
  }

  to(site: number): SiteTrip | undefined {
    const row = this.site.length <= FEW_TRIPS ? this.site.indexOf(site) : (this.rows ??= this.index())[site] - 1;
    return row >= 0 ? this.inRow(row) : undefined;
  }

  where(suits: (site: number) => boolean): SiteTrips {
    const rows = this.site.map((site, row) => (suits(site) ? row : NONE)).filter((row) => row !== NONE);
    const [site, seconds, distanceM] = [this.site, this.seconds, this.distanceM].map((all) =>
      rows.map((row) => all[row]),
    );
    return new SiteTrips(site, seconds, distanceM);
  }

  private inRow(row: number): SiteTrip {
    return new SiteTrip(this.site[row], this.seconds[row], this.distanceM[row]);
  }

  private index(): Int32Array {
    const { site } = this;
    let last = 0;
    for (let row = 0; row < site.length; row++) last = Math.max(last, site[row]);
    const rows = new Int32Array(last + 1);
    for (let row = 0; row < site.length; row++) rows[site[row]] = row + 1;
    return rows;
  }
}
