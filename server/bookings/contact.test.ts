import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import type { Booking, Disclosure } from '@/lib/domain/booking/booking';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';

import { users } from '../storage/schema/accounts';
import { bookings } from '../storage/schema/bookings';
import { FRONT_DOOR } from '../testing/bookings/journeys';
import { sharedRig } from '../testing/bookings/shared-rig';
import { Traveller } from '../testing/bookings/traveller';

const rig = await sharedRig();
const { standIns, storage, privacy } = rig.instance;
let ailsa: Traveller;
beforeEach(async () => void (ailsa = await Traveller.of(rig, { assistance: ['wheelchair'] })));

const received = async (id: string) => (await ailsa.atOperators(id)).map((order) => order.traveller);
const disclosures = async () => (await ailsa.call<Disclosure[]>('GET /bookings/disclosures')).body;
const setPhone = (phone: string | null) => storage.db.update(users).set({ phone }).where(eq(users.id, ailsa.uid));
const editContact = (id: string, phone: string | null) =>
  ailsa.call(`PUT /bookings/${id}/contact`, { contact: { name: 'Ailsa Example', phone } });

describe('a phone number', () => {
  it.each(['taxi', 'drt'])('is needed for a %s', async (mode) => {
    await setPhone(null);
    const { status, body } = await ailsa.place(await ailsa.order(`rail 1410, ${mode} 860`));
    expect([status, body.code]).toEqual([422, 'phone_required']);
  });

  it('is not needed for the train alone', async () => {
    await setPhone(null);
    expect((await ailsa.book('rail 1410, taxi 860', { legIds: ['leg-0'] })).status).toBe('confirmed');
  });

  it('is not even kept on a booking without a pickup', async () => {
    const booking = await ailsa.book('rail 1410', { contact: { name: 'A', phone: '0131 496 0123', note: 'Hello' } });
    expect(booking.contact).toMatchObject({ phone: null, note: '' });
  });

  it.each([
    ['+44 (0)131 496 0123', '+441314960123'],
    ['0044 131 496 0123', '+441314960123'],
    ['131 496 0123', '+441314960123'],
    ['\u202D0131\u202F496\u2068 0123\uFE0D', '+441314960123'],
    ['+1 202 555 0123', '+12025550123'],
  ])('typed as %j reaches the driver as %s', async (typed, phone) => {
    const { id } = await ailsa.book('taxi 860', { contact: { name: 'A', phone: typed } });
    expect(await received(id)).toMatchObject([{ pickup: { phone } }]);
  });

  it('is refused with its own cause', async () => {
    const messages = new Set();
    for (const phone of ['a01314960123', '496 0123', '0131 496 012', '09098 790123']) {
      const { status, body } = await ailsa.place(await ailsa.order('taxi 860', { contact: { name: 'A', phone } }));
      expect([status, body.field]).toEqual([422, 'contact.phone']);
      messages.add(body.message);
    }
    expect(messages.size).toBe(4);
  });
});

describe('the driver', () => {
  it.each(['O’Example', 'Seònaid Nic an Tòisich', 'Łucja', '李'])('gets the name %s unchanged', async (name) => {
    const { id } = await ailsa.book('taxi 860', { contact: { name, phone: '0131 496 0456' }, forSomeoneElse: true });
    expect(await received(id)).toMatchObject([{ name, pickup: { phone: '+441314960456' } }]);
  });

  it('alone gets the phone, note and exact pickup point, and only at commit', async () => {
    const contact = { name: 'A', phone: '0131 496 0456', note: 'Green door', assistance: ['sight_loss' as const] };
    const { id, checkoutUrl } = await ailsa.start('taxi 860, rail 1410', { contact, fromName: 'High Street' });
    const personal = /4960456|Green door|sight_loss|High Street|598765/;
    expect(JSON.stringify(await ailsa.atOperators(id))).not.toMatch(personal);
    expect(await disclosures()).toEqual([]);

    await ailsa.checkOut(checkoutUrl);
    const [taxi, rail] = await ailsa.atOperators(id);
    expect(taxi.traveller?.pickup).toMatchObject({
      phone: '+441314960456',
      note: 'Green door',
      assistance: ['sight_loss'],
      legs: [{ from: { ...FRONT_DOOR, name: 'High Street' } }],
    });
    expect(JSON.stringify(rail)).not.toMatch(personal);
    expect(await disclosures()).toMatchObject([
      { operatorName: 'The taxi company', fields: ['name', 'phone', 'assistance', 'note', 'pickup_point'] },
      { operatorName: 'The rail company', fields: ['name'], deliveredAt: rig.clock.now().toISOString() },
    ]);
    expect((await ailsa.read(id)).parts[0]).toMatchObject({
      operatorPhone: '0131 496 0999',
      driverContact: { phone: '+441314960456' },
      pickups: [{ placeName: 'High Street', place: FRONT_DOOR, moved: false }],
    });
  });

  it('is not told of the profile’s assistance needs without say-so', async () => {
    const { id } = await ailsa.book('taxi 860');
    expect(await received(id)).toMatchObject([{ pickup: { phone: '+441314960123', assistance: [] } }]);
  });

  it('gets nothing when another operator can’t commit', async () => {
    standIns.faults.set('refuse_commit', 'rail');
    await ailsa.book('taxi 860, rail 1410');
    expect((await disclosures()).map(({ operatorName }) => operatorName)).toEqual(['The rail company']);
  });
});

