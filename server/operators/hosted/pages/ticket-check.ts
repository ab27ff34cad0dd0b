import type { Ticket } from '@/lib/domain/booking/booking';
import { HOUR_MS } from '@/lib/domain/instant';

import { type Content, type Html, html } from '../../../pages/html';
import { type Fact, factList } from '../../../pages/page';
import { dayAndTime, dayOf } from '../../../pages/words';
import { passengersWords, routeWords, statusWords } from '../job-words';
import type { HostedOrders } from '../orders';
import { arrivalMs, type HostedOrder, type Ride, ridesOf } from '../rules';
import { form, HOME, note, type Visitor } from './visitor';

/** For the last bus, which may arrive after midnight, and late. */
const GOOD_AFTER_ARRIVAL_MS = 3 * HOUR_MS;

export function checkForm(visitor: Visitor): Html {
  const fields = html`<label>
      Ticket code, typed or scanned
      <input name="code" required autocomplete="off" autocapitalize="characters" spellcheck="false" />
    </label>
    <button>Check the ticket</button>`;
  return html`<div class="card">${form(visitor, `${HOME}/check`, fields)}</div>`;
}

function ridesOn(order: HostedOrder, ticket: Ticket): Ride[] {
  return ridesOf(order).filter(({ id }) => ticket.legIds.includes(id));
}

function faultOf(order: HostedOrder, rides: Ride[], now: Date): string | null {
  if (order.status !== 'committed') return `Not valid. ${statusWords(order)}.`;
  const isNow = (ride: Ride): boolean =>
    dayOf(ride.atMs) === dayOf(now) ||
    (now.getTime() > ride.atMs - HOUR_MS && now.getTime() < arrivalMs(ride) + GOOD_AFTER_ARRIVAL_MS);
  return rides.some(isNow) ? null : 'Not valid today.';
}

/** A ticket that passes is marked as used, and its traveller can no longer cancel it. */
export async function checkTicket(orders: HostedOrders, { firm, now }: Visitor, typed: string): Promise<Content> {
  const found = await orders.withTicket(firm.id, typed);
  if (!found) return note('Not valid. No ticket of yours has that code.', 'danger');

  let { order } = found;
  const rides = ridesOn(order, found.ticket);
  await orders.change(order.id, (current) => {
    order = structuredClone(current);
    if (!faultOf(current, rides, now)) current.checkedAt ??= now;
  });
  const fault = faultOf(order, rides, now);
  return [
    fault ? note(fault, 'danger') : note('Valid for the travel below.'),
    !fault && order.checkedAt && note(`This booking was first checked on ${dayAndTime(order.checkedAt)}.`, 'warning'),
    factList([
      ...rides.map((ride): Fact => [dayAndTime(ride.atMs), routeWords(order, ride)]),
      ['Name', order.traveller?.name],
      ['Passengers', passengersWords(order)],
      ['Reference', order.reference],
    ]),
  ];
}
