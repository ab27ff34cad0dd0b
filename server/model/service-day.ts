export const DAY_SEC = 86_400;
const HALF_DAY_SEC = DAY_SEC / 2;
/** For a traveller and a day ticket alike, "today" runs on until this long after midnight. */
export const SMALL_HOURS_SEC = 4 * 3600;

interface Zone {
  format: Intl.DateTimeFormat;
  dayStarts: Map<number, number>;
}

// Intl is slow beside a search, so its answers are kept.
const zones = new Map<string, Zone>();

function zoneNamed(timeZone: string): Zone {
  let zone = zones.get(timeZone);
  if (!zone) {
    zone = { format: new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }), dayStarts: new Map() };
    zones.set(timeZone, zone);
  }
  return zone;
}

function offsetSec({ format }: Zone, instant: number): number {
  const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d+):(\d+)/.exec(format.format(instant * 1000)) ?? [];
  return (sign === '-' ? -60 : 60) * (Number(hours) * 60 + Number(minutes));
}

/** The instant that a day's times count from: noon less twelve hours, which is not midnight when the clocks change. */
export function serviceDayStart(timeZone: string, day: number): number {
  const zone = zoneNamed(timeZone);
  let start = zone.dayStarts.get(day);
  if (start === undefined) {
    const noonUtc = day * DAY_SEC + HALF_DAY_SEC;
    start = day * DAY_SEC - offsetSec(zone, noonUtc - offsetSec(zone, noonUtc));
    zone.dayStarts.set(day, start);
  }
  return start;
}

/** The last service day to have started by an instant. */
export function serviceDayAt(timeZone: string, instant: number): number {
  let day = Math.floor(instant / DAY_SEC) + 1;
  while (serviceDayStart(timeZone, day) > instant) day--;
  return day;
}