describe('a pickup note', () => {
  const TWO_FIRMS = 'taxi 860 borders, rail 1410, taxi 700 city';
  const contact = { name: 'Ailsa Example', phone: '0131 496 0123' };
  const notesAt = async (id: string) => (await received(id)).map((traveller) => traveller?.pickup?.note);
  const pickupNotes = [
    { legId: 'leg-0', note: 'Green door' },
    { legId: 'leg-2', note: 'By the rank' },
  ];

  it('goes to its own pickup’s operator alone, and so does a change to it', async () => {
    const { id } = await ailsa.book(TWO_FIRMS, { contact, pickupNotes });
    expect(await notesAt(id)).toEqual(['Green door', undefined, 'By the rank']);
    expect(JSON.stringify((await ailsa.atOperators(id))[2])).not.toContain('Green door');

    const { body } = await ailsa.call(`PUT /bookings/${id}/contact`, { contact, pickupNotes: [pickupNotes[1]] });
    expect(await received(id)).toMatchObject([{ version: 2, pickup: { note: '' } }, { version: 1 }, { version: 1 }]);
    expect(body.parts[2].pickups).toMatchObject([{ note: 'By the rank', driverNote: 'By the rank' }]);
  });

  it('on the contact is for the first pickup, and moves on only if it is rewritten', async () => {
    const { id } = await ailsa.book(TWO_FIRMS, { contact: { ...contact, note: 'Green door' } }, HOUR_MS);
    rig.clock.advance(HOUR_MS + MINUTE_MS);
    const edit = (note: string) => ailsa.call(`PUT /bookings/${id}/contact`, { contact: { ...contact, note } });
    await edit('Green door');
    expect(await notesAt(id)).toEqual(['Green door', undefined, '']);
    await edit('By the rank');
    expect(await notesAt(id)).toEqual(['Green door', undefined, 'By the rank']);
  });

  it('says which pickup it is about, where one operator has two', async () => {
    const { id } = await ailsa.book('taxi 860, rail 1410, taxi 700', { contact, pickupNotes });
    expect((await received(id))[0]?.pickup).toMatchObject({
      note: 'Pickup 1: Green door / Pickup 2: By the rank',
      legs: [{ note: 'Green door' }, { note: 'By the rank' }],
    });
  });

  it('is refused for a leg that is no pickup', async () => {
    const { status, body } = await ailsa.place(await ailsa.order('rail 1410, taxi 860', { pickupNotes }));
    expect([status, body.field]).toEqual([422, 'pickupNotes']);
  });
});

it('keeps the traveller’s own name for a place from every operator', async () => {
  const booking = await ailsa.book('taxi 860', { fromName: '6 km north of Ettrickbridge', fromLabel: 'Home' });
  expect(booking.parts[0].pickups).toMatchObject([{ placeLabel: 'Home', placeName: '6 km north of Ettrickbridge' }]);
  expect(JSON.stringify(await ailsa.atOperators(booking.id))).not.toContain('Home');
});

