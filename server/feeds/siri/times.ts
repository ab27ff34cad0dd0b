import { tzOffset } from '@date-fns/tz';

const ZONED = /(Z|[+-]\d\d:?\d\d)$/i;

/** Null if it is missing or can't be read. */
export type InstantReader = (text: string) => number | null;

function asWritten(text: string): number {
  return Math.floor(Date.parse(ZONED.test(text) ? text : `${text}Z`) / 1000);
}

/**
 * Producers that leave out the zone mean UTC or the local clock. The `stamp` of a record, which is about `now`, shows
 * which. Beside a stamp that has a zone, a time without one is in the stamp's.
 */
export function instantReader(stamp: string, timeZone: string, now: number): InstantReader {
  const offsetAt = (instant: number): number => 60 * tzOffset(timeZone, new Date(1000 * instant));
  const isLocal = (): boolean => {
    if (ZONED.test(stamp)) return !/(Z|00:?00)$/i.test(stamp);
    return Math.abs(asWritten(stamp) - offsetAt(now) - now) < Math.abs(asWritten(stamp) - now);
  };
  return (text) => {
    const instant = asWritten(text);
    if (!text || Number.isNaN(instant)) return null;
    return ZONED.test(text) || !isLocal() ? instant : instant - offsetAt(instant);
  };
}

/** Of a duration such as `-PT1M30S`. */
export function secondsOf(duration: string): number | null {
  const parts = /^(-?)P(?:0[YMD])*T(?:(\d+)H)?(?:(\d+)M)?(?:([\d.]+)S)?$/.exec(duration);
  if (!parts) return null;
  const [, sign, hours = 0, minutes = 0, seconds = 0] = parts;
  return Math.round((sign ? -1 : 1) * (3600 * Number(hours) + 60 * Number(minutes) + Number(seconds)));
}
