import { formatPhone } from '@/lib/domain/contact/phone';
import type { LatLon } from '@/lib/domain/geo';

import { type Content, type Html, html } from '../../../pages/html';
import { factList } from '../../../pages/page';
import { clockTime, dayAndTime, dayOf, facts, pounds } from '../../../pages/words';
import {
  connectionWords,
  distanceWords,
  feederWords,
  passengersWords,
  routeWords,
  statusWords,
  whenWords,
} from '../job-words';
import { canCancel, canMove, type HostedOrder, type Ride, ridesOf } from '../rules';
import { form, HOME, note, type Visitor } from './visitor';

export const MAX_REASON_LENGTH = 200;

export function jobPath({ id }: HostedOrder, { trial }: Visitor): string {
  return `${HOME}/jobs/${id}${trial}`;
}

function mapLink({ lat, lon }: LatLon, label: string): Html {
  return html`<a href="https://www.openstreetmap.org/?mlat=${String(lat)}&mlon=${String(lon)}&zoom=17">${label}</a>`;
}

function endingWords(order: HostedOrder, now: Date): string {
  const { closedAt } = order;
  if (!closedAt) return statusWords(order);
  const when = dayOf(closedAt) === dayOf(now) ? `at ${clockTime(closedAt)}` : `on ${dayAndTime(closedAt)}`;
  return `${statusWords(order)} ${when}`;
}

function changesWords(order: HostedOrder, ride: Ride): string {
  const isMoved = ride.atMs !== Date.parse(ride.departAt);
  const isEdited = (order.traveller?.version ?? 1) > 1;
  return facts(
    feederWords(order, ride),
    isMoved && `Moved from ${clockTime(ride.departAt)}`,
    isEdited && 'Their details have changed',
  );
}

/** Until it is accepted, an order holds no name or number to show. */
export function offerCard(order: HostedOrder, visitor: Visitor): Html {
  const { hold, answerBy } = order;
  const rides = ridesOf(order).map(
    (ride) =>
      html`<h2 class="large">${whenWords(ride.atMs, visitor.now)}</h2>
        <p><bdi>${routeWords(order, ride)}</bdi>, ${distanceWords(ride)}</p>
        <p class="small">
          ${facts(passengersWords(order), connectionWords(order, ride))} · ${mapLink(ride.from, 'rough pickup point')}
        </p>`,
  );
  const buttons = html`<div class="buttons">
    <button class="main" name="action" value="accept">Accept</button>
    <button name="action" value="decline">Decline</button>
  </div>`;
  return html`<section class="card new stack" aria-label="New job">
    <div class="apart">
      <p class="urgent"><span class="badge">New</span> Answer by ${answerBy && clockTime(answerBy)}</p>
      <p class="large">${pounds(hold?.totalPence ?? 0)}</p>
    </div>
    ${rides}
    <p class="small">
      ${hold?.paidInVehicle ? 'The passenger pays the driver.' : 'The card is authorised.'} You see the name and number
      once you accept.
    </p>
    ${form(visitor, jobPath(order, visitor), buttons)}
  </section>`;
}

export function rideRow(order: HostedOrder, ride: Ride, visitor: Visitor): Html {
  const { ending, traveller, hold } = order;
  const when = whenWords(ride.atMs, visitor.now).replace('Today ', '');
  const title = html`<b>${when}</b> <bdi>${routeWords(order, ride)}</bdi>`;
  const pickup = traveller?.pickup;
  const about = facts(
    endingWords(order, visitor.now),
    !ending && hold?.paidInVehicle && 'take the fare',
    pickup?.reachBy === 'text' && 'text only',
    pickup?.legs.find(({ id }) => id === ride.id)?.note,
  );
  const changes = !ending && changesWords(order, ride);
  return html`<a href="${jobPath(order, visitor)}">
    <span class="apart">
      <span>${ending ? html`<s>${title}</s>` : title}</span>
      <b>${pounds(ending ? 0 : (ride.pricePence ?? 0))}</b>
    </span>
    <small><bdi>${about}</bdi></small>
    ${changes && html`<span class="urgent">${changes}</span>`}
  </a>`;
}

function rideCard(order: HostedOrder, ride: Ride, visitor: Visitor): Html {
  const exact = order.traveller?.pickup?.legs.find(({ id }) => id === ride.id);
  const title = whenWords(ride.atMs, visitor.now);
  const moving = html`<input type="hidden" name="legId" value="${ride.id}" />
    <label>New pickup time <input name="time" type="time" required value="${clockTime(ride.atMs)}" /></label>
    <button name="action" value="move">Move it, and tell the passenger</button>`;
  return html`<section class="card stack">
    <div class="apart">
      <h2 class="large">${order.ending ? html`<s>${title}</s>` : title}</h2>
      <p class="large">${pounds(order.ending ? 0 : (ride.pricePence ?? 0))}</p>
    </div>
    <p><bdi>${routeWords(order, ride)}</bdi>, ${distanceWords(ride)}</p>
    <p class="small">${connectionWords(order, ride)}</p>
    <p class="urgent">${!order.ending && changesWords(order, ride)}</p>
    ${exact?.note && html`<p class="note">Their note: <bdi>${exact.note}</bdi></p>`}
    ${exact && html`<p>${mapLink(exact.from, 'Pickup on a map')} · ${mapLink(exact.to, 'Set-down on a map')}</p>`}
    ${
      canMove(order, ride, visitor.now) &&
      html`<details>
        <summary>Move this pickup</summary>
        ${form(visitor, jobPath(order, visitor), moving)}
      </details>`
    }
  </section>`;
}

function statusNote(order: HostedOrder, now: Date): Html {
  if (order.ending) return note(`${endingWords(order, now)}.`, 'warning');
  if (order.status === 'accepted') {
    return note('Accepted. The booking waits on another operator. We will e-mail you either way.', 'warning');
  }
  return note(order.hold?.paidInVehicle ? 'Accepted. The passenger pays the driver.' : 'Accepted. Take no fare.');
}

function cancelForm(order: HostedOrder, visitor: Visitor): Html {
  const fields = html`<p class="small">
      ${ridesOf(order).length > 1 && 'This cancels every ride above.'} The passenger is told by e-mail, and pays
      nothing. If it is soon, ring them first.
    </p>
    <label>Reason, for the passenger <input name="reason" maxlength="${String(MAX_REASON_LENGTH)}" /></label>
    <button class="danger" name="action" value="cancel">Yes, cancel it</button>`;
  return html`<details class="card">
    <summary>Cancel this job</summary>
    ${form(visitor, jobPath(order, visitor), fields)}
  </details>`;
}

export function jobDetails(order: HostedOrder, visitor: Visitor): Content {
  if (order.status === 'offered') return offerCard(order, visitor);
  const { name, pickup } = order.traveller ?? {};
  const byText = pickup?.reachBy === 'text';
  const phone =
    pickup?.phone && html`<a href="${byText ? 'sms' : 'tel'}:${pickup.phone}">${formatPhone(pickup.phone)}</a>`;
  return [
    statusNote(order, visitor.now),
    ridesOf(order).map((ride) => rideCard(order, ride, visitor)),
    factList([
      ['Name', name],
      [byText ? 'Phone (text only)' : 'Phone', phone],
      ['Passengers', passengersWords(order)],
      ['Reference', order.reference],
    ]),
    canCancel(order, visitor.now) && cancelForm(order, visitor),
  ];
}
