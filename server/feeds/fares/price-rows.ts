import { areaPair, type Prices } from '../../model/fares';
import { groupIndexes } from '../../model/groups';

const [TARIFF, FROM_AREA, TO_AREA, PRODUCT, ADULT_PENCE, CHILD_PENCE, FIELDS] = [0, 1, 2, 3, 4, 5, 6];
const BLOCK_BITS = 12;
const BLOCK_ROWS = 2 ** BLOCK_BITS;

/** Prices as they are read. They are held in blocks, so that millions can be added without being copied. */
export class PriceRows {
  count = 0;
  private readonly blocks: Int32Array[] = [];

  add(tariff: number, fromArea: number, toArea: number, product: number, adultPence: number, childPence: number): void {
    const at = (this.count % BLOCK_ROWS) * FIELDS;
    if (at === 0) this.blocks.push(new Int32Array(BLOCK_ROWS * FIELDS));
    const block = this.blocks[this.count++ >>> BLOCK_BITS];
    block[at + TARIFF] = tariff;
    block[at + FROM_AREA] = fromArea;
    block[at + TO_AREA] = toArea;
    block[at + PRODUCT] = product;
    block[at + ADULT_PENCE] = adultPence;
    block[at + CHILD_PENCE] = childPence;
  }

  /** A radix sort, with where each tariff's rows begin. */
  sorted(tariffCount: number, areaCount: number): { prices: Prices; firstRows: Int32Array } {
    let order = Int32Array.from({ length: this.count }, (_, row) => row);
    const sortBy = (field: number, valueCount: number): Int32Array => {
      const before = order;
      const { first, member } = groupIndexes(
        before.map((row) => this.field(row, field)),
        valueCount,
      );
      order = member.map((at) => before[at]);
      return first;
    };
    sortBy(TO_AREA, areaCount);
    sortBy(FROM_AREA, areaCount);
    const firstRows = sortBy(TARIFF, tariffCount);

    const column = (field: number): Int32Array => order.map((row) => this.field(row, field));
    const pair = new Float64Array(this.count);
    order.forEach((row, at) => (pair[at] = areaPair(this.field(row, FROM_AREA), this.field(row, TO_AREA))));
    const prices = { pair, product: column(PRODUCT), adultPence: column(ADULT_PENCE), childPence: column(CHILD_PENCE) };
    return { prices, firstRows };
  }

  private field(row: number, field: number): number {
    return this.blocks[row >>> BLOCK_BITS][(row % BLOCK_ROWS) * FIELDS + field];
  }
}
