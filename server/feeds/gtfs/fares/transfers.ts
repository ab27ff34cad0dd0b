import type { FareTransfer, RiderPrices } from '../../../model/fares';
import type { FaresBuilder } from '../../fares/builder';
import { FeedError } from '../../feed-error';
import { note } from '../../import-report';
import type { Reading } from '../feed';

const MAX_TRANSFER_RULES = 100_000;

/** By `duration_limit_type`. */
const LIMIT_ENDS = [
  { from: 'departAt', to: 'arriveAt' },
  { from: 'departAt', to: 'departAt' },
  { from: 'arriveAt', to: 'departAt' },
  { from: 'arriveAt', to: 'arriveAt' },
] as const;

/** By `fare_transfer_type`. */
const PAYS = ['earlier', 'both', 'neither'] as const;

/** Reads `fare_transfer_rules.txt`, given the leg groups and products by id. */
export async function readFareTransfers(
  { archive, report }: Reading,
  builder: FaresBuilder,
  groups: ReadonlyMap<string, number>,
  products: ReadonlyMap<string, RiderPrices>,
): Promise<void> {
  const file = archive.nameOf('fare_transfer_rules.txt');
  const rows: { fromId: string; toId: string; terms: Omit<FareTransfer, 'fromGroup' | 'toGroup'> }[] = [];
  await archive.read('fare_transfer_rules.txt', (table) => {
    const from = table.optionalColumn('from_leg_group_id');
    const to = table.optionalColumn('to_leg_group_id');
    const count = table.optionalColumn('transfer_count');
    const duration = table.optionalColumn('duration_limit');
    const durationType = table.optionalColumn('duration_limit_type');
    const type = table.column('fare_transfer_type');
    const productId = table.optionalColumn('fare_product_id');
    return () => {
      const product = productId.isBlank() ? null : products.get(productId.text());
      if (product === undefined)
        return note(report.skipped, file, 'rules for fares that the feed lacks', productId.text());
      const limit = duration.isBlank() ? null : { seconds: duration.integer(), ...LIMIT_ENDS[durationType.integer(3)] };
      const maxTransfers = count.isBlank() || count.number() === -1 ? Infinity : count.integer();
      const terms = {
        maxTransfers,
        limit,
        sameDay: false,
        fee: product?.pence.adult === 0 ? null : product,
        pays: PAYS[type.integer(2)],
      };
      rows.push({ fromId: from.text(), toId: to.text(), terms });
    };
  });

  /** A blank stands for every group that the column does not name. */
  const resolver = (column: 'fromId' | 'toId'): ((id: string) => number[]) => {
    const named = new Set(rows.map((row) => row[column]));
    const others = [...groups].filter(([id]) => id === '' || !named.has(id)).map(([, group]) => group);
    return (id) => {
      if (id === '') return others;
      const group = groups.get(id);
      if (group === undefined) note(report.skipped, file, 'rules for leg groups that the feed lacks', id);
      return group === undefined ? [] : [group];
    };
  };
  const [fromGroups, toGroups] = [resolver('fromId'), resolver('toId')];
  for (const { fromId, toId, terms } of rows) {
    for (const fromGroup of fromGroups(fromId)) {
      for (const toGroup of toGroups(toId)) {
        // The count is of transfers within one group.
        const maxTransfers = fromGroup === toGroup ? terms.maxTransfers : Infinity;
        if (builder.transfers.push({ ...terms, fromGroup, toGroup, maxTransfers }) > MAX_TRANSFER_RULES) {
          throw new FeedError(file, null, `its rules come to more than ${MAX_TRANSFER_RULES} pairs of leg groups`);
        }
      }
    }
  }
}
