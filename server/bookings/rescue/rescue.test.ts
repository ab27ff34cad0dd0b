import { beforeEach, describe, expect, it } from 'vitest';

import type { Booking } from '@/lib/domain/booking/booking';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';

import { onTrips } from '../../testing/bookings/disruption';
import { FirmUser } from '../../testing/bookings/firm';
import type { Message } from '../../testing/bookings/rig';
import { sharedRig, timeOut } from '../../testing/bookings/shared-rig';
import { Traveller } from '../../testing/bookings/traveller';

const rig = await sharedRig();
const { disruption } = rig;
const SELKIRK = 'rail 1310 railway, taxi 1865 autocabs';

let traveller: Traveller;
beforeEach(async () => {
  traveller = await Traveller.of(rig);
});

function book(line: string): Promise<Booking> {
  return traveller.book(line, { journey: onTrips(line, new Date(rig.clock.now().getTime() + 10 * MINUTE_MS)) });
}

/** Books a journey, and cancels one of its services. */
async function broken(line: string, waysOn: string[], legIndex = 0): Promise<Booking> {
  const booking = await book(line);
  disruption.tell(booking.journeySnapshot.legs[legIndex], 'cancelled');
  disruption.waysOn = waysOn;
  return booking;
}

async function switchToBest(id: string): Promise<Booking> {
  return (await traveller.switchTo(id, (await traveller.waysOn(id)).ways[0])).body;
}

function held({ parts }: Booking): string[] {
  return parts.flatMap(({ operatorId, pricePence, tickets }) => (tickets.length ? `${operatorId} ${pricePence}` : []));
}

/** By Stripe's own records, once the operators have been paid. */
async function settled(id: string): Promise<string> {
  await rig.pass();
  await rig.pass(2 * DAY_MS);
  const sales = rig.stripe.salesOf(id).filter(({ intent }) => intent?.status === 'succeeded');
  const moves = sales.flatMap(({ intent, refunds, transfers }) => [
    `paid ${intent?.amount}`,
    ...refunds.map(({ amount }) => `refunded ${amount}`),
    ...transfers.map(
      ({ destination, amount, amount_reversed }) => `${destination.slice(5)} ${amount - amount_reversed}`,
    ),
  ]);
  return moves.sort().join(', ');
}

describe('a way that needs no more money', () => {
  it('is made in one call, however often it is asked for, and the card is not touched', async () => {
    const { id } = await broken(SELKIRK, [SELKIRK]);
    const [way] = (await traveller.waysOn(id)).ways;
    expect(way).toMatchObject({ extraPence: 0, toPayPence: 0, lateMin: 20 });
    const taps = await Promise.all(['one', 'one', 'another'].map((key) => traveller.switchTo(id, way, key)));
    expect(taps.map(({ status }) => status).sort()).toEqual(expect.arrayContaining([200, 409]));

    const booking = await traveller.read(id);
    expect(booking).toMatchObject({ status: 'confirmed', totalPence: 3175, paidPence: 3175, refundedPence: 0 });
    expect(booking.formerParts.map(({ status }) => status)).toEqual(['cancelled', 'cancelled']);
    expect(held(booking)).toEqual(['railway 1310', 'autocabs 1865']);
    expect(await traveller.waysOn(id)).toEqual({ ways: [], stops: [] });
    expect(await settled(id)).toBe('autocabs 1865, paid 3175, railway 1310');
  });

  it('refunds what is left over', async () => {
    const { id } = await broken(SELKIRK, ['bus 760 coaches']);
    expect((await traveller.waysOn(id)).ways[0].extraPence).toBe(-2415);
    await switchToBest(id);
    expect(await settled(id)).toBe('coaches 760, paid 3175, refunded 1865, refunded 550');
  });

  it('is refused at any other price, or by a journey that was not offered', async () => {
    const { id } = await broken(SELKIRK, [SELKIRK]);
    const [way] = (await traveller.waysOn(id)).ways;
    const onward = way.choice.onward && { ...way.choice.onward, totalPricePence: 1 };
    expect((await traveller.switchTo(id, { ...way, choice: { ...way.choice, onward } })).body.code).toBe(
      'journey_invalid',
    );
    rig.risePence = 10;
    expect((await traveller.switchTo(id, way)).body.code).toBe('price_changed');
    expect((await (await Traveller.of(rig)).switchTo(id, way)).status).toBe(404);
    expect((await traveller.read(id)).rescue).toBeNull();
  });
});

