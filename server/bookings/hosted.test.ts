import { beforeEach, describe, expect, it } from 'vitest';

import type { Booking, Disclosure, Quote } from '@/lib/domain/booking/booking';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';

import { FirmUser } from '../testing/bookings/firm';
import { RIG_URL, STRIPE_URL } from '../testing/bookings/rig';
import { sharedRig } from '../testing/bookings/shared-rig';
import { Traveller } from '../testing/bookings/traveller';

const TRAIN_AND_TAXI = 'rail 1310 railway, taxi 1865 handcabs';
const CONTACT = { name: 'Seònaid <b>Reid', phone: '0131 496 0777', note: 'Green door', assistance: ['wheelchair'] };
const PERSONAL = /Seònaid|496.?0777|Green door|55\.598765/;

const rig = await sharedRig();
let traveller: Traveller;
let firm: FirmUser;

// Each test starts at 09:00 on a day of its own, so its journey leaves at 11:00.
beforeEach(async () => {
  await rig.pass(DAY_MS - ((rig.clock.now().getTime() - 8 * HOUR_MS) % DAY_MS));
  rig.mails.length = 0;
  traveller = await Traveller.of(rig, { emailConfirmed: true });
  firm = await new FirmUser(rig, 'handcabs').signIn();
});

const book = (line = TRAIN_AND_TAXI, choices = {}) =>
  traveller.book(line, { contact: CONTACT, toName: 'Selkirk', ...choices });
const cardOf = ({ id }: Booking) => rig.stripe.salesOf(id)[0].intent?.status;

async function ownMails(): Promise<typeof rig.mails> {
  await rig.pass();
  return rig.mails.filter(({ to }) => to.startsWith(traveller.uid));
}

async function accepted(line?: string): Promise<Booking> {
  const { id, parts } = await book(line);
  await firm.act(parts.find(({ answerBy }) => answerBy)!.id, 'accept');
  return traveller.read(id);
}

