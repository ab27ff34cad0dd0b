import { afterAll, expect, it } from 'vitest';

import type { Booking, CancellationTerms, Quote } from '@/lib/domain/booking/booking';
import { isBackCancelled } from '@/lib/domain/booking/both-ways';
import type { LatLon } from '@/lib/domain/geo';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import type { Traveller } from '@/lib/domain/journey/travellers';
import type { Mode } from '@/lib/domain/mode';
import type { Outing } from '@/lib/domain/outing/outing';

import { Customer, GALASHIELS, MELROSE, WAVERLEY } from '../testing/bookings/customer';
import type { BookingRequest } from '../testing/bookings/traveller';
import { startTestServer } from '../testing/test-server';

const server = await startTestServer();
afterAll(() => server.close());

const at = (time: string): string => `2027-06-02T${time}:00+01:00`;

function whole(journey: JourneyOption): { journey: JourneyOption; legIds: string[] } {
  return { journey, legIds: journey.legs.filter((leg) => leg.bookable).map((leg) => leg.id) };
}

/** The best outing that goes both ways by one mode, as a new customer would order it. */
async function dayOut(
  from: LatLon,
  to: LatLon,
  mode: Mode,
  travellers: Traveller[] = [{ age: 'adult' }],
): Promise<{ customer: Customer; outing: Outing; order: BookingRequest }> {
  const customer = await new Customer(server).register();
  const back = { time: at('16:00'), timeType: 'depart' };
  const query = { from, to, time: at('10:00'), timeType: 'depart', modes: [mode, 'walk'], travellers, back };
  const { body: outings } = await customer.call<Outing[]>('POST /journeys/there-and-back', query);
  const outing = outings.find(({ out }) => out.legs.some((leg) => leg.mode === mode))!;
  const request = { ...whole(outing.out), back: whole(outing.back), passengers: travellers.length, travellers };
  const { totalPence } = (await customer.call<Quote>('POST /bookings/quote', request)).body;
  return { customer, outing, order: { ...request, totalPence, fromName: 'Here', toName: 'There' } };
}

it.each([
  ['rail', GALASHIELS, WAVERLEY, 1],
  ['bus', GALASHIELS, WAVERLEY, 1],
  ['drt', GALASHIELS, MELROSE, 2],
  ['taxi', GALASHIELS, MELROSE, 2],
  ['car_club', GALASHIELS, MELROSE, 1],
] as const)(
  'books both ways by %s in one payment, at the price that the search showed',
  async (mode, from, to, orders) => {
    const { customer, outing, order } = await dayOut(from, to, mode, [
      { age: 'adult', railcard: 'TST' },
      { age: 'child' },
    ]);
    const booking = await customer.book(order);
    expect(booking).toMatchObject({
      status: 'confirmed',
      paidPence: outing.totalPricePence,
      journeySnapshot: outing.out,
      back: { journey: outing.back, legIds: order.back?.legIds },
    });
    expect(booking.parts).toHaveLength(orders);
  },
);

it('sells a return as one ticket, which is not given up for one way alone', async () => {
  const { customer, order } = await dayOut(GALASHIELS, WAVERLEY, 'rail');
  const booking = await customer.book(order);
  const legIds = [...order.legIds, ...order.back!.legIds.map((id) => `back-${id}`)];
  expect(booking).toMatchObject({ totalPence: 1440, back: { cancelBy: null }, parts: [{ tickets: [{ legIds }] }] });
  const refused = await customer.call(`POST /bookings/${booking.id}/cancel`, { only: 'back' });
  expect([refused.status, refused.body.code]).toEqual([409, 'not_cancellable']);
});

it('charges for a way back that was included, if the way out is left out', async () => {
  const { customer, order } = await dayOut(GALASHIELS, WAVERLEY, 'rail');
  const { body: quote } = await customer.call<Quote>('POST /bookings/quote', { ...order, legIds: [] });
  expect(quote).toMatchObject({ totalPence: 1310, legs: [{ included: false }] });
});

it('picks up at each end in turn, and cancels the ride home after the ride out has gone', async () => {
  const { customer, order } = await dayOut(GALASHIELS, MELROSE, 'drt');
  const booking = await customer.book(order);
  const { id, parts } = booking;
  expect(parts.map(({ pickups }) => pickups.map(({ placeName }) => placeName))).toEqual([['Here'], ['There']]);

  const started = server.clock.now();
  server.clock.set(at('12:00'));
  await customer.signIn();
  expect((await customer.call(`POST /bookings/${id}/cancel`)).body.code).toBe('departed');
  const terms = await customer.call<CancellationTerms>(`GET /bookings/${id}/cancellation?only=back`);
  expect(terms.body.refundPence).toBe(350);
  const cancel = (): Promise<{ body: Booking }> => customer.call(`POST /bookings/${id}/cancel`, { only: 'back' });
  const left = { status: 'confirmed', refundedPence: 350, parts: [{ status: 'confirmed' }, { status: 'cancelled' }] };
  expect((await cancel()).body).toMatchObject(left);
  const again = (await cancel()).body;
  expect(again).toMatchObject(left);
  expect([booking, again].map(isBackCancelled)).toEqual([false, true]);
  server.clock.set(started.toISOString());
});

it('refuses a way back that is altered, leaves first or is already booked', async () => {
  const { customer, outing, order } = await dayOut(GALASHIELS, WAVERLEY, 'rail');
  const refusal = async (changes: Partial<BookingRequest>): Promise<unknown[]> => {
    const { body } = await customer.call('POST /bookings', { ...order, ...changes });
    return [body.code, body.field];
  };
  const altered = whole({ ...outing.back, arriveAt: at('23:00') });
  expect(await refusal({ back: altered })).toEqual(['journey_invalid', 'back.journey']);
  expect(await refusal({ ...whole(outing.back), back: whole(outing.out) })).toEqual([
    'journey_invalid',
    'back.journey',
  ]);

  await customer.book(order);
  expect(await refusal({ ...whole(outing.back), back: null, totalPence: 1310 })).toEqual(['already_booked', undefined]);
});