describe('a booking in another person’s name', () => {
  const gran = { name: 'Morag Example', phone: '0131 496 0456' };
  async function followProfile(id: string) {
    await setPhone('+441314960789');
    await ailsa.call('POST /bookings/contact');
    const [traveller] = await received(id);
    return [traveller?.name, traveller?.pickup?.phone];
  }

  it('is left alone by the profile, though nobody said whose it was', async () => {
    const { id } = await ailsa.book('taxi 860', { contact: gran });
    expect(await followProfile(id)).toEqual(['Morag Example', '+441314960456']);
  });

  it('is left alone once they have been put on it, until the holder takes it back', async () => {
    const { id } = await ailsa.book('taxi 860');
    await ailsa.call(`PUT /bookings/${id}/contact`, { contact: gran });
    expect(await followProfile(id)).toEqual(['Morag Example', '+441314960456']);
    await editContact(id, '0131 496 0001');
    expect(await followProfile(id)).toEqual(['Ailsa Example', '+441314960789']);
  });

  it('is left alone when they share the holder’s name', async () => {
    const contact = { ...gran, name: 'Ailsa Example' };
    const { id } = await ailsa.book('taxi 860', { contact, forSomeoneElse: true });
    await editContact(id, '0131 496 0001');
    expect(await followProfile(id)).toEqual(['Ailsa Example', '+441314960001']);
  });
});

describe('“Who has my details”', () => {
  it('gives both ends of a ride, and tells what is still being sent from what never will be', async () => {
    const { id } = await ailsa.book('taxi 860', { fromName: 'High Street', toName: 'Borders General' });
    standIns.faults.set('down');
    await editContact(id, '0131 496 0001');
    await editContact(id, '0131 496 0002');
    expect(await disclosures()).toMatchObject([
      { deliveredAt: null, retrying: true },
      { deliveredAt: null, retrying: false },
      { replaced: false, rides: [{ fromName: 'High Street', toName: 'Borders General' }] },
    ]);
    standIns.faults.clear();
    await rig.pass(5 * MINUTE_MS);
    expect(await disclosures()).toMatchObject([{ retrying: false, replaced: false }, {}, { replaced: true }]);
  });

  it('says that an operator has erased them only once it has', async () => {
    await ailsa.book('taxi 860');
    standIns.faults.set('down');
    await rig.pass(31 * DAY_MS);
    expect(await disclosures()).toMatchObject([{ contact: null, rides: [], erasedByOperator: false }]);
    standIns.faults.clear();
    await rig.pass(5 * MINUTE_MS);
    expect(await disclosures()).toMatchObject([{ erasedByOperator: true }]);
  });
});

it('an account with many bookings is read in pages, and follows its profile by job', async () => {
  const past = await ailsa.book('taxi 860', {}, HOUR_MS);
  const ids: string[] = [];
  for (let days = 7; days > 0; days -= 1) ids.unshift((await ailsa.book('taxi 860', {}, days * DAY_MS)).id);
  rig.clock.advance(5 * HOUR_MS);
  const list = async (query: string) =>
    (await ailsa.call<Booking[]>(`GET /bookings?${query}`)).body.map(({ id }) => id);
  expect(await list('')).toEqual([...ids, past.id]);
  expect(await list('when=upcoming&limit=4')).toEqual(ids.slice(0, 4));
  expect(await list(`when=upcoming&limit=4&after=${ids[3]}`)).toEqual(ids.slice(4));
  expect(await list('when=past')).toEqual([past.id]);
  const sent = await ailsa.call<Disclosure[]>(`GET /bookings/disclosures?limit=2&after=${ids[5]}`);
  expect(sent.body.map(({ bookingId }) => bookingId)).toEqual([ids[6], past.id]);

  await setPhone('+441314960789');
  const { body } = await ailsa.call<Booking[]>('POST /bookings/contact');
  expect(body.map(({ parts }) => parts[0].contactUndelivered)).toEqual([false, false, false, false, false, true, true]);
  // What is put on one booking meanwhile stands.
  await editContact(ids[6], '0131 496 0001');
  await rig.pass();
  expect(await received(ids[5])).toMatchObject([{ pickup: { phone: '+441314960789' } }]);
  expect(await received(ids[6])).toMatchObject([{ pickup: { phone: '+441314960001' } }]);
});