describe('a dearer way', () => {
  it('asks for the difference alone, and keeps the old tickets until it is paid', async () => {
    const before = await broken(SELKIRK, ['taxi 4200 autocabs']);
    const pending = await switchToBest(before.id);
    expect(pending.rescue).toMatchObject({ status: 'pending', parts: [{ toPayPence: 1025, tickets: [] }] });
    expect(pending.parts).toEqual(before.parts);
    await traveller.checkOut(pending.rescue?.checkoutUrl ?? '');
    expect(held(await traveller.read(before.id))).toEqual(['autocabs 4200']);
    expect(await settled(before.id)).toBe('autocabs 1025, autocabs 3175, paid 1025, paid 3175');
  });

  it('takes the least that a card allows, and gives the rest back', async () => {
    const { id } = await broken('rail 1310 railway', ['rail 1320 railway']);
    await traveller.checkOut((await switchToBest(id)).rescue?.checkoutUrl ?? '');
    expect(await settled(id)).toBe('paid 1310, paid 30, railway 1290, railway 30, refunded 20');
  });
});

describe('a rescue that fails halfway', () => {
  const failures: Record<string, (pending: Booking) => Promise<unknown>> = {
    'the firm declines': async ({ rescue }) =>
      (await new FirmUser(rig, 'handcabs').signIn()).act(rescue?.parts[1].id ?? '', 'decline'),
    'the firm is silent': () => rig.pass(11 * MINUTE_MS),
    'the traveller thinks better of it': ({ id }) => traveller.call(`DELETE /bookings/${id}/rescue`),
  };

  it.each(Object.keys(failures))('leaves the tickets and the money as they were when %s', async (how) => {
    const before = await broken(SELKIRK, ['rail 1310 railway, taxi 2500 handcabs']);
    await traveller.checkOut((await switchToBest(before.id)).rescue?.checkoutUrl ?? '');
    await failures[how](await traveller.read(before.id));
    await rig.pass();
    const after = await traveller.read(before.id);
    expect(after).toMatchObject({
      status: 'confirmed',
      rescue: { status: 'failed' },
      heldPence: 0,
      releasedPence: 635,
    });
    expect([after.parts, after.journeySnapshot]).toEqual([before.parts, before.journeySnapshot]);
    expect(await settled(before.id)).toBe('autocabs 1865, paid 3175, railway 1310');
  });

  it('does not spend a fare that has been refunded meanwhile', async () => {
    const { id, parts } = await broken(SELKIRK, ['taxi 4200 autocabs']);
    const { rescue } = await switchToBest(id);
    await (await new FirmUser(rig, 'autocabs').signIn()).act(parts[1].id, 'cancel');
    await traveller.checkOut(rescue?.checkoutUrl ?? '');
    expect((await traveller.read(id)).rescue).toMatchObject({ status: 'failed', failureReason: /changed/ });
    expect(await settled(id)).toBe('paid 3175, railway 1310, refunded 1865');
  });

  it('is carried through by another instance, when an operator with its own checkout answers at last', async () => {
    const { id, parts } = await broken('rail 1410', ['bus 0 coaches']);
    timeOut(rig, 'request', ({ url }) => url.includes('/cancel'));
    expect((await traveller.waysOn(id)).ways[0].givesUp).toMatchObject([{ pence: 0, isUnasked: true }]);
    expect(held(await switchToBest(id))).toEqual(['coaches 0']);
    await rig.restart();
    rig.wire = rig.deliver;
    await rig.pass(HOUR_MS);
    expect(await rig.instance.standIns.orders([parts[0].id])).toMatchObject([{ status: 'cancelled' }]);
    expect(await traveller.read(id)).toMatchObject({ status: 'confirmed', paidPence: 1410, refundedPence: 1410 });
  });
});

