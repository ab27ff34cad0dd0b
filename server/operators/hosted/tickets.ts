import type { Ticket } from '@/lib/domain/booking/booking';

import { keyedHash } from '../../secrets';
import { lettersOf, NOT_FOR_TRAVEL } from '../conduct';
import { isStandInFirm } from './firms';
import type { HostedOrder } from './rules';

/** One for each fare, in the order of travel. Its code is the reference and a signature, short enough to type. */
export function signedTickets({ id, firmId, reference, hold }: HostedOrder, key: string): Ticket[] {
  const fares: string[][] = [];
  for (const leg of hold?.legs ?? []) {
    const covering = leg.coveredBy
      ? fares.find((legIds) => legIds.some((legId) => leg.coveredBy?.includes(legId)))
      : leg.included && fares.at(-1);
    if (covering) covering.push(leg.id);
    else fares.push([leg.id]);
  }
  return fares.map((legIds) => {
    const signature = lettersOf(Buffer.from(keyedHash(key, `ticket ${id} ${legIds[0]}`), 'base64url'));
    return { code: `${isStandInFirm(firmId) ? NOT_FOR_TRAVEL : ''}${reference}-${signature}`, legIds };
  });
}

/** As it is scanned or typed, in any case and with any spacing. */
export function readCode(typed: string): { reference: string; whole: string } {
  const whole = typed
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(NOT_FOR_TRAVEL.replaceAll('-', ''), '');
  return { reference: whole.slice(0, 8), whole };
}
