import type { JourneyOption, Leg, PriceLine } from '../domain/journey/journey';
import { type LineTicket, needsNoBooking } from '../domain/journey/line-ticket';
import type { Member } from '../domain/journey/members';
import { partySize } from '../domain/journey/party';
import { priceOf } from '../domain/journey/price';
import { CO2_GRAMS_PER_KM, isSharedByParty, partyCo2Grams } from '../domain/journey/totals';
import { t } from '../i18n';
import { formatCo2, formatPence, formatPrice } from './amounts';
import { joinFacts, serviceName } from './journey';
import { holdingsText, travellerName } from './travellers';
import { formatList } from './words';

/** One line of a sum. A `step` explains the line above it. */
export interface WorkingLine {
  label: string;
  detail?: string;
  amount?: string;
  step?: boolean;
}

function toHundredths(value: number): number {
  return Number(value.toFixed(2));
}

export function legPriceText(leg: Leg): string {
  if (needsNoBooking(leg))
    return t(leg.priceLines.every(({ kind }) => kind === 'bus_pass') ? 'journey.showPass' : 'journey.showTicket');
  if (leg.priceKind === 'included') return t('journey.included');
  if (leg.pricePence === null && !leg.fromPence) return t(leg.bookable ? 'journey.onBooking' : 'journey.onTheDay');
  return formatPrice(priceOf([leg]));
}

function legName(leg: Leg): string {
  const service = serviceName(leg);
  return leg.toName ? t('journey.working.legTo', { service, place: leg.toName }) : service;
}

/** What a ticket asks of the traveller, in sentences. */
export function ticketTerms({ conditions, railcard }: LineTicket): string[] {
  return [...conditions, ...(railcard ? [t('journey.working.ticket.carry')] : [])];
}

/** Where a ticket goes, what it asks of the traveller, and what else they might pay. */
function ticketNotes(ticket: LineTicket): string[] {
  const { use, between, savingPence, aheadPence, hasAdvance } = ticket;
  if (use !== 'bought') return [];
  return [
    ...(between ? [t('journey.working.ticket.between', between)] : []),
    ...ticketTerms(ticket),
    ...(savingPence ? [t('journey.working.ticket.saving', { amount: formatPence(savingPence) })] : []),
    ...(aheadPence === null ? [] : [t('journey.working.ticket.ahead', { amount: formatPence(aheadPence) })]),
    ...(hasAdvance ? [t('journey.working.ticket.advance')] : []),
  ];
}

/** A fare goes by its travellers' names where they are more than a count of adults and children. */
function lineLabel({ kind, name, ticket }: PriceLine, members: readonly Member[]): string {
  const who = t(`journey.working.lines.${kind}`);
  const card = ticket?.railcard && t(`journey.railcards.${ticket.railcard}`);
  if (ticket && members.length > 1 && members.some((member) => member.name || holdingsText(member))) {
    return joinFacts(
      formatList(ticket.travellers.map((place) => travellerName(members, place))),
      card,
      name ?? (kind === 'bus_pass' && who),
    );
  }
  const label = card ? t('journey.working.withCard', { who, card }) : who;
  return name ? t('journey.working.named', { kind: label, name }) : label;
}

function priceStep(line: PriceLine, members: readonly Member[]): WorkingLine {
  const { kind, quantity, unitPence, pence, ticket } = line;
  const rate = kind === 'per_km' || kind === 'per_minute' || kind === 'per_hour' ? kind : null;
  // A rate can hold a fraction of a penny, which pounds would round away.
  const unit = Number.isInteger(unitPence)
    ? formatPence(unitPence)
    : t('journey.working.pence', { value: toHundredths(unitPence) });
  const sum = t(`journey.working.sums.${rate ?? 'each'}`, { quantity: toHundredths(quantity), unit });
  const details = [...(rate || quantity !== 1 ? [sum] : []), ...(ticket ? [ticketNotes(ticket).join(' ')] : [])];
  return {
    label: lineLabel(line, members),
    detail: details.filter(Boolean).join('\n') || undefined,
    amount: ticket?.use === 'included' ? t('journey.included') : formatPence(pence),
    step: true,
  };
}

function priceNote({ priceKind, mode, fromPence }: Leg): string | undefined {
  if (mode === 'car' && fromPence !== null) return t('journey.working.parkingExtra');
  if (priceKind === 'included' || priceKind === 'unknown') return t(`journey.working.${priceKind}`);
  const explained = mode === 'taxi' || mode === 'car' || mode === 'car_club' || mode === 'bike_hire';
  if (explained) return t(`journey.working.estimates.${mode}`);
  return priceKind === 'estimate' ? t('journey.working.estimates.fare') : undefined;
}

export function priceWorking(
  { legs, travellers }: JourneyOption,
  members: readonly Member[] = travellers,
): WorkingLine[] {
  const charged = legs.filter((leg) => leg.mode !== 'walk' && leg.mode !== 'cycle');
  if (charged.length === 0) return [{ label: t('journey.working.free'), step: true }];
  return charged.flatMap((leg) => [
    { label: legName(leg), detail: priceNote(leg), amount: legPriceText(leg) },
    ...leg.priceLines.map((line) => priceStep(line, members)),
  ]);
}

export function co2Working({ legs, party }: JourneyOption): WorkingLine[] {
  const emitting = legs.filter((leg) => CO2_GRAMS_PER_KM[leg.mode] > 0);
  return (emitting.length > 0 ? emitting : legs).map((leg) => {
    const km = leg.distanceM / 1000;
    const factor = CO2_GRAMS_PER_KM[leg.mode];
    const count = isSharedByParty(leg.mode) ? 1 : partySize(party);
    return {
      label: legName(leg),
      detail: t(`journey.working.sums.${count > 1 ? 'co2Each' : 'co2'}`, { km: toHundredths(km), factor, count }),
      amount: formatCo2(partyCo2Grams([leg], party), 'working'),
    };
  });
}
