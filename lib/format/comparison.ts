import { isOnOffer, type Assessment } from '../domain/comparison/assessment';
import { summarise, type Claim, type Timing } from '../domain/comparison/summary';
import { t } from '../i18n';
import { formatDistance, formatPence } from './amounts';
import { formatDuration } from './time';
import { formatList } from './words';

export function optionLetter(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

function claimText({ about, by, precision }: Claim, { journey, co2Grams }: Assessment, ofThree: boolean): string {
  if (about === 'changes') return t(journey.changes === 0 ? 'compare.claims.noChange' : 'compare.claims.changes');
  if (about === 'co2' && co2Grams === 0) return t('compare.claims.noCo2');
  const amounts = {
    price: formatPence,
    arrival: formatDuration,
    departure: formatDuration,
    duration: formatDuration,
    co2: (value: number) => t('compare.percent', { value }),
    walking: formatDistance,
  };
  return t(`compare.${ofThree ? 'claimsOfThree' : 'claims'}.${about}`, {
    amount: t(`results.precision.${precision}`, { amount: amounts[about](by) }),
  });
}

/** The comparison in one or two sentences. */
export function summarySentences(options: readonly Assessment[], timeType: Timing): string[] {
  const letters = options.flatMap((option, index) => (isOnOffer(option) ? [] : optionLetter(index)));
  const verdicts = summarise(options, timeType).map(({ index, claims }) =>
    t('compare.verdict', {
      letter: optionLetter(index),
      claims: formatList(claims.map((claim) => claimText(claim, options[index], options.length - letters.length > 2))),
    }),
  );
  if (letters.length > 0) {
    return [t('compare.disrupted', { letters: formatList(letters), count: letters.length }), ...verdicts.slice(0, 1)];
  }
  return verdicts.length > 0 ? verdicts : [t('compare.even')];
}
