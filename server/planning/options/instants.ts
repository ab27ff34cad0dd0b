import { tzOffset } from '@date-fns/tz';

/** Clocks change only on a quarter of an hour. */
const QUARTER_HOUR_SEC = 900;
const MOST_KEPT = 50_000;

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Writes moments with the network's own offset. A reply holds thousands, and looking up an offset is slow. */
export class Instants {
  private readonly offsetsMin = new Map<number, number>();
  private readonly texts = new Map<number, string>();

  constructor(private readonly timeZone: string) {}

  of(seconds: number): string {
    let text = this.texts.get(seconds);
    if (text === undefined) {
      if (this.texts.size >= MOST_KEPT) [this.texts, this.offsetsMin].forEach((kept) => kept.clear());
      const offsetMin = this.offsetMinAt(seconds);
      const local = new Date((seconds + offsetMin * 60) * 1000).toISOString().slice(0, 19);
      const size = Math.abs(offsetMin);
      text = `${local}${offsetMin < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
      this.texts.set(seconds, text);
    }
    return text;
  }

  private offsetMinAt(seconds: number): number {
    const quarter = Math.floor(seconds / QUARTER_HOUR_SEC);
    let offsetMin = this.offsetsMin.get(quarter);
    if (offsetMin === undefined)
      this.offsetsMin.set(quarter, (offsetMin = tzOffset(this.timeZone, new Date(seconds * 1000))));
    return offsetMin;
  }
}
