import type { z } from 'zod';

import type { LatLon } from '@/lib/domain/geo';
import type { JourneyQuery } from '@/lib/domain/journey/query';

import type { InlineFares } from '../feeds/gtfs/fares/inline';
import { serviceSettingsSchema } from '../model/services';
import { plannerOf, type TestPlanner } from './sample-planner';
import { gtfsOf, type TextOptions } from './timetable-text';

/** So many kilometres east, and north, of a spot in the Borders hills. */
export function at(eastKm: number, northKm = 0): LatLon {
  return { lat: 55.5 + northKm / 111.2, lon: -3.2 + eastKm / 62.8 };
}

export const [A, B, C, D] = [at(0), at(10), at(20), at(30)];

/** A time of day in summer, on a Tuesday unless a date is given. */
export function on(time: string, date = '2027-06-01'): string {
  return `${date}T${time}:00+01:00`;
}

export const TRANSIT: Partial<JourneyQuery> = { modes: ['bus', 'rail', 'walk'] };

export const TAXIS = [
  { id: 'cab', name: 'Cab', areas: ['Scottish Borders'], tariff: { basePence: 300, perKmPence: 150 } },
];

function clock(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** The lines of a timetable for a regular service. `trip` is given the time so many minutes into each run. */
export function every(
  minutes: number,
  firstHour: number,
  count: number,
  trip: (time: (after: number) => string) => string,
): string {
  return Array.from({ length: count }, (_, i) => trip((after) => clock(firstHour * 60 + i * minutes + after))).join(
    '\n',
  );
}

/** A planner for a timetable written as `gtfsOf` takes it. */
export function networkOf(
  text: string,
  places: TextOptions['places'],
  {
    fares,
    files,
    ...services
  }: z.input<typeof serviceSettingsSchema> & Pick<TextOptions, 'files'> & { fares?: InlineFares } = {},
): Promise<TestPlanner> {
  return plannerOf([{ id: 'test', files: gtfsOf(text, { places, files }), fares }], {
    services: serviceSettingsSchema.parse(services),
  });
}