describe('a job', () => {
  it('is paid for once, offered without a name, and charged when the firm accepts', async () => {
    const order = await traveller.order(TRAIN_AND_TAXI);
    expect((await traveller.call<Quote>('POST /bookings/quote', order)).body.payments).toBe(1);
    const waiting = await book();
    expect(waiting).toMatchObject({ status: 'pending', heldPence: 3175, paidPence: 0 });
    expect(waiting.parts).toMatchObject([
      { toPayPence: 0, tickets: [] },
      { answerBy: expect.stringContaining('08:10') },
    ]);
    expect(cardOf(waiting)).toBe('requires_capture');

    await rig.pass();
    const offer = firm.mails.at(-1)!;
    expect(offer.subject).toMatch(/^New job, answer by 09:10: .* 11:20, Stop 1 to Selkirk$/);
    const home = await firm.open('/operator');
    expect(home.text).toContain(
      'Answer by 09:10 £18.65 Today 11:20 Stop 1 to Selkirk, 10 km 1 adult · wheelchair · meets the 11:00',
    );
    expect(home.markup + (await firm.open(firm.newestLink)).markup).not.toMatch(PERSONAL);
    expect((await traveller.call<Disclosure[]>('GET /bookings/disclosures')).body).toMatchObject([
      { fields: ['assistance'], rides: [] },
    ]);

    const job = await firm.act(waiting.parts[1].id, 'accept');
    expect(job.text).toMatch(/Take no fare.*Green door.*Seònaid &lt;b&gt;Reid Phone 0131 496 0777/);
    const booking = await traveller.read(waiting.id);
    expect(booking).toMatchObject({
      status: 'confirmed',
      heldPence: 0,
      paidPence: 3175,
      operatorRef: booking.reference,
    });
    expect(cardOf(booking)).toBe('succeeded');
    expect((await firm.act(waiting.parts[1].id, 'accept')).status).toBe(200);
    await rig.pass();
    expect(JSON.stringify(firm.mails)).not.toMatch(PERSONAL);
  });

  it.each([
    ['declines', (id: string) => firm.act(id, 'decline'), 'We can’t take this job.'],
    ['is silent', () => rig.pass(10 * MINUTE_MS), 'We had no answer in time.'],
  ])('takes no money when the firm %s', async (_, answer, reason) => {
    const { id, parts } = await book();
    await answer(parts[1].id);
    const booking = await traveller.read(id);
    expect(booking).toMatchObject({
      status: 'failed',
      failureReason: `The handcabs company: ${reason}`,
      paidPence: 0,
      releasedPence: 3175,
    });
    expect(booking.parts.map(({ declined }) => declined)).toEqual([false, true]);
    expect(cardOf(booking)).toBe('canceled');

    const late = await firm.act(parts[1].id, 'accept');
    expect([late.status, late.text]).toEqual([409, expect.stringContaining('too late')]);
    expect(late.markup).not.toMatch(/Seònaid|wheelchair/);
    expect(await ownMails()).toMatchObject([{ text: expect.stringMatching(/No money has been taken.*another firm/s) }]);
  });

  it('must be answered inside the booking’s time, and before its train leaves', async () => {
    const paidAfter = async (minutes: number, leavesInMs = 2 * HOUR_MS) => {
      const { id, checkoutUrl } = await traveller.start(TRAIN_AND_TAXI, { bookAgain: true }, leavesInMs);
      rig.clock.advance(minutes * MINUTE_MS);
      await traveller.checkOut(checkoutUrl);
      const { parts, createdAt, failureReason } = await traveller.read(id);
      return failureReason ?? (Date.parse(parts[1].answerBy!) - Date.parse(createdAt)) / MINUTE_MS;
    };
    expect(await paidAfter(15)).toBe(19);
    expect(await paidAfter(0, 6 * MINUTE_MS)).toBe(5);
    expect(await paidAfter(19)).toContain('no time left');
  });

  it('is not offered once its train has been refused', async () => {
    const { id, checkoutUrl } = await traveller.start(TRAIN_AND_TAXI, {}, 6 * MINUTE_MS);
    rig.clock.advance(7 * MINUTE_MS);
    await traveller.checkOut(checkoutUrl);
    expect(await traveller.read(id)).toMatchObject({
      failureReason: expect.stringContaining('already left'),
      parts: [{ notice: 'That service has already left.' }, { notice: null }],
    });
  });

  it('waits for every other payment, and is withdrawn if another operator then refuses', async () => {
    const { id, checkoutUrl } = await traveller.start('car_club 2200, taxi 1865 handcabs');
    await traveller.checkOut(checkoutUrl, 'succeed', 'silent');
    expect((await traveller.read(id)).parts).toMatchObject([{ toPayPence: 2200 }, { toPayPence: 0, answerBy: null }]);
    await traveller.checkOut(checkoutUrl);
    rig.instance.standIns.faults.set('refuse_commit');
    const job = await firm.act((await traveller.read(id)).parts[1].id, 'accept');
    expect(job.text).toContain('Withdrawn by Forthway');
    expect(job.text).not.toContain('Ailsa');
    expect(await traveller.read(id)).toMatchObject({
      status: 'failed',
      paidPence: 2200,
      refundedPence: 2200,
      releasedPence: 1865,
    });
    await rig.pass();
    expect(firm.mails.at(-1)?.text).toContain('Don’t send a driver');
  });

  it('can be accepted automatically, or paid in the vehicle', async () => {
    expect(await book('taxi 900 autocabs')).toMatchObject({ status: 'confirmed', paidPence: 900 });
    await rig.pass();
    expect(new FirmUser(rig, 'autocabs').mails).toMatchObject([{ subject: expect.stringMatching(/^Job booked/) }]);

    const order = await traveller.order('taxi 1200 cashcabs', { bookAgain: true });
    expect((await traveller.call('POST /bookings/quote', order)).body).toMatchObject({
      payments: 0,
      inVehiclePence: 1200,
    });
    const { id, checkoutUrl } = (await traveller.place(order)).body;
    expect(await traveller.follow(checkoutUrl)).toBe(`${RIG_URL}/booking/${id}`);
    const cash = await new FirmUser(rig, 'cashcabs').signIn();
    expect((await cash.act((await traveller.read(id)).parts[0].id, 'accept')).text).toContain('pays the driver');
    expect(await traveller.read(id)).toMatchObject({ status: 'confirmed', totalPence: 1200, paidPence: 0 });
    expect(rig.stripe.salesOf(id)).toEqual([]);
  });

  it('is not sold without a fare, or for less than a card can be charged', async () => {
    const refusal = async (line: string) => (await traveller.place(await traveller.order(line))).body.message;
    expect(await refusal('bus ? coaches')).toContain('no published fare');
    expect(await refusal('bus 29 coaches')).toContain('less than £0.30');
    expect(await book('bus 0 coaches')).toMatchObject({ status: 'confirmed', paidPence: 0 });
  });

  it('can be moved or cancelled by its firm, and the traveller is told once', async () => {
    const { id, parts } = await accepted();
    const move = (time: string) => firm.act(parts[1].id, 'move', { legId: 'leg-1', time });
    expect((await move('15:00')).text).toContain('within 3 hours of 11:20');
    expect((await move('08:30')).text).toContain('That time has passed');
    expect((await move('half eleven')).text).toContain('such as 14:30');
    await rig.pass();
    expect((await move('1135')).text).toMatch(/Today 11:35.*Moved from 11:20/);
    expect((await traveller.read(id)).parts[1].pickups).toMatchObject([
      { moved: true, at: expect.stringContaining('T10:35') },
    ]);
    await rig.pass();

    await firm.act(parts[1].id, 'cancel', { reason: 'The <i>van\nbroke' });
    expect(await traveller.read(id)).toMatchObject({
      status: 'confirmed',
      refundedPence: 1865,
      parts: [{}, { status: 'cancelled' }],
    });
    const mails = await ownMails();
    expect(mails.map(({ subject }) => subject.split(':')[0]).sort()).toEqual([
      'Booked',
      'Booking changed',
      'Booking changed',
      'Refunded',
    ]);
    expect(mails[1].text).toContain('from 11:20 to 11:35');
    expect(mails[1].attachments?.[0].content).toMatch(/DTSTART:\d{8}T103500Z/);
    expect(mails.map(({ html }) => html).join()).toContain('The &lt;i&gt;van broke');
  });

  it('shows its firm what the passenger changes, and forgets them when they cancel', async () => {
    const { id, parts } = await accepted();
    await rig.pass();
    await traveller.call(`PUT /bookings/${id}/contact`, {
      contact: { ...CONTACT, phone: '07400 123888', reachBy: 'text' },
    });
    await rig.pass();
    expect((await firm.open('/operator')).text).toContain(
      'Accepted · text only · Green door Their details have changed',
    );
    expect((await firm.open(`/operator/jobs/${parts[1].id}`)).markup).toContain('sms:+447400123888');
    await traveller.call(`POST /bookings/${id}/cancel`);
    const job = await firm.open(`/operator/jobs/${parts[1].id}`);
    expect(job.text).toContain('Cancelled by the passenger at 09:00');
    expect(job.markup).not.toMatch(/Seònaid|123888|Green door/);
    await rig.pass();
    expect(firm.mails.slice(-2).map(({ subject }) => subject.split(':')[0])).toEqual(['Job changed', 'Job off']);
  });
});

