import { beforeEach, expect, it } from 'vitest';

import type { Booking } from '@/lib/domain/booking/booking';
import { HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';
import type { WayOn } from '@/lib/domain/rescue/ways-on';

import { onTrips } from '../../testing/bookings/disruption';
import { sharedRig } from '../../testing/bookings/shared-rig';
import { type BookingRequest, Traveller } from '../../testing/bookings/traveller';
import { eraseContact } from '../record/erasure';
import { BookingStore } from '../record/store';

// The way on from a booking that its operator has cancelled whole.

const rig = await sharedRig();

let traveller: Traveller;
beforeEach(async () => {
  traveller = await Traveller.of(rig);
});

async function stranded(
  line: string,
  waysOn: string[],
  choices: Partial<BookingRequest> = {},
): Promise<{ id: string; ways: WayOn[] }> {
  const journey = onTrips(line, new Date(rig.clock.now().getTime() + HOUR_MS));
  const { id, parts } = await traveller.book(line, { journey, ...choices });
  await rig.instance.standIns.cancel(parts[0].id, 'No driver.');
  await rig.pass();
  rig.disruption.waysOn = waysOn;
  return { id, ways: (await traveller.waysOn(id)).ways };
}

async function statuses(): Promise<string[]> {
  return (await traveller.call<Booking[]>('GET /bookings')).body.map(({ status }) => status).sort();
}

it('is a new booking at the price shown, for the same people, with the same contact and notes', async () => {
  const contact = { name: 'Morag Example', phone: '0131 496 0456', assistance: ['hearing_loss'] };
  const ends = { fromName: '1 High Street', fromLabel: 'Home', toName: 'Selkirk', toLabel: '' };
  const party = { adults: 1, children: 1, busPass: 0 };
  const { id, ways } = await stranded('taxi 900', ['taxi 1200 autocabs, rail 1000 railway'], {
    ...({ contact, ...ends, party, passengers: 2 } as Partial<BookingRequest>),
    pickupNotes: [{ legId: 'leg-0', note: 'The green door' }],
  });
  const old = await traveller.read(id);
  expect(ways[0]).toMatchObject({ extraPence: 2700, toPayPence: 2700, needsPhone: false });

  const { body } = await traveller.switchTo(id, ways[0]);
  expect(body).toMatchObject({ status: 'pending', totalPence: 2700, forSomeoneElse: true, party, ...ends });
  await traveller.checkOut(body.checkoutUrl ?? '');
  const booking = await traveller.read(body.id);
  expect(booking).toMatchObject({ status: 'confirmed', paidPence: 2700, contact: old.contact });
  expect(booking.parts[0]).toMatchObject({
    driverContact: { ...contact, phone: '+441314960456' },
    pickups: [{ driverNote: 'The green door' }],
  });
  expect(await traveller.read(id)).toMatchObject({ status: 'cancelled', paidPence: 900, refundedPence: 900 });
});

it('is made once by two taps at once, and by a retry after the way has left', async () => {
  const { id, ways } = await stranded('taxi 900', ['bus 230 coaches']);
  const taps = await Promise.all([traveller.switchTo(id, ways[0], 'key'), traveller.switchTo(id, ways[0], 'key')]);
  await traveller.checkOut(taps[0].body.checkoutUrl ?? '');
  await rig.pass(2 * HOUR_MS);
  taps.push(await traveller.switchTo(id, ways[0], 'key'));
  expect(taps.map(({ status, body }) => [status, body.id])).toEqual(taps.map(() => [200, taps[0].body.id]));
  expect(await statuses()).toEqual(['cancelled', 'confirmed']);
});

it('is only one of two ways that are chosen on two devices, until that one has come to nothing', async () => {
  const { id, ways } = await stranded('taxi 900', ['bus 230 coaches', 'rail 410 railway']);
  const taps = await Promise.all(ways.map((way) => traveller.switchTo(id, way)));
  const [made, refused] = taps.sort((a, b) => a.status - b.status);
  expect([made.status, refused.body]).toMatchObject([200, { code: 'already_booked', bookingId: made.body.id }]);

  await rig.pass(21 * MINUTE_MS);
  expect((await traveller.switchTo(id, ways[1])).status).toBe(200);
  expect(await statuses()).toEqual(['cancelled', 'expired', 'pending']);
});

it('is refused at a price that has changed, and where there is nothing to book', async () => {
  const { id, ways } = await stranded('taxi 900', ['bus 230 coaches', 'walk']);
  rig.risePence = 10;
  const refusals = await Promise.all(ways.map(async (way) => (await traveller.switchTo(id, way)).body.code));
  expect(refusals.sort()).toEqual(['not_rescuable', 'price_changed']);
  expect(await statuses()).toEqual(['cancelled']);
});

it('asks for a number if it brings the first driver', async () => {
  traveller = await Traveller.of(rig, { phone: null });
  const { id, ways } = await stranded('rail 1410', ['taxi 1200 autocabs']);
  const [{ choice, extraPence, needsPhone }] = ways;
  const tap = (contact?: object) =>
    traveller.call(`POST /bookings/${id}/rescue`, { choice, extraPence, contact }, { 'idempotency-key': 'key' });
  expect([needsPhone, (await tap()).body.code]).toEqual([true, 'phone_required']);
  expect((await tap({ name: 'Ailsa Example', phone: '0131 496 0456' })).body.contact?.phone).toBe('+441314960456');
});

it('is not booked under anyone’s name once the contact has been erased', async () => {
  const { id, ways } = await stranded('taxi 900', ['bus 230 coaches']);
  const { db, jobs } = rig.instance.storage;
  await new BookingStore(db, rig.clock, jobs, []).change(id, eraseContact);
  expect((await traveller.switchTo(id, ways[0])).body.code).toBe('journey_unavailable');
  expect(await statuses()).toEqual(['cancelled']);
});
