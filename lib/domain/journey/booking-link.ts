import { z } from 'zod';

/** What an operator's link can be filled in with. Dates and times are by the network's clocks. */
const BLANKS = [
  'from',
  'to',
  'fromStop',
  'toStop',
  'fromLat',
  'fromLon',
  'toLat',
  'toLon',
  'date',
  'time',
  'adults',
  'children',
] as const;
type Blank = (typeof BLANKS)[number];

const BLANK = /\{([^{}]*)\}/g;

export const bookingLinkSchema = z
  .string()
  .trim()
  .refine(
    (link) => /^https:\/\/[^/?#{}\s]+([/?#]\S*)?$/.test(link),
    'Give an address that starts https://, with no spaces, and no blank in its host.',
  )
  .refine(
    (link) => [...link.matchAll(BLANK)].every(([, name]) => BLANKS.some((known) => known === name)),
    `A blank is one of ${BLANKS.map((name) => `{${name}}`).join(', ')}.`,
  );

export function fillLink(link: string, values: Record<Blank, string | number>): string {
  return link.replace(BLANK, (_, name: Blank) => encodeURIComponent(values[name]));
}
