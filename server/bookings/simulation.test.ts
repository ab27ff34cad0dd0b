import { expect, it } from 'vitest';

import { seededRandom } from '@/bench/row';
import type { Booking } from '@/lib/domain/booking/booking';

import { refundablePence, ticketsOf } from '../operators/stand-in/order-rules';
import { Rig } from '../testing/bookings/rig';
import { type Attempt, Simulation } from '../testing/bookings/simulation';

const BOOKINGS = Number(process.env.SIMULATED_BOOKINGS ?? 40);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const WAVE = 20;

const LAWFUL_HISTORY = /^(pending )*((confirmed )*(cancelled )*|(failed )*|(expired )*)$/;

async function audit({ traveller, order, acknowledgedIds, seen }: Attempt): Promise<Booking> {
  const { body: bookings } = await traveller.call<Booking[]>('GET /bookings');
  expect(bookings).toHaveLength(1);
  const [booking] = bookings;
  expect(new Set(acknowledgedIds)).toEqual(new Set([booking.id]));
  expect([...seen, booking].map(({ status }) => `${status} `).join('')).toMatch(LAWFUL_HISTORY);
  expect(booking).toMatchObject({ totalPence: order.totalPence, refundDuePence: 0, cancelling: false });
  expect(booking.status).not.toBe('pending');

  const orders = await traveller.atOperators(booking.id);
  expect(orders).toHaveLength(booking.parts.length);
  for (const [index, part] of booking.parts.entries()) {
    const theirs = orders[index];
    const charges = theirs.ledger.filter(({ kind }) => kind === 'charge').map(({ pence }) => pence);
    const codesShown = new Set([...seen, booking].flatMap(({ parts }) => parts[index].tickets.map(({ code }) => code)));

    // Nobody is charged twice, and no ticket was ever shown unpaid.
    expect(codesShown.size).toBeLessThanOrEqual(1);
    if (charges.length > 0 || (codesShown.size > 0 && part.pricePence > 0)) expect(charges).toEqual([part.pricePence]);
    // Every payment ends in a ticket or a refund, and both sides agree which.
    expect(theirs.status === 'committed').toBe(part.status === 'confirmed');
    expect(theirs.status).not.toMatch(/held|paid/);
    expect(part.tickets).toEqual(ticketsOf(theirs));
    expect(refundablePence(theirs)).toBe(part.tickets.length > 0 ? part.pricePence : 0);
    expect(part.paidPence - part.refundedPence).toBe(refundablePence(theirs));

    if (part.pickups.length === 0) expect(theirs.traveller?.pickup ?? null).toBeNull();
    else if (part.status === 'confirmed') expect(theirs.traveller?.pickup?.phone).toBe(booking.contact?.phone);
  }
  return booking;
}

it(`keeps money and tickets right over ${BOOKINGS} troubled bookings`, { timeout: BOOKINGS * 5000 }, async () => {
  const rig = await Rig.start();
  const simulation = new Simulation(rig, seededRandom(SEED));
  let parts = 0;
  for (let done = 0; done < BOOKINGS; done += WAVE) {
    for (const booking of await Promise.all((await simulation.wave(WAVE)).map(audit))) {
      simulation.count(`ended ${booking.status}`);
      parts += booking.parts.length;
    }
  }
  expect(await rig.instance.standIns.orders(), 'orders that belong to no booking').toHaveLength(parts);
  await rig.stop();

  if (process.env.SIMULATED_BOOKINGS) console.table(Object.fromEntries(Object.entries(simulation.tally).sort()));
  expect(Object.keys(simulation.tally)).toEqual(
    expect.arrayContaining(['ended confirmed', 'ended cancelled', 'restart', 'callback lost', 'call unanswered']),
  );
});
