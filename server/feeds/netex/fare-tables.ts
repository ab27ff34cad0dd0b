import { MAX_FARE_PENCE } from '../fares/names';
import { childOf, type Document, type Element, findAll, lineageOf, PRODUCT, textOf } from './document';

const FARE_PRICE =
  /^(DistanceMatrixElement|TimeInterval|GeographicalInterval|FareProduct|SalesOfferPackage|FareStructureElement|ValidableElement|Cell)Price$/;
export const PRODUCT_REF = new RegExp(PRODUCT.source.replace('$', 'Ref$'));
const HOLDS_REFERENCES = /^(pricesFor|usedIn|limitations|specifics)$/;

/** What a price can be for, by the names of the references that say so. */
const SUBJECTS = {
  product: PRODUCT_REF,
  salesPackage: /^SalesOfferPackageRef$/,
  profile: /^(UserProfile|GroupTicket)Ref$/,
  tariff: /^TariffRef$/,
  interval: /^TimeIntervalRef$/,
  zone: /^(Fare|Tariff)ZoneRef$/,
  distance: /^GeographicalIntervalRef$/,
};

/** References, unresolved. */
type Subject = Partial<Record<keyof typeof SUBJECTS, Element>>;

export interface Cell {
  /** The `DistanceMatrixElement` or a reference to it. A flat price has none. */
  journey: Element | undefined;
  pence: number;
}

/** The prices of one thing that is sold. */
export interface PriceList extends Subject {
  cells: Cell[];
  isInPounds: boolean;
}

/** Tools write a price's subject on it, on its cell, or on any table round it, and the nearest counts. */
function subjectOf(element: Element | null, known: Map<Element, Subject>): Subject {
  if (!element) return {};
  let subject = known.get(element);
  if (subject) return subject;
  subject = element.name === 'FareFrame' ? {} : subjectOf(element.parent, known);
  for (const reference of element.children.flatMap((child) =>
    HOLDS_REFERENCES.test(child.name) ? child.children : child,
  )) {
    if (!reference.name.endsWith('Ref')) continue;
    const role = Object.entries(SUBJECTS).find(([, name]) => name.test(reference.name))?.[0];
    if (role) subject = { ...subject, [role]: reference };
  }
  if (PRODUCT.test(element.name)) subject = { ...subject, product: element };
  known.set(element, subject);
  return subject;
}

/** A price may only point at another, or at a band of them. */
function amountOf(document: Document, price: Element): Element | undefined {
  const pointers = findAll(price.children, /(Price|PriceGroup)Ref$/).map((each) => document.resolve(each));
  return childOf(price, 'Amount') ?? findAll(pointers, /^Amount$/)[0];
}

function penceOf(document: Document, amount: Element): number {
  const pence = Math.round(Number(amount.text.replace(/^£/, '')) * 100);
  if (pence >= 0 && pence <= MAX_FARE_PENCE * 10) return pence;
  throw document.error(amount, `the Amount "${amount.text.slice(0, 40)}" is not a price in pounds`);
}

function currencyOf(amount: Element): string {
  const stated = lineageOf(amount).map(
    (each) => textOf(each, 'Currency') || textOf(childOf(each, 'FrameDefaults'), 'DefaultCurrency'),
  );
  return stated.find(Boolean) ?? 'GBP';
}

/** Every price in a file, gathered by what it is the price of. */
export function priceListsOf(document: Document): PriceList[] {
  const subjects = new Map<Element, Subject>();
  const lists = new Map<string, PriceList>();
  const add = (price: Element, subject: Subject, journey: Element | undefined): void => {
    const amount = amountOf(document, price);
    if (!amount || amount.text === '') return;
    const key = Object.keys(SUBJECTS)
      .map((role) => subject[role as keyof Subject]?.key)
      .join('\n');
    if (!lists.has(key)) lists.set(key, { ...subject, cells: [], isInPounds: currencyOf(amount) === 'GBP' });
    lists.get(key)?.cells.push({ journey, pence: penceOf(document, amount) });
  };

  for (const price of findAll([document.root], FARE_PRICE)) {
    if (!lineageOf(price).some(({ name }) => name === 'FareTable' || PRODUCT.test(name))) continue;
    const journey = childOf(price, 'DistanceMatrixElementRef') ?? childOf(price.parent, 'DistanceMatrixElementRef');
    add(price, subjectOf(price, subjects), journey);
  }
  // A pair of stages may have a price of its own, which is plainly the file's product's if it has no other.
  const [only, ...others] = lists.values();
  const inTables = new Set(only?.cells.map(({ journey }) => journey?.key));
  for (const journey of others.length === 0 ? findAll([document.root], /^DistanceMatrixElement$/) : []) {
    const subject = only ?? { tariff: lineageOf(journey).find(({ name }) => name === 'Tariff') };
    if (!inTables.has(journey.key)) add(findAll([journey], FARE_PRICE)[0] ?? journey, subject, journey);
  }
  return [...lists.values()];
}
