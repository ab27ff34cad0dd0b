import { afterAll, beforeAll, expect, test } from 'vitest';

import type { Quote } from '@/lib/domain/booking/booking';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import type { TicketChoices, Traveller } from '@/lib/domain/journey/travellers';

import { bookingParts, bookings } from '../storage/schema/bookings';
import { Customer, GALASHIELS, PASSWORD, WAVERLEY } from '../testing/bookings/customer';
import { startTestServer, type TestServer } from '../testing/test-server';

const SENIOR: Traveller = { age: 'adult', railcard: 'SRN', busPass: true };
let server: TestServer;
let customer: Customer;

beforeAll(async () => {
  server = await startTestServer();
  customer = await new Customer(server).register();
});
afterAll(() => server.close());

/** The first option with one ride, and that ride. */
async function ride(mode: string, who: object) {
  const query = {
    from: GALASHIELS,
    to: WAVERLEY,
    time: '2027-06-01T12:00:00+01:00',
    timeType: 'depart',
    modes: [mode, 'walk'],
  };
  const { body } = await customer.call<JourneyOption[]>('POST /journeys/search', { ...query, ...who });
  const journey = body.find(({ changes }) => changes === 0)!;
  return { journey, leg: journey.legs.find((leg) => leg.mode === mode)! };
}

test('a railcard goes from the search, through the quote, to the booking, and is erased with the account', async () => {
  const travellers = [SENIOR, { age: 'child' }];
  const { journey, leg } = await ride('rail', { travellers });
  expect(journey).toMatchObject({
    travellers,
    party: { adults: 0, children: 1, busPass: 1 },
    totalPricePence: 870 + 655,
  });

  const request = { journey, legIds: [leg.id], passengers: 2 };
  expect((await customer.call<Quote>('POST /bookings/quote', request)).body.totalPence).toBe(2 * 1310);
  expect((await customer.call('POST /bookings/quote', { ...request, travellers: [SENIOR] })).body).toMatchObject({
    field: 'travellers',
  });
  const buyer = await new Customer(server).register();
  const booking = await buyer.book({ ...request, travellers, totalPence: 870 + 655 });
  expect(booking).toMatchObject({ status: 'confirmed', travellers, party: journey.party });
  expect(booking.parts[0].legs[0].priceLines[0]).toMatchObject({
    name: 'Anytime Day Single',
    ticket: { railcard: 'SRN' },
  });

  await buyer.call(`POST /bookings/${booking.id}/cancel`, {});
  expect((await buyer.call('DELETE /account', { password: PASSWORD })).status).toBe(204);
  await server.storage.jobs.runDue();
  const { db } = server.storage;
  const kept = JSON.stringify([await db.select().from(bookings), await db.select().from(bookingParts)]);
  expect(kept).toContain(booking.id);
  expect(kept).not.toMatch(/SRN|Galashiels/);
});

test('a ride that a pass or a held ticket covers needs no booking', async () => {
  const { stations } = (await customer.call<TicketChoices>('GET /fares/ticket-choices')).body;
  const [fromStationId, toStationId] = ['Galashiels', 'Edinburgh Waverley'].map(
    (name) => stations.find((each) => each.name.startsWith(name))?.id,
  );
  const bySeason = await ride('rail', {
    travellers: [{ age: 'adult', tickets: [{ kind: 'rail_season', fromStationId, toStationId }] }],
  });
  expect(bySeason.leg).toMatchObject({
    bookable: false,
    pricePence: 0,
    priceLines: [{ name: expect.stringMatching(/^Season ticket, Gala/) }],
  });

  const byPass = await ride('bus', { party: { busPass: 1 } });
  expect(byPass.journey.travellers).toEqual([{ age: 'adult', busPass: true }]);
  expect(byPass.leg).toMatchObject({ bookable: false, priceLines: [{ kind: 'bus_pass', ticket: { use: 'shown' } }] });
  expect((await ride('bus', { party: { adults: 1, busPass: 1 } })).leg.bookable).toBe(true);
});
