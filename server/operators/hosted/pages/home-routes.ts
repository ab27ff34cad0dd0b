import { z } from 'zod';

import { hasPickup } from '@/lib/domain/mode';

import type { Api } from '../../../http/api';
import { type Content, type Html, html } from '../../../pages/html';
import { counted, dayOf, local, momentOf, pounds } from '../../../pages/words';
import { ridesOf } from '../rules';
import { monthSpan, statementOf } from '../statement';
import { offerCard, rideRow } from './job-cards';
import { showSignIn } from './sign-in-routes';
import { checkForm, checkTicket } from './ticket-check';
import {
  form,
  HOME,
  homeLink,
  type PagesContext,
  sentOwnForm,
  showFirm,
  showStaleForm,
  signedInVisitor,
  type Visitor,
} from './visitor';

const EARLIER_MONTHS = 12;

function section(title: string, rows: Html[]): Content {
  return (
    rows.length > 0 &&
    html`<h2>${title}</h2>
      <div class="card rows">${rows}</div>`
  );
}

/** Yesterday's stay, as a job that was not driven can still be cancelled. */
async function jobLists({ orders }: PagesContext, visitor: Visitor): Promise<Content> {
  const today = dayOf(visitor.now);
  const span = { from: momentOf(today, { daysOn: -1 }), until: momentOf(today, { monthsOn: 12 }) };
  const all = await orders.ofFirm(visitor.firm.id, span);
  const rides = all
    .filter(({ status }) => status !== 'offered')
    .flatMap((order) => ridesOf(order).map((ride) => ({ order, ride })))
    .filter(({ ride }) => hasPickup(ride.mode) && ride.atMs >= span.from.getTime())
    .sort((a, b) => a.ride.atMs - b.ride.atMs);
  const rowsOn = (isDay: (day: string) => boolean): Html[] =>
    rides.filter(({ ride }) => isDay(dayOf(ride.atMs))).map(({ order, ride }) => rideRow(order, ride, visitor));
  const todays = rowsOn((day) => day === today);
  return [
    all.filter(({ status }) => status === 'offered').map((order) => offerCard(order, visitor)),
    section('Today', todays.length > 0 ? todays : [html`<p>No accepted jobs today. Each new one comes by e-mail.</p>`]),
    section(
      'Later',
      rowsOn((day) => day > today),
    ),
    section(
      'Yesterday',
      rowsOn((day) => day < today),
    ),
  ];
}

async function statements({ orders }: PagesContext, { firm, now }: Visitor): Promise<Content> {
  const month = local(now, 'yyyy-MM');
  const totals = await orders.totals(firm.id, monthSpan(month));
  const earlier = Array.from({ length: EARLIER_MONTHS }, (_, index) => {
    const start = momentOf(`${month}-01`, { monthsOn: -1 - index });
    return html`<a href="${HOME}/statement?month=${local(start, 'yyyy-MM')}">${local(start, 'MMMM yyyy')}</a>`;
  });
  const thisMonth = html`<a href="${HOME}/statement?month=${month}">
    <span class="apart">
      <span>${counted(totals.orders, firm.hasPickups ? 'job' : 'booking')}</span><b>${pounds(totals.pence)}</b>
    </span>
    <small>Download the statement</small>
  </a>`;
  return html`${section('This month', [thisMonth])}
    <details>
      <summary>Earlier statements</summary>
      <div class="card rows">${earlier}</div>
    </details>`;
}

export function registerHomeRoutes(api: Api, context: PagesContext): void {
  api.get(HOME, { schema: { hide: true } }, async (request, reply) => {
    const visitor = await signedInVisitor(context, request);
    if (!visitor) return showSignIn(reply, 200);
    const checking = html`<details>
      <summary>Check a ticket</summary>
      ${checkForm(visitor)}
    </details>`;
    const leaving = html`<div class="apart">
      <button class="link">Sign out</button>
      <button class="link" name="everywhere" value="yes">Sign out everywhere</button>
    </div>`;
    return showFirm(reply, visitor, [
      visitor.firm.hasPickups ? await jobLists(context, visitor) : checkForm(visitor),
      await statements(context, visitor),
      visitor.firm.hasPickups && checking,
      form(visitor, `${HOME}/sign-out`, leaving),
    ]);
  });

  const body = z.object({ token: z.string().default(''), code: z.string().max(500).default('') });
  api.post(`${HOME}/check`, { schema: { hide: true, body } }, async (request, reply) => {
    const visitor = await signedInVisitor(context, request);
    if (!visitor) return showSignIn(reply, 401);
    if (!sentOwnForm(visitor, request)) return showStaleForm(reply, visitor);
    const verdict = await checkTicket(context.orders, visitor, request.body.code);
    return showFirm(reply, visitor, [verdict, checkForm(visitor), homeLink(visitor)]);
  });

  const querystring = z.object({
    month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Give a month such as 2027-06.'),
  });
  api.get(`${HOME}/statement`, { schema: { hide: true, querystring } }, async (request, reply) => {
    const visitor = await signedInVisitor(context, request);
    if (!visitor) return showSignIn(reply, 401);
    const { month } = request.query;
    const statement = await statementOf(context.orders, context.takingsOf, visitor.firm.id, month);
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="forthway-${month}.csv"`)
      .header('cache-control', 'no-store')
      .send(statement);
  });
}
