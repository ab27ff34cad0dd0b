import { RAILCARDS, type TicketChoices, type Traveller } from '@/lib/domain/journey/travellers';

import { SetupError } from '../setup-error';

export const TRAVELLER_WORDS = `adult or child, then any of bus-pass, ${RAILCARDS.join(', ')}, ticket=OPERATOR and season=STATION:STATION`;

function idOf(choices: TicketChoices['operators'], what: string, text: string): string {
  const wanted = text.trim().toLowerCase();
  const exact = choices.filter(({ id, name }) => [id.toLowerCase(), name.toLowerCase()].includes(wanted));
  const found = exact.length > 0 ? exact : choices.filter(({ name }) => name.toLowerCase().startsWith(wanted));
  if (found.length === 1) return found[0].id;
  const some = found.slice(0, 5).map(({ id, name }) => `${name} (${id})`);
  throw new SetupError(
    found.length === 0 ? `No ${what} matches “${text}”.` : `“${text}” could be ${some.join(' or ')}.`,
  );
}

/** One traveller, written as `adult,SRN,bus-pass`. */
export function readTraveller(text: string, { operators, stations }: TicketChoices): Traveller {
  const traveller: Traveller = { age: 'adult' };
  for (const word of text.split(',').map((each) => each.trim())) {
    const railcard = RAILCARDS.find((code) => code === word.toUpperCase());
    const [, operator] = /^ticket=(.+)$/i.exec(word) ?? [];
    const [, from, to] = /^season=(.+):(.+)$/i.exec(word) ?? [];
    if (/^(adult|child)$/i.test(word)) traveller.age = /^child$/i.test(word) ? 'child' : 'adult';
    else if (/^bus-?pass$/i.test(word)) traveller.busPass = true;
    else if (railcard) traveller.railcard = railcard;
    else if (operator)
      (traveller.tickets ??= []).push({ kind: 'operator', operatorId: idOf(operators, 'operator', operator) });
    else if (from) {
      const [fromStationId, toStationId] = [from, to].map((name) => idOf(stations, 'station', name));
      (traveller.tickets ??= []).push({ kind: 'rail_season', fromStationId, toStationId });
    } else
      throw new SetupError(`“${word}” says nothing of a traveller. Write ${TRAVELLER_WORDS}, with commas between.`);
  }
  return traveller;
}
