import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Attempts } from '../../../accounts/attempts';
import type { Clock } from '../../../clock';
import { type Content, type Html, html } from '../../../pages/html';
import { show } from '../../../pages/page';
import { isSameSecret, keyedHash } from '../../../secrets';
import type { Database } from '../../../storage/database';
import type { Firm, Firms } from '../firms';
import type { FirmMail } from '../mail';
import type { HostedOrders } from '../orders';
import type { FirmSignIn } from '../sign-in';
import type { TakingsOf } from '../statement';

export const HOME = '/operator';
export const COOKIE = 'forthway_operator';

/** What the firms' routes share. */
export interface PagesContext {
  db: Database;
  clock: Clock;
  key: string;
  publicUrl(): string;
  firms: Firms;
  orders: HostedOrders;
  signIn: FirmSignIn;
  mail: FirmMail;
  attempts: Attempts;
  takingsOf: TakingsOf;
}

/** Someone who may act for a firm. */
export interface Visitor {
  firm: Firm;
  /** Each form carries it. Another site can make the browser send its cookie, but can't learn this. */
  formToken: string;
  /** The query string of a trial link, which opens one stand-in job and nothing else. Empty once signed in. */
  trial: string;
  now: Date;
}

export function visitorWith({ key, clock }: PagesContext, firm: Firm, secret: string, trial = ''): Visitor {
  return { firm, formToken: keyedHash(key, `form ${secret}`), trial, now: clock.now() };
}

export async function signedInVisitor(context: PagesContext, request: FastifyRequest): Promise<Visitor | undefined> {
  const session = request.cookies[COOKIE];
  const firm = session && (await context.signIn.firmOf('session', session));
  return firm ? visitorWith(context, firm, session) : undefined;
}

export function sentOwnForm({ formToken }: Visitor, { body }: { body: { token: string } }): boolean {
  return isSameSecret(body.token, formToken);
}

export function form({ formToken }: Visitor, action: string, fields: Content): Html {
  return html`<form method="post" action="${action}" class="stack">
    <input type="hidden" name="token" value="${formToken}" />${fields}
  </form>`;
}

export function note(text: string, tone: 'warning' | 'danger' | '' = ''): Html {
  return html`<p class="note ${tone}" role="status">${text}</p>`;
}

export function showFirm(reply: FastifyReply, { firm }: Visitor, body: Content, status = 200): FastifyReply {
  const subtitle = firm.hasPickups ? 'Jobs from Forthway' : 'Tickets from Forthway';
  return show(reply, { title: firm.name, subtitle, standIn: firm.standIn, body }, status);
}

export function homeLink({ firm, trial }: Visitor): Content {
  if (trial) return html`<a class="link" href="/trips">‹ Back to your trips</a>`;
  return html`<a class="link" href="${HOME}">‹ ${firm.hasPickups ? 'All jobs' : 'Back'}</a>`;
}

export function showStaleForm(reply: FastifyReply, visitor: Visitor): FastifyReply {
  const body = [note('That form was out of date, so nothing was changed. Try again.', 'danger'), homeLink(visitor)];
  return showFirm(reply, visitor, body, 403);
}
