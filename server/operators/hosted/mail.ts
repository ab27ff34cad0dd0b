import { type Letter, wordsOf } from '../../mail/letter';
import type { Outbox } from '../../mail/outbox';
import { clockTime, dayAndTime, facts, partyWords, pounds } from '../../pages/words';
import type { Database } from '../../storage/database';
import { isClosed } from '../protocol';
import type { Firm, Firms } from './firms';
import { connectionWords, distanceWords, feederWords, routeWords, statusWords } from './job-words';
import { type HostedOrder, isJob, isKnownToFirm, ridesOf } from './rules';
import { type FirmSignIn, LINK_LASTS_MINUTES } from './sign-in';

const JOB_KINDS = ['job_offered', 'job_booked', 'job_changed', 'job_feeder', 'job_trimmed', 'job_off'] as const;
type JobKind = (typeof JOB_KINDS)[number];
type About = { firmId: string; orderId?: string };

interface MailDeps {
  outbox: Outbox;
  firms: Firms;
  signIn: FirmSignIn;
  findOrder(id: string): Promise<HostedOrder | undefined>;
  publicUrl(): string;
}

export interface FirmMail {
  signInLink(db: Database, firm: Firm): Promise<void>;
  news(tx: Database, before: HostedOrder, after: HostedOrder): Promise<void>;
}

/** A firm is not told what it did itself. */
function newsBetween(before: HostedOrder, after: HostedOrder): JobKind | null {
  if (!isJob(after) || !isKnownToFirm(after)) return null;
  if (after.status === before.status) {
    if (ridesOf(after).length < ridesOf(before).length) return 'job_trimmed';
    if (after.feederNews?.feeders.length && after.feederNews.version !== before.feederNews?.version)
      return 'job_feeder';
    return after.traveller && after.traveller.version !== before.traveller?.version ? 'job_changed' : null;
  }
  if (after.ending) return after.ending === 'by_firm' ? null : 'job_off';
  return after.status === 'offered' ? 'job_offered' : after.status === 'committed' ? 'job_booked' : null;
}

/** Null if it has been overtaken. */
function openingOf(kind: JobKind, order: HostedOrder): [subject: string, text: string] | null {
  if (kind === 'job_off') return ['Job off', `${statusWords(order)}. Don’t send a driver.`];
  if (isClosed(order.status)) return null;
  if (kind === 'job_changed') return ['Job changed', 'The passenger has changed their details. See them on your page.'];
  if (kind === 'job_feeder') {
    const news = ridesOf(order).flatMap((ride) => feederWords(order, ride) ?? []);
    const advice = 'The pickup stands unless it is moved or cancelled. You can move it on your page.';
    return news.length > 0 ? [news.join('. '), `${news.join('. ')}. ${advice}`] : null;
  }
  if (kind === 'job_trimmed')
    return ['Ride off', 'The passenger’s journey has changed. Only these rides of the job stand.'];
  if (kind === 'job_booked') return ['Job booked', 'This job is booked. The name and number are on your page.'];
  if (order.status !== 'offered' || !order.answerBy) return null;
  const deadline = clockTime(order.answerBy);
  return [`New job, answer by ${deadline}`, `Can you take this job? With no answer by ${deadline}, it is declined.`];
}

/** Mail can't be erased, so the passenger's name, number, note and needs stay on the page. */
function jobLetter(kind: JobKind, order: HostedOrder, url: string): Letter | null {
  const [opening, rides, { hold }] = [openingOf(kind, order), ridesOf(order), order];
  if (!opening || !hold || rides.length === 0) return null;
  const fare = `${pounds(hold.totalPence)}, ${hold.paidInVehicle ? 'paid to the driver' : 'by card through Forthway'}`;
  return {
    subject: `${opening[0]}: ${dayAndTime(rides[0].atMs)}, ${routeWords(order, rides[0])}`,
    title: opening[0],
    opening: [opening[1]],
    link: { label: kind === 'job_offered' ? 'Accept or decline' : 'Open the job', url },
    rows: [
      ...rides.map((ride): [string, string] => [
        dayAndTime(ride.atMs),
        facts(`${routeWords(order, ride)}, ${distanceWords(ride)}`, connectionWords(order, ride)),
      ]),
      ['Passengers', partyWords(hold.party)],
      ['Fare', kind === 'job_off' ? 'None' : fare],
      ['Reference', hold.reference],
    ],
  };
}

export function defineFirmMail({ outbox, firms, signIn, findOrder, publicUrl }: MailDeps): FirmMail {
  const post = outbox.define<JobKind | 'firm_sign_in', About>([...JOB_KINDS, 'firm_sign_in'], async (mail) => {
    const firm = firms.find(mail.about.firmId);
    if (firm?.email !== mail.address) return null;
    // Made as the mail leaves, so that it is stored nowhere and its minutes start then.
    const url = `${publicUrl()}/operator/sign-in?code=${await signIn.issue('link', firm)}`;
    const closing = [`The link signs you in once, within ${LINK_LASTS_MINUTES} minutes. Don’t pass it on.`];
    if (firm.standIn) closing.push(`${firm.name} is a stand-in. Nothing here is real.`);
    if (mail.kind === 'firm_sign_in') {
      const subject = `Sign in to Forthway as ${firm.name}`;
      const opening = ['If you did not ask for this, ignore it.'];
      return wordsOf({ subject, title: subject, opening, link: { label: 'Sign in', url }, closing });
    }
    const order = await findOrder(mail.about.orderId ?? '');
    const letter = order && jobLetter(mail.kind, order, `${url}&job=${order.id}`);
    return letter ? wordsOf({ ...letter, closing }) : null;
  });

  return {
    signInLink: (db, { id, email }) =>
      post(db, { uid: null, address: email, kind: 'firm_sign_in', about: { firmId: id } }),
    async news(tx, before, after) {
      const [kind, firm] = [newsBetween(before, after), firms.find(after.firmId)];
      if (!kind || !firm) return;
      await post(tx, { uid: null, address: firm.email, kind, about: { firmId: firm.id, orderId: after.id } });
    },
  };
}
