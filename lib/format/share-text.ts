import { assess, type Assessment } from '../domain/comparison/assessment';
import { publicPart } from '../domain/comparison/option-link';
import { holdsMore, publicParty } from '../domain/journey/members';
import { publicEnd, type Search } from '../domain/journey/search-link';
import { t } from '../i18n';
import { formatPrice } from './amounts';
import { delayTexts, riskText } from './card';
import { deadlineText, durationText, endsTitle, lapseText, timesText, wayName } from './journey';
import { formatDate } from './time';
import { formatParty } from './words';

/** The option as others see it. Its outlook is about the sender's own door, so is left out at a personal end. */
export function sharedOption(option: Assessment, search: Search, nowMs: number): Assessment {
  const part = publicPart(option.journey, search);
  if (part === option.journey) return option;
  return assess(part, {
    nowMs,
    ...(!search.to.personal && { outlook: option.outlook, deadlineMs: option.missedDeadlineMs }),
  });
}

/** One of `sharedOption`'s on a line, with its stop at each personal end, and anything that has gone wrong. */
export function optionLine(option: Assessment, search: Search, { isPriced = true } = {}): string {
  const { journey, arrives, disruption } = option;
  const from = (search.from.personal && journey.legs[0].stops.at(0)?.name) || '';
  const to = (search.to.personal && journey.legs.at(-1)?.stops.at(-1)?.name) || '';
  const way = wayName(journey);
  const facts = [
    timesText(option),
    from || to ? t(`results.share.${from && to ? 'between' : from ? 'from' : 'to'}`, { way, from, to }) : way,
    arrives && durationText(option),
    isPriced && formatPrice(option.price),
  ];
  const news = [...delayTexts(option), disruption && riskText(option), deadlineText(option), lapseText(option)];
  return [facts.filter(Boolean).join(', '), ...news.map((text) => text?.replace(/\.$/, ''))].filter(Boolean).join('. ');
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
  const party = formatParty(publicParty(search.travellers));
  const heading = t('results.share.heading', { title, date: formatDate(on), party });
  return [heading, ...lines, search.travellers.some(holdsMore) && t('travellers.ownDiscounts'), notice, url]
    .filter(Boolean)
    .join('\n');
}
