import { FeedError } from '../feed-error';
import { tally } from '../import-report';
import type { Feed, FeedAgency, Reading } from './feed';

/** Zones go by several names, such as GB and Europe/London. Null for a name that is no zone's. */
function canonicalZone(name: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

export async function readAgencies({ feedId, archive, report }: Reading): Promise<Map<string, FeedAgency>> {
  const agencies = new Map<string, FeedAgency>();
  await archive.readRequired('agency.txt', (table) => {
    const idColumn = table.optionalColumn('agency_id');
    const name = table.column('agency_name');
    const zone = table.column('agency_timezone');
    const phone = table.optionalColumn('agency_phone');
    const zoneOfRow = zone.cached(() => canonicalZone(zone.required()));
    return () => {
      // A feed's only agency needs no id.
      const id = agencies.size === 0 ? idColumn.text() : idColumn.newId(agencies);
      const timeZone = zoneOfRow();
      if (timeZone === null) throw zone.invalid('a time zone such as Europe/London');
      const [first] = agencies.values();
      if (first && first.timeZone !== timeZone) throw zone.invalid(`the first agency's, ${first.timeZone}`);
      const operatorId = `${feedId}:${id}`;
      agencies.set(id, { id, operatorId, name: name.required(), phone: phone.text() || null, timeZone });
    };
  });
  tally(report.read, archive.nameOf('agency.txt'), 'operators', agencies.size);
  return agencies;
}

export function sharedTimeZone(feeds: readonly Feed[]): string {
  const zones = feeds.map((feed) => [...feed.agencies.values()][0].timeZone);
  const odd = zones.findIndex((zone) => zone !== zones[0]);
  if (odd === -1) return zones[0];
  const cause = `its time zone is ${zones[odd]}, but ${feeds[0].id}'s is ${zones[0]}, and a network has only one`;
  throw new FeedError(`${feeds[odd].id}/agency.txt`, null, cause);
}