describe('a changed contact', () => {
  it('is retried until the operator has it, and only the latest counts', async () => {
    const { id } = await ailsa.book('rail 1410, taxi 860');
    standIns.faults.set('down', 'taxi');
    await editContact(id, '0131 496 0001');
    const { body } = await editContact(id, '0131 496 0002');
    expect(body.parts[1]).toMatchObject({ contactUndelivered: true, driverContact: { phone: '+441314960123' } });
    for (let tries = 0; tries < 4; tries += 1) await rig.pass(5 * MINUTE_MS);

    standIns.faults.clear();
    await rig.pass(5 * MINUTE_MS);
    const phone = '+441314960002';
    expect(await received(id)).toMatchObject([{ version: 1, pickup: null }, { pickup: { phone } }]);
    expect((await ailsa.read(id)).parts[1]).toMatchObject({ contactUndelivered: false, driverContact: { phone } });
  });

  it('can’t lose its number, or be changed after pickup', async () => {
    const { id } = await ailsa.book('rail 1410, taxi 860', {}, HOUR_MS);
    expect((await editContact(id, null)).body.code).toBe('phone_required');
    rig.clock.advance(HOUR_MS + 19 * MINUTE_MS);
    expect((await editContact(id, '0131 496 0001')).status).toBe(200);
    rig.clock.advance(MINUTE_MS);
    expect((await editContact(id, '0131 496 0002')).body.code).toBe('pickup_passed');
  });

  it('goes from the profile to every upcoming pickup of the traveller’s own', async () => {
    const past = await ailsa.book('taxi 860', {}, 10 * MINUTE_MS);
    const own = await ailsa.book('drt 300', { contact: { name: 'A', phone: '0131 496 0123', note: 'Green door' } });
    const gran = await ailsa.book('taxi 860', {
      contact: { name: 'Gran', phone: '0131 496 0456' },
      forSomeoneElse: true,
    });
    await ailsa.book('rail 1410');
    rig.clock.advance(15 * MINUTE_MS);
    await setPhone('+441314960789');

    expect((await ailsa.call<Booking[]>('POST /bookings/contact')).body.map(({ id }) => id)).toEqual([own.id]);
    expect(await received(own.id)).toMatchObject([{ pickup: { phone: '+441314960789', note: 'Green door' } }]);
    expect(await received(past.id)).toMatchObject([{ pickup: { phone: '+441314960123' } }]);
    expect(await received(gran.id)).toMatchObject([{ pickup: { phone: '+441314960456' } }]);
  });
});

it('is erased here and at the operator 30 days after travel', async () => {
  const { id, journeySnapshot } = await ailsa.book('taxi 860');
  rig.clock.set(new Date(Date.parse(journeySnapshot.arriveAt) + 30 * DAY_MS - 1));
  await rig.pass();
  expect((await ailsa.read(id)).contact).not.toBeNull();
  await rig.pass(1);
  expect(JSON.stringify([await privacy.exportFor(ailsa.uid), await received(id)])).not.toMatch(/4960123|Ailsa/);
  expect(await disclosures()).toMatchObject([{ fields: ['name', 'phone', 'pickup_point'], contact: null }]);
});

it('of a deleted account leaves an accounting row, still gets its refund, and goes after 7 years', async () => {
  const { id, checkoutUrl } = await ailsa.start('rail 1410, taxi 860');
  await ailsa.checkOut(checkoutUrl, 'succeed', 'silent');
  expect(await privacy.blockingDeletion(storage.db, ailsa.uid)).toEqual([id]);
  const [{ id: orderId }] = await ailsa.atOperators(id);
  standIns.faults.set('down');
  await ailsa.call(`POST /bookings/${id}/cancel`);
  expect(await privacy.blockingDeletion(storage.db, ailsa.uid)).toEqual([]);
  await storage.db.transaction((tx) => privacy.anonymise(tx, ailsa.uid));

  standIns.faults.clear();
  await rig.pass(MINUTE_MS);
  const order = (await standIns.orders()).find((candidate) => candidate.id === orderId);
  expect(order).toMatchObject({ ledger: [{ kind: 'charge' }, { kind: 'refund' }], erased: true });

  const rows = () => storage.db.select().from(bookings).where(eq(bookings.id, id));
  await rig.pass(7 * 365 * DAY_MS);
  expect(await rows()).toMatchObject([{ uid: null, travel: null, status: 'cancelled', totalPence: 2270 }]);
  await rig.pass(3 * DAY_MS);
  expect(await rows()).toEqual([]);
});