describe('a firm’s page', () => {
  it('opens only its own jobs, and acts only on its own forms', async () => {
    const { id, parts } = await book();
    const [rival, stranger] = [await new FirmUser(rig, 'othercabs').signIn(), new FirmUser(rig, 'nobody')];
    const path = `/operator/jobs/${parts[1].id}`;
    expect((await rival.open('/operator')).text).not.toContain('Selkirk');
    const refusals = [
      await rival.open(path),
      await rival.act(parts[1].id, 'accept'),
      await stranger.open(`${path}?trial=`),
      await stranger.act(parts[1].id, 'accept'),
      await stranger.open('/operator/statement?month=2027-06'),
      await firm.act(parts[1].id, 'accept', { token: rival.formToken }),
      await firm.act(parts[1].id, 'accept', { token: '' }),
    ];
    expect(refusals.map(({ status }) => status)).toEqual([404, 404, 401, 401, 401, 403, 403]);
    expect(refusals.map(({ text }) => text).join()).not.toContain('Selkirk');
    expect(await traveller.read(id)).toMatchObject({ status: 'pending', parts: [{}, { orderUrl: null }] });
    expect(refusals[0].headers.get('content-security-policy')).toContain("default-src 'none'");
  });

  it('is signed in to by a link that works once, by its button, for 20 minutes', async () => {
    const phone = (): FirmUser => new FirmUser(rig, 'handcabs');
    const asked = await phone().open('/operator/link', { email: ' HandCabs@example.org ' });
    const unknown = await phone().open('/operator/link', { email: 'handcabz@example.org' });
    expect(unknown.text).toBe(asked.text.replace('handcabs@', 'handcabz@'));
    await rig.pass();
    const link = firm.newestLink;
    expect((await phone().open(link)).text).toContain('Sign in');
    expect((await phone().open(link, {}, { 'sec-fetch-site': 'cross-site' })).status).toBe(403);
    const second = phone();
    expect((await second.open(link, {})).text).toContain('Jobs from Forthway');
    expect((await phone().open(link, {})).status).toBe(401);

    await phone().open('/operator/link', { email: 'handcabs@example.org' });
    await rig.pass();
    rig.clock.advance(20 * MINUTE_MS);
    expect((await phone().open(firm.newestLink, {})).status).toBe(401);
    await second.open('/operator/sign-out', { everywhere: 'yes' });
    expect((await firm.open('/operator')).text).toContain('Send me a link');
  });

  it('checks its own tickets, one for each fare, and a used one is not refunded', async () => {
    const railway = await new FirmUser(rig, 'railway').signIn();
    const check = async (code: string, by = railway) => (await by.open('/operator/check', { code })).text;
    const { id, parts } = await book('rail 500 railway, bus 240 coaches, rail 700 railway');
    expect(parts[0].tickets.map(({ legIds }) => legIds)).toEqual([['leg-0'], ['leg-2']]);
    const { code } = parts[0].tickets[1];
    expect(await check(code.slice(0, -1) + (code.endsWith('B') ? 'C' : 'B'))).toContain('No ticket of yours');
    expect(await check(parts[1].tickets[0].code)).toContain('No ticket of yours');
    expect(await check(code, firm)).toContain('No ticket of yours');
    expect(await check(` ${code.toLowerCase().replace('-', ' ')} `)).toMatch(
      /Valid for the travel below\. .* 11:40 Stop 2/,
    );
    expect(await check(code)).toContain('first checked');
    expect((await traveller.call(`POST /bookings/${id}/cancel`)).body.message).toContain('has been used');

    const later = await traveller.book('rail 500 railway', {}, 3 * DAY_MS);
    expect(await check(later.ticketCode!)).toContain('Not valid today');
    await traveller.call(`POST /bookings/${later.id}/cancel`);
    expect(await check(later.ticketCode!)).toContain('Not valid. Cancelled by the passenger');
  });

  it('gives a statement in which text stays text', async () => {
    const other = await new FirmUser(rig, 'othercabs').signIn();
    const job = async (fromName: string) => {
      const { id, parts, reference } = await book('taxi 1865 othercabs', { fromName, bookAgain: true });
      await other.act(parts[0].id, 'accept');
      return { id, reference };
    };
    const [driven, cancelled] = [await job('=HYPERLINK("x"),1'), await job('Ceres')];
    await traveller.call(`POST /bookings/${cancelled.id}/cancel`);
    const day = rig.clock.now().toISOString().slice(0, 10);
    expect((await other.open('/operator')).text).toContain('1 job £18.65');
    await rig.pass(2 * DAY_MS);
    const { markup } = await other.open(`/operator/statement?month=${day.slice(0, 7)}`);
    expect(markup.split('\r\n').slice(1, -1).sort()).toEqual(
      [
        `${day},11:00,${driven.reference},"'=HYPERLINK(""x""),1 to Selkirk",Accepted,18.65,0,18.65,0,0`,
        `${day},11:00,${cancelled.reference},Ceres to Selkirk,Cancelled by the passenger,18.65,18.65,0,0,0`,
        'Total,,,,,37.3,18.65,18.65,0,0',
      ].sort(),
    );
  });
});

