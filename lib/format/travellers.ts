import { ME, type Member } from '../domain/journey/members';
import { partyOf, type HeldTicket, type TicketChoices, type Traveller } from '../domain/journey/travellers';
import { t } from '../i18n';
import { dateOf, formatCalendarDate } from './time';
import { formatList, formatParty } from './words';

/** "You", "Dad", or "Adult 2" for the second adult. */
export function travellerName(members: readonly Member[], index: number): string {
  const { id, name, age } = members[index];
  if (id === ME) return t('travellers.you');
  if (name) return name;
  const peers = (among: readonly Member[]): number => among.filter((member) => member.age === age).length;
  const band = t(`travellers.ages.${age}`);
  return peers(members) > 1
    ? t('travellers.numbered', { age: band, number: peers(members.slice(0, index + 1)) })
    : band;
}

/** "26-30 Railcard, bus pass". Empty for someone who pays in full. */
export function holdingsText({ railcard, busPass, tickets }: Traveller): string {
  const held = (tickets ?? []).map(({ kind }) =>
    t(kind === 'operator' ? 'travellers.operatorTicket' : 'travellers.railSeason'),
  );
  return [railcard && t(`journey.railcards.${railcard}`), busPass && t('travellers.busPass'), ...new Set(held)]
    .filter(Boolean)
    .join(', ');
}

/** "2 adults, 1 child". */
export function formatAges(travellers: readonly Traveller[]): string {
  return formatParty(partyOf(travellers.map(({ age }) => ({ age }))));
}

/** "2 adults, with a railcard and a bus pass". */
export function formatTravellers(travellers: readonly Traveller[]): string {
  const who = formatAges(travellers);
  const counts = {
    railcard: travellers.filter(({ railcard }) => railcard).length,
    busPass: travellers.filter(({ busPass }) => busPass).length,
    ticket: travellers.flatMap(({ tickets }) => tickets ?? []).length,
  };
  const held = (['railcard', 'busPass', 'ticket'] as const)
    .filter((kind) => counts[kind] > 0)
    .map((kind) => t(`travellers.held.${kind}`, { count: counts[kind] }));
  return held.length > 0 ? t('travellers.with', { count: travellers.length, who, holdings: formatList(held) }) : who;
}

/** For a chip or a subtitle, where what several people hold would not fit. */
export function travellersLabel(travellers: readonly Traveller[]): string {
  const isLong = travellers.length > 1 && travellers.some((traveller) => holdingsText(traveller));
  return isLong ? t('travellers.count', { count: travellers.length }) : formatTravellers(travellers);
}

/** Without `choices`, or once the timetables have dropped what it names, a ticket goes by its kind. */
export function heldTicketName(ticket: HeldTicket, choices: TicketChoices | undefined): string {
  const nameOf = (among: keyof TicketChoices, wanted: string): string | undefined =>
    choices?.[among].find(({ id }) => id === wanted)?.name;
  const kind = t(`travellers.ticket.kinds.${ticket.kind}`);
  if (ticket.kind === 'operator') return nameOf('operators', ticket.operatorId) ?? kind;
  const [from, to] = [ticket.fromStationId, ticket.toStationId].map((id) => nameOf('stations', id));
  return from && to ? t('travellers.ticket.between', { from, to }) : kind;
}

export function lastDayText({ until }: HeldTicket, nowMs: number): string | null {
  if (!until) return null;
  const day = `${formatCalendarDate(until)} ${until.slice(0, 4)}`;
  return t(until < dateOf(nowMs) ? 'travellers.ticket.ranOut' : 'travellers.ticket.until', { day });
}
