import { afterAll, expect, it, onTestFinished } from 'vitest';

import type { Booking, Quote } from '@/lib/domain/booking/booking';
import type { LatLon } from '@/lib/domain/geo';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { MODES } from '@/lib/domain/mode';
import type { Outing } from '@/lib/domain/outing/outing';
import type { Stop, WayOn, WaysOn } from '@/lib/domain/rescue/ways-on';

import { Customer, GALASHIELS, WAVERLEY } from '../../testing/bookings/customer';
import { startTestServer } from '../../testing/test-server';

// By the sample's own planner and fares: Galashiels to Edinburgh is £13.10 single, and £14.40 off-peak return.

const server = await startTestServer();
afterAll(() => server.close());

const FALKIRK = { lat: 55.9917, lon: -3.7923 };

function whole(journey: JourneyOption): { journey: JourneyOption; legIds: string[] } {
  return { journey, legIds: journey.legs.filter((leg) => leg.bookable).map((leg) => leg.id) };
}

class Trip {
  constructor(
    private readonly customer: Customer,
    public booking: Booking,
  ) {}

  async cancelTrain(journey: JourneyOption | undefined, index = 0): Promise<WaysOn> {
    server.network.sampleLive?.cancel(journey?.legs.flatMap(({ tripId }) => tripId ?? [])[index] ?? '');
    await server.network.live.poll();
    await this.customer.signIn();
    return (await this.customer.call<WaysOn>(`POST /bookings/${this.booking.id}/ways-on`, {})).body;
  }

  /** What the traveller has then paid in all, and the rides on each of their tickets. */
  async take(option: WayOn | Stop | undefined): Promise<[number, ...number[]]> {
    const { id } = this.booking;
    const { checkoutUrl } = (await this.customer.call(`POST /bookings/${id}/rescue`, option)).body.rescue ?? {};
    if (checkoutUrl) await this.customer.pay(checkoutUrl);
    this.booking = (await this.customer.call(`GET /bookings/${id}`)).body;
    const { paidPence, refundedPence, parts } = this.booking;
    return [paidPence - refundedPence, ...parts.flatMap(({ tickets }) => tickets.map(({ legIds }) => legIds.length))];
  }
}

async function dayOut(out: string, back: string): Promise<Trip> {
  const customer = await new Customer(server).register();
  const when = (time: string) => ({ time: `2027-06-01T${time}:00+01:00`, timeType: 'depart' });
  const query = { from: GALASHIELS, to: WAVERLEY, ...when(out), back: when(back), modes: ['rail', 'walk'] };
  const [outing] = (await customer.call<Outing[]>('POST /journeys/there-and-back', query)).body;
  const request = { ...whole(outing.out), back: whole(outing.back), passengers: 1 };
  const { totalPence } = (await customer.call<Quote>('POST /bookings/quote', request)).body;
  expect(totalPence).toBe(1440);
  return new Trip(customer, await customer.book({ ...request, totalPence }));
}

async function oneWay(from: LatLon, to: LatLon): Promise<Trip> {
  const customer = await new Customer(server).register();
  return new Trip(customer, await customer.book(await customer.order(from, to, ['rail'])));
}

const byBus = ({ legs }: WayOn): boolean => legs.every(({ mode }) => mode === 'bus' || mode === 'walk');

it('moves a return to a later train out, for nothing, and its way back stays covered', async () => {
  const trip = await dayOut('10:00', '19:00');
  const { ways } = await trip.cancelTrain(trip.booking.journeySnapshot);
  expect(await trip.take(ways[0])).toEqual([1440, 1, 1]);
});

it('charges a single for the train back of someone who now goes out by bus', async () => {
  const trip = await dayOut('11:00', '19:00');
  const way = (await trip.cancelTrain(trip.booking.journeySnapshot)).ways.find(byBus);
  const busPence = way?.buys.find(({ mode }) => mode === 'bus')?.pence ?? NaN;
  expect(await trip.take(way)).toEqual([busPence + 1310, 1, 1]);
});

it('lets a return that has been used one way cover a later train back, or come down to a single', async () => {
  const [later, stopping] = [await dayOut('12:00', '15:00'), await dayOut('12:00', '15:00')];
  server.clock.set('2027-06-01T14:30:00+01:00');
  const { ways } = await later.cancelTrain(later.booking.back?.journey);
  expect(await later.take(ways[0])).toEqual([1440, 1, 1]);
  const { stops } = await stopping.cancelTrain(stopping.booking.back?.journey);
  expect(await stopping.take(stops[0])).toEqual([1310, 1]);
});

it('does the same for a return from an operator with its own checkout', async () => {
  const { checkoutModes } = server.standIns!;
  server.standIns!.checkoutModes = MODES;
  onTestFinished(() => void (server.standIns!.checkoutModes = checkoutModes));
  const [later, stopping] = [await dayOut('15:00', '18:00'), await dayOut('15:00', '18:00')];
  server.clock.set('2027-06-01T17:45:00+01:00');
  const { ways } = await later.cancelTrain(later.booking.back?.journey);
  expect(await later.take(ways[0])).toEqual([1440, 1, 1]);
  const { stops } = await stopping.cancelTrain(stopping.booking.back?.journey);
  expect(await stopping.take(stops[0])).toEqual([1310, 1]);
  expect(stopping.booking.parts).toMatchObject([{ paidTo: 'operator', refundedPence: 130 }]);
});

it('keeps the first train of two, and asks nothing for a later second', async () => {
  const trip = await oneWay(GALASHIELS, FALKIRK);
  const { totalPence, journeySnapshot } = trip.booking;
  const { ways } = await trip.cancelTrain(journeySnapshot, 1);
  expect(ways[0]).toMatchObject({ extraPence: 0, keeps: [{ mode: 'rail' }] });
  expect(await trip.take(ways[0])).toEqual([totalPence, 1, 1]);
});
