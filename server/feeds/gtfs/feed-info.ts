import type { Feed, Reading } from './feed';
import { optionalCell, readExtraRows } from './tables';

const MAX_CREDITS = 50;

/** What a feed says of itself. */
export async function readFeedInfo(reading: Reading): Promise<Pick<Feed, 'completeUntilDay' | 'credits'>> {
  let completeUntilDay = Infinity;
  await readExtraRows(reading, 'feed_info.txt', (table) => {
    const endDay = optionalCell(reading, table, 'feed_end_date', (cell) => cell.day(), Infinity);
    return () => (completeUntilDay = endDay());
  });

  const credits = new Set<string>();
  await readExtraRows(reading, 'attributions.txt', (table) => {
    const name = table.column('organization_name');
    const others = ['attribution_licence', 'attribution_url'].map((column) => table.optionalColumn(column));
    return () => credits.add([name.required(), ...others.map((column) => column.text())].filter(Boolean).join(', '));
  });
  return { completeUntilDay, credits: [...credits].slice(0, MAX_CREDITS) };
}
