import type { RiderCategory, RiderPrices } from '../../../model/fares';
import { append } from '../../../model/groups';
import { note, tally } from '../../import-report';
import type { Reading } from '../feed';
import { NOT_IN_POUNDS, categoryNamed, penceOf } from './amounts';

const TRANSIT_CARD = 2;

interface Variant {
  name: string;
  rider: RiderCategory | 'other';
  category: string;
  needsCard: boolean;
  pence: number | null;
}

/** Reads `fare_products.txt`, and returns each product by its id. */
export async function readProducts(reading: Reading): Promise<Map<string, RiderPrices>> {
  const { archive, report } = reading;
  const file = archive.nameOf('fare_products.txt');
  const riders = await readRiderCategories(reading);
  const cards = await readTransitCards(reading);
  const variants = new Map<string, Variant[]>();
  await archive.read('fare_products.txt', (table) => {
    const id = table.column('fare_product_id');
    const name = table.optionalColumn('fare_product_name');
    const categoryId = table.optionalColumn('rider_category_id');
    const mediaId = table.optionalColumn('fare_media_id');
    const amount = table.column('amount');
    const currency = table.column('currency');
    return () => {
      const category = categoryId.text();
      const rider =
        category === ''
          ? (categoryNamed(name.text() || id.text()) ?? 'adult')
          : (riders.get(category) ?? categoryNamed(category) ?? 'other');
      const pence = penceOf(amount, currency, { mayBeNegative: true });
      if (pence === null) note(report.skipped, file, NOT_IN_POUNDS, id.text());
      else if (rider === 'other') note(report.skipped, file, 'fares for other kinds of rider', category || id.text());
      append(variants, id.required(), {
        name: name.text(),
        rider,
        category,
        needsCard: cards.has(mediaId.text()),
        pence,
      });
    };
  });
  tally(report.read, file, 'fares', variants.size);
  return new Map([...variants].map(([id, own]) => [id, productOf(own)]));
}

function productOf(variants: readonly Variant[]): RiderPrices {
  const pence: RiderPrices['pence'] = {};
  for (const rider of ['adult', 'child', 'bus_pass'] as const) {
    const byCategory = new Map<string, { pence: number; needsCard: boolean }[]>();
    for (const variant of variants) {
      if (variant.rider !== rider || variant.pence === null) continue;
      append(byCategory, variant.category, { pence: variant.pence, needsCard: variant.needsCard });
    }
    // The least that anyone can pay without first getting the operator's card.
    const prices = [...byCategory.values()].map(
      (media) => media.toSorted((a, b) => Number(a.needsCard) - Number(b.needsCard) || a.pence - b.pence)[0].pence,
    );
    // A child's age is not asked, so of two bands the dearer is the safe one.
    if (prices.length > 0) pence[rider] = Math.max(...prices);
  }
  const { name } = variants.find((variant) => variant.rider === 'adult') ?? variants[0];
  return { name: name || null, pence };
}

async function readRiderCategories({ archive }: Reading): Promise<Map<string, RiderCategory | 'other'>> {
  const riders = new Map<string, RiderCategory | 'other'>();
  await archive.read('rider_categories.txt', (table) => {
    const id = table.column('rider_category_id');
    const name = table.optionalColumn('rider_category_name');
    const isDefault = table.optionalColumn('is_default_fare_category');
    return () => {
      const rider = isDefault.code(1) === 1 ? 'adult' : (categoryNamed(name.text()) ?? categoryNamed(id.text()));
      riders.set(id.required(), rider ?? 'other');
    };
  });
  return riders;
}

async function readTransitCards({ archive }: Reading): Promise<Set<string>> {
  const cards = new Set<string>();
  await archive.read('fare_media.txt', (table) => {
    const id = table.column('fare_media_id');
    const type = table.column('fare_media_type');
    return () => {
      if (type.integer() === TRANSIT_CARD) cards.add(id.required());
    };
  });
  return cards;
}
