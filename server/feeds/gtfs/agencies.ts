import { badRowsIn, causesIn } from '../csv/bad-rows';
import { FeedError } from '../feed-error';
import { note, tally } from '../import-report';
import type { FeedAgency, Reading } from './feed';
import { optionalCell, readRequiredRows, webAddress } from './tables';

/** Zones go by several names, such as GB and Europe/London. Null for a name that is no zone's. */
function canonicalZone(name: string): string | null {
  // The first date format in a process takes as long to make as a small feed does to read.
  if (name === 'UTC' || Intl.supportedValuesOf('timeZone').includes(name)) return name;
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

export async function readAgencies(reading: Reading): Promise<Map<string, FeedAgency>> {
  const { feedId, archive, report } = reading;
  const file = archive.nameOf('agency.txt');
  const agencies = new Map<string, FeedAgency>();
  const zoneless = new Map<FeedAgency, FeedError>();
  await readRequiredRows(reading, 'agency.txt', (table) => {
    const idColumn = table.optionalColumn('agency_id');
    const name = table.column('agency_name');
    const zone = table.column('agency_timezone');
    const phone = table.optionalColumn('agency_phone');
    const nationalCode = table.optionalColumn('agency_noc');
    const url = optionalCell<string | null>(reading, table, 'agency_url', webAddress, null);
    const zoneOfRow = zone.cached(() => canonicalZone(zone.text()));
    return () => {
      // A feed's only agency needs no id.
      const id = agencies.size === 0 ? idColumn.text() : idColumn.newId(agencies);
      const agency: FeedAgency = {
        id,
        operatorId: `${feedId}:${id}`,
        name: name.label() || id || feedId,
        phone: phone.label() || null,
        url: url(),
        nationalCode: nationalCode.text() || null,
        timeZone: zoneOfRow() ?? '',
      };
      if (agency.timeZone === '') zoneless.set(agency, zone.invalid('a time zone such as Europe/London'));
      agencies.set(id, agency);
    };
  });
  if (agencies.size === 0) throw new FeedError(file, null, `no row can be used: ${causesIn(badRowsIn(report, file))}`);

  const zoned = [...agencies.values()].find((agency) => !zoneless.has(agency));
  for (const [agency, fault] of zoneless) {
    if (!zoned) throw fault;
    agency.timeZone = zoned.timeZone;
    note(report.mended, file, "operators with no usable time zone, by taking another's", agency.name);
  }
  tally(report.read, file, 'operators', agencies.size);
  return agencies;
}
