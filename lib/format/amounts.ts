import type { Price } from '../domain/journey/price';
import { t } from '../i18n';

const pounds = new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP' });

export function formatPence(pence: number): string {
  return pounds.format(pence / 100);
}

export function formatPrice({ kind, pence }: Price): string {
  const amount = formatPence(pence);
  return kind === 'exact' ? amount : t(`common.price.${kind}`, { amount });
}

export function formatDistance(metres: number): string {
  const tens = Math.round(metres / 10) * 10;
  if (tens < 1000) return t('common.units.metres', { value: tens });
  const km = Math.round(metres / 100) / 10;
  return t('common.units.kilometres', { value: km < 10 ? km.toFixed(1) : Math.round(km) });
}

/** A `working` keeps its grams up to a kilogram, so that its lines add up. */
export function formatCo2(grams: number, precision: 'rough' | 'working' = 'rough'): string {
  if (grams < (precision === 'working' ? 1000 : 100)) return t('common.units.grams', { value: grams });
  return t('common.units.kilograms', { value: (Math.round(grams / 100) / 10).toFixed(1) });
}
