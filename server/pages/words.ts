import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

import type { Party } from '@/lib/domain/journey/party';
import type { Mode } from '@/lib/domain/mode';
import type { Vehicle } from '@/lib/domain/vehicle';

// How the server's own pages, mail and reports write sums and times.

const POUNDS = new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP' });
const ZONE = 'Europe/London';

type Moment = Date | string | number;

export const MODE_WORDS: Record<Mode, string> = {
  bus: 'Bus',
  rail: 'Train',
  taxi: 'Taxi',
  drt: 'On-demand bus',
  car: 'Car',
  bike_hire: 'Bike hire',
  car_club: 'Car club',
  cycle: 'Cycle',
  walk: 'Walk',
};

/** For the middle of a sentence: "train", "tram" or "ferry". */
export function vehicleWord({ mode, vehicle }: { mode: Mode; vehicle: Vehicle | null }): string {
  return vehicle?.replaceAll('_', ' ') ?? MODE_WORDS[mode].toLowerCase();
}

export function pounds(pence: number): string {
  return POUNDS.format(pence / 100);
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function partyWords({ adults, children, busPass }: Party): string {
  const kinds = [
    adults > 0 && counted(adults, 'adult'),
    children > 0 && counted(children, 'child', 'children'),
    busPass > 0 && counted(busPass, 'pass holder'),
  ];
  return kinds.filter(Boolean).join(', ');
}

export function facts(...all: (string | false | null | undefined)[]): string {
  return all.filter(Boolean).join(' · ');
}

/** On Scotland's clocks, by a date-fns pattern. */
export function local(moment: Moment, pattern: string): string {
  return format(new TZDate(new Date(moment), ZONE), pattern);
}

export const clockTime = (moment: Moment): string => local(moment, 'HH:mm');
export const dayOf = (moment: Moment): string => local(moment, 'yyyy-MM-dd');
export const dayAndTime = (moment: Moment): string => local(moment, 'EEE d MMM HH:mm');

/** The moment at which Scotland's clocks show this time of this day, `daysOn` days and `monthsOn` months later. */
export function momentOf(day: string, { time = '00:00', daysOn = 0, monthsOn = 0 } = {}): Date {
  const [year, month, date, hours, minutes] = `${day} ${time}`.split(/\D/).map(Number);
  return new Date(new TZDate(year, month - 1 + monthsOn, date + daysOn, hours, minutes, ZONE).getTime());
}
