import type { TableFile } from '../csv/table-file';
import { type FaresReading, withFiles } from '../fares/source-files';
import { FeedError } from '../feed-error';
import type { ArchiveSource } from '../zip/archive';
import { Discounts } from './discounts';
import { FareReader } from './flows';
import { readLocations } from './locations';
import { RailProducts } from './products';
import { type RailReading, Railway } from './railway';
import { readRestrictions } from './restrictions';
import { readRouteCodes } from './route-codes';
import { readTicketTypes } from './ticket-types';

const REQUIRED = { FFL: 'flows', LOC: 'locations', TTY: 'ticket types' };

function byExtension(label: string, listed: readonly TableFile[]): Map<string, TableFile> {
  const extensionOf = ({ name }: TableFile): string => name.slice(name.lastIndexOf('.') + 1).toUpperCase();
  for (const [extension, what] of Object.entries(REQUIRED)) {
    const count = listed.filter((file) => extensionOf(file) === extension).length;
    if (count > 1) throw new FeedError(label, null, `it holds ${count} .${extension} files. Give one feed`);
    if (count === 1) continue;
    const cause = `it has no .${extension} file of ${what}. Give the Rail Delivery Group's fares feed, such as RJFAF001.ZIP`;
    throw new FeedError(label, null, cause);
  }
  return new Map(listed.map((file) => [extensionOf(file), file]));
}

/** Prices one timetable's trains from the Rail Delivery Group's fares feed (RSPS5045), in place of their own fares. */
export function readRailFares(source: ArchiveSource, fares: FaresReading): Promise<void> {
  const { label, builder, schedule, feed } = fares;
  return withFiles(source, label, async (listed) => {
    const files = byExtension(label, listed);
    const reading: RailReading = {
      ...fares,
      files,
      railway: new Railway(fares),
      firstDay: schedule.feeds[feed].firstDay,
    };
    const locations = await readLocations(reading);
    const restrictions = await readRestrictions(reading, locations);
    const products = new RailProducts(reading, {
      routes: await readRouteCodes(reading, locations),
      restrictions,
      discounts: await Discounts.read(reading, locations, restrictions),
    });

    const tariff = builder.addTariff({ maxRides: Infinity, stages: locations.stages, isNational: true });
    const reader = new FareReader(reading, tariff, locations, await readTicketTypes(reading), products);
    const before = builder.prices.count;
    await reader.readFlows();
    await reader.readNonDerivable('NDF');
    await reader.readNonDerivable('NFO');
    if (builder.prices.count === before) {
      throw new FeedError(
        label,
        null,
        "it has no walk-up fare between the timetable's stations, on the timetable's days",
      );
    }
    for (const route of reading.railway.routes) {
      if (!builder.settledRoutes.has(route)) builder.tariffsOfRoute.set(route, [tariff]);
    }
  });
}
