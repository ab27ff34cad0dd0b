import type { Assessment } from '../domain/comparison/assessment';
import { publicEnd, type Search } from '../domain/journey/search-link';
import { t } from '../i18n';
import { formatPrice } from './amounts';
import { durationText, endsTitle, wayName } from './journey';
import { formatDate, formatTimeRange } from './time';
import { formatParty } from './words';

export function optionLine(option: Assessment): string {
  return t('results.share.option', {
    times: formatTimeRange(option.departMs, option.arriveMs),
    way: wayName(option.journey),
    duration: durationText(option),
    price: formatPrice(option.price),
  });
}

interface Message {
  search: Search;
  /** Any moment on the day of travel. */
  on: string | number;
  lines: string[];
  url: string;
  /** A warning that the data is invented. */
  notice: string | null;
}

/** A message for someone else, so its ends have their public names, and its day a date. */
export function shareMessage({ search, on, lines, url, notice }: Message): string {
  const title = endsTitle({ from: publicEnd(search.from), to: publicEnd(search.to) });
  const heading = t('results.share.heading', { title, date: formatDate(on), party: formatParty(search.party) });
  return [heading, ...lines, notice, url].filter(Boolean).join('\n');
}