describe('the traveller', () => {
  it('gets a receipt with a calendar, and one mail each for cancelling and for the refund', async () => {
    const { id, reference } = await accepted();
    const [receipt] = await ownMails();
    expect(receipt.text).toMatch(
      /Taxi from Stop 1 to Selkirk\s+The handcabs company, 0131 496 0999\s+£18.65.*Paid to Forthway: £31.75.*help@example.org/s,
    );
    expect(receipt.subject).toContain(reference);
    await traveller.call(`POST /bookings/${id}/cancel`);
    const [, ...later] = await ownMails();
    expect(later.map(({ subject }) => subject.split(':')[0]).sort()).toEqual(['Booking cancelled', 'Refunded']);

    const [booked, cancelled] = [receipt, ...later].flatMap(({ attachments = [] }) =>
      attachments.map(({ content }) => content),
    );
    expect(booked.match(/STATUS:\w+/g)).toEqual(['STATUS:CONFIRMED', 'STATUS:CONFIRMED']);
    expect(cancelled.match(/STATUS:\w+/g)).toEqual(['STATUS:CANCELLED', 'STATUS:CANCELLED']);
    expect(cancelled.match(/UID:.*/g)).toEqual(booked.match(/UID:.*/g));
  });

  it('can’t put their own words in front of a stranger’s address', async () => {
    traveller = await Traveller.of(rig);
    await book('taxi 900 autocabs', { toName: 'Visit evil.example' });
    const mails = await ownMails();
    expect(mails).toHaveLength(1);
    expect(JSON.stringify(mails)).not.toMatch(/evil|Seònaid|Green door/);
  });

  it('is unknown to Stripe', async () => {
    const sent: string[] = [];
    rig.wire = (message) => (
      message.url.startsWith(STRIPE_URL) && sent.push(decodeURIComponent(message.body ?? '')),
      rig.deliver(message)
    );
    await accepted();
    expect(sent.join()).toContain('Taxi, The handcabs company');
    const lessIds = sent.join().replace(/[\da-f-]{32,}/g, '');
    expect(lessIds).not.toMatch(/Seònaid|0777|door|wheelchair|Selkirk|Stop 1|55\.\d|@/);
  });

  it('is stopped from booking a ride twice, unless it is off, for another person, or meant', async () => {
    const place = async (line: string, choices = {}, leavesInMs?: number) =>
      (await traveller.place(await traveller.order(line, choices, leavesInMs))).body;
    const declined = await book();
    await firm.act(declined.parts[1].id, 'decline');
    const { id } = await accepted();
    const refusal = {
      code: 'already_booked',
      bookingId: id,
      message: expect.stringContaining('You already have this journey'),
    };
    expect(await place(TRAIN_AND_TAXI, { contact: CONTACT })).toMatchObject(refusal);
    expect(await place('walk, taxi 1900 autocabs', { contact: CONTACT }, 125 * MINUTE_MS)).toMatchObject(refusal);
    expect(await place(TRAIN_AND_TAXI, { contact: CONTACT }, 3 * HOUR_MS)).toMatchObject({ status: 'pending' });
    expect(await place(TRAIN_AND_TAXI, { contact: CONTACT, bookAgain: true })).toMatchObject({ status: 'pending' });

    const twins = await Promise.all([1, 2].map(() => place(TRAIN_AND_TAXI)));
    expect(twins.map(({ code }) => code).sort()).toEqual(['already_booked', undefined]);
  });
});