describe('after departure', () => {
  it('keeps the ride that was made, and exchanges the rest of the same order', async () => {
    const before = await broken('taxi 700 autocabs, rail 1080 railway, taxi 900 autocabs', ['bus 760 coaches'], 1);
    await rig.pass(15 * MINUTE_MS);
    const after = await switchToBest(before.id);
    expect(held(after)).toEqual(['autocabs 700', 'coaches 760']);
    expect(after.parts[0].tickets).toEqual(before.parts[0].tickets.slice(0, 1));
    expect(await settled(before.id)).toBe('autocabs 700, coaches 760, paid 2680, refunded 1080, refunded 140');
    expect(new FirmUser(rig, 'autocabs').mails.at(-1)?.subject).toMatch(/^Ride off/);
  });

  it('refuses to cancel the booking, but refunds all that was unused, and it stays confirmed', async () => {
    const { id } = await broken(SELKIRK, []);
    await rig.pass(15 * MINUTE_MS);
    expect((await traveller.call(`POST /bookings/${id}/cancel`)).body.code).toBe('departed');
    const { body } = await traveller.switchTo(id, (await traveller.waysOn(id)).stops[0]);
    expect(body).toMatchObject({ status: 'confirmed', refundedPence: 3175, cancellable: false, ticketCode: null });
    expect(await traveller.waysOn(id)).toEqual({ ways: [], stops: [] });
  });

  it('refunds a service that did not run, days after the feed has forgotten it', async () => {
    const { id } = await broken(SELKIRK, []);
    for (let look = 0; look < 4; look += 1) await rig.pass(5 * MINUTE_MS);
    disruption.forget();
    expect(await settled(id)).toBe('autocabs 1865, paid 3175, railway 1310');
    await traveller.switchTo(id, (await traveller.waysOn(id)).stops[0]);
    expect(await settled(id)).toBe('autocabs 1865, paid 3175, railway 0, refunded 1310');
  });

  it.each([
    [40, 1],
    [5, 0],
  ])('remembers that a train came in %i minutes late, once the feed has forgotten it', async (lateMin, ways) => {
    const { id, journeySnapshot } = await book(SELKIRK);
    disruption.waysOn = ['taxi 1865 autocabs'];
    for (let minutes = 0; minutes < 70; minutes += 5) {
      disruption.tell(journeySnapshot.legs[0], minutes < 45 ? 30 : lateMin);
      await rig.pass(5 * MINUTE_MS);
    }
    disruption.forget();
    expect((await traveller.waysOn(id)).ways).toHaveLength(ways);
  });

  it('gives nothing back for a ticket that was used on a later train', async () => {
    const { id, parts } = await broken('rail 1310 railway', []);
    await rig.pass(40 * MINUTE_MS);
    await (await new FirmUser(rig, 'railway').signIn()).open('/operator/check', { code: parts[0].tickets[0].code });
    expect((await traveller.waysOn(id)).stops).toMatchObject([{ extraPence: 0, givesUp: [{ pence: null }] }]);
  });

  it('cancels singly a part that has yet to leave, and no other', async () => {
    const { id, parts } = await book(SELKIRK);
    await rig.pass(15 * MINUTE_MS);
    const cancel = (index: number) => traveller.call(`POST /bookings/${id}/cancel`, { partId: parts[index].id });
    expect((await cancel(0)).body.code).toBe('departed');
    await Promise.all([cancel(1), cancel(1)]);
    expect(held(await traveller.read(id))).toEqual(['railway 1310']);
    expect(await traveller.waysOn(id)).toEqual({ ways: [], stops: [] });
    expect(await settled(id)).toBe('paid 3175, railway 1310, refunded 1865');
  });
});

