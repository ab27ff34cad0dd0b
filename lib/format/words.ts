import type { Leg } from '../domain/journey/journey';
import type { Party } from '../domain/journey/party';
import type { Mode } from '../domain/mode';
import { t } from '../i18n';

const PASSENGER_KINDS = ['adults', 'children', 'busPass'] as const;

export function modeName(mode: Mode, vehicle: Leg['vehicle'] = null): string {
  return t(`common.modes.${vehicle ?? mode}`);
}

export function formatParty(party: Party): string {
  return PASSENGER_KINDS.filter((kind) => party[kind] > 0)
    .map((kind) => t(`common.party.${kind}Count`, { count: party[kind] }))
    .join(', ');
}

/** "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return t('common.list', { first: items.slice(0, -1).join(', '), last: items[items.length - 1] });
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
