import { type Product, type Rider, RIDERS } from '../../../model/fares';
import { append } from '../../../model/groups';
import { note, tally } from '../../import-report';
import type { Reading } from '../feed';
import { NOT_IN_POUNDS, penceOf, riderNamed } from './amounts';
import type { FaresBuilder } from './builder';

const TRANSIT_CARD = 2;

interface Variant {
  name: string;
  rider: Rider | 'other';
  category: string;
  needsCard: boolean;
  pence: number | null;
}

/** Reads `fare_products.txt`, and returns each product's index by its id. */
export async function readProducts(reading: Reading, builder: FaresBuilder): Promise<Map<string, number>> {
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
          ? (riderNamed(name.text() || id.text()) ?? 'adults')
          : (riders.get(category) ?? riderNamed(category) ?? 'other');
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
  return new Map([...variants].map(([id, own]) => [id, builder.addProduct(productOf(own))]));
}

function productOf(variants: readonly Variant[]): Product {
  const pence: Product['pence'] = {};
  for (const rider of RIDERS) {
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
  const { name } = variants.find((variant) => variant.rider === 'adults') ?? variants[0];
  return { name: name || null, pence };
}

async function readRiderCategories({ archive }: Reading): Promise<Map<string, Rider | 'other'>> {
  const riders = new Map<string, Rider | 'other'>();
  await archive.read('rider_categories.txt', (table) => {
    const id = table.column('rider_category_id');
    const name = table.optionalColumn('rider_category_name');
    const isDefault = table.optionalColumn('is_default_fare_category');
    return () => {
      const rider = isDefault.code(1) === 1 ? 'adults' : (riderNamed(name.text()) ?? riderNamed(id.text()));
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