describe('a partly used order at an operator with its own checkout', () => {
  const TWO_TAXIS = 'taxi 700, rail 1080 railway, taxi 900';
  const isTrim = ({ url }: Message): boolean => url.endsWith('/trim');

  async function afterFirstTaxi(): Promise<Booking> {
    const booking = await broken(TWO_TAXIS, ['bus 760 coaches'], 1);
    await rig.pass(15 * MINUTE_MS);
    return booking;
  }

  async function firstLedger(id: string): Promise<string> {
    return (await traveller.ledgers(id))[0];
  }

  it.each([
    [undefined, 900],
    ['cancellation_fee', 450],
  ] as const)('is trimmed, for the refund that the card showed (fault: %s)', async (fault, pence) => {
    const { id } = await afterFirstTaxi();
    if (fault) rig.instance.standIns.faults.set(fault);
    const [way] = (await traveller.waysOn(id)).ways;
    expect(way).toMatchObject({ extraPence: 760 - 1080 - pence, givesUp: [{ pence }, { pence: 1080 }] });
    const { body } = await traveller.switchTo(id, way);
    expect(held(body)).toEqual([`taxi ${1600 - pence}`, 'coaches 760']);
    expect(body.parts[0]).toMatchObject({ tickets: [{ legIds: ['leg-0'] }], pickups: [{ legId: 'leg-0' }] });
    expect([body.paidPence - body.refundedPence, body.totalPence]).toEqual([
      2680 + way.extraPence,
      2680 + way.extraPence,
    ]);
    expect(await firstLedger(id)).toBe(`committed +1600 -${pence}`);
    expect((await traveller.atOperators(id))[0].traveller?.pickup?.legs).toMatchObject([{ id: 'leg-0' }]);
  });

  it.each([
    ['no_trim', false],
    ['refuse_cancel', false],
    ['down', true],
  ] as const)('stands unrefunded, as the card says, and is not asked again (fault: %s)', async (fault, isUnasked) => {
    const before = await afterFirstTaxi();
    rig.instance.standIns.faults.set(fault);
    const [way] = (await traveller.waysOn(before.id)).ways;
    expect(way).toMatchObject({ extraPence: 760 - 1080, givesUp: [{ pence: null, isUnasked }, { pence: 1080 }] });
    await traveller.switchTo(before.id, way);
    rig.instance.standIns.faults.clear();
    await rig.pass(HOUR_MS);
    expect(await traveller.read(before.id)).toMatchObject({ refundDuePence: 0, parts: [before.parts[0], {}] });
    expect(await firstLedger(before.id)).toBe('committed +1600');
  });

  it('is untouched by a rescue that comes to nothing', async () => {
    const { id } = await afterFirstTaxi();
    disruption.waysOn = ['taxi 4200 autocabs'];
    expect((await switchToBest(id)).rescue?.status).toBe('pending');
    await traveller.call(`DELETE /bookings/${id}/rescue`);
    await rig.pass(HOUR_MS);
    expect(await firstLedger(id)).toBe('committed +1600');
  });

  it.each(['request', 'reply'] as const)(
    'is owed its refund until it is made, once, if the %s is lost',
    async (lost) => {
      const { id } = await afterFirstTaxi();
      timeOut(rig, lost, isTrim);
      expect(await switchToBest(id)).toMatchObject({ refundDuePence: 900 });
      await rig.restart();
      rig.wire = rig.deliver;
      await rig.pass(HOUR_MS);
      expect(await traveller.read(id)).toMatchObject({ refundDuePence: 0, parts: [{ refundedPence: 900 }, {}] });
      expect(await firstLedger(id)).toBe('committed +1600 -900');
    },
  );

  it('counts each refund once, when the rest is cancelled before the trim has got through', async () => {
    const { id, parts } = await broken(TWO_TAXIS, ['bus 760 coaches'], 1);
    timeOut(rig, 'request', isTrim);
    const way = (await traveller.waysOn(id)).ways.find(({ choice }) => choice.afterLegId === 'leg-0');
    await traveller.switchTo(id, way!);
    const terms = await traveller.call(`GET /bookings/${id}/cancellation?partId=${parts[0].id}`);
    expect(terms.body).toMatchObject({ refundPence: 700 });
    await traveller.call(`POST /bookings/${id}/cancel`, { partId: parts[0].id });
    rig.wire = rig.deliver;
    await rig.pass(HOUR_MS);
    expect(await firstLedger(id)).toBe('cancelled +1600 -900 -700');
    expect(await traveller.read(id)).toMatchObject({ refundDuePence: 0 });
  });

  it('goes back whole while it is unused, if its operator does not trim, and what still serves is bought again', async () => {
    const { id } = await broken(TWO_TAXIS, ['bus 760 coaches'], 1);
    rig.instance.standIns.faults.set('no_trim');
    expect((await traveller.waysOn(id)).ways.find(({ choice }) => choice.afterLegId === 'leg-0')).toMatchObject({
      givesUp: [{ pence: 1600 }, { pence: 1080 }],
      buys: [{ pence: 700 }, { pence: 760 }],
    });
  });
});

it('cancels the booking of someone who has not set out, and won’t travel', async () => {
  const { id } = await broken(SELKIRK, []);
  const { body } = await traveller.switchTo(id, (await traveller.waysOn(id)).stops[0]);
  expect(body).toMatchObject({ status: 'cancelled', failureReason: null, refundedPence: 3175 });
});

it('asks for a number when the first driver joins a booking, and only then sends it', async () => {
  traveller = await Traveller.of(rig, { phone: null });
  const { id } = await broken('rail 1310 railway', ['taxi 900 autocabs']);
  const [{ choice, extraPence, needsPhone }] = (await traveller.waysOn(id)).ways;
  const rescue = (contact?: object) =>
    traveller.call(`POST /bookings/${id}/rescue`, { choice, extraPence, contact }, { 'idempotency-key': 'key' });
  expect([needsPhone, (await rescue()).body.code]).toEqual([true, 'phone_required']);
  const { body } = await rescue({ name: 'Ailsa Example', phone: '0131 496 0456' });
  expect([body.contact?.phone, body.parts[0].driverContact?.phone]).toEqual(['+441314960456', '+441314960456']);
});

it('sends someone who books the same journey afresh back to the booking that they have paid for', async () => {
  const { id } = await broken(SELKIRK, []);
  const later = await traveller.order(SELKIRK, {}, 40 * MINUTE_MS);
  expect((await traveller.place(later)).body).toMatchObject({ code: 'already_booked', bookingId: id });
});
