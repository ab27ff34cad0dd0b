import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Api } from '../../../http/api';
import { recordParams as params } from '../../../http/records';
import { isSameSecret } from '../../../secrets';
import * as rules from '../rules';
import { jobDetails, jobPath, MAX_REASON_LENGTH } from './job-cards';
import { showSignIn } from './sign-in-routes';
import {
  HOME,
  homeLink,
  note,
  type PagesContext,
  sentOwnForm,
  showFirm,
  showStaleForm,
  signedInVisitor,
  type Visitor,
  visitorWith,
} from './visitor';

const querystring = z.object({ trial: z.string().optional() });
const body = z.object({
  token: z.string().default(''),
  action: z.enum(['accept', 'decline', 'move', 'cancel']),
  legId: z.string().default(''),
  time: z.string().default(''),
  reason: z
    .string()
    .max(2 * MAX_REASON_LENGTH)
    .overwrite((text) => text.replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ').trim())
    .default(''),
});

type JobRequest = FastifyRequest & { params: z.infer<typeof params>; query: z.infer<typeof querystring> };

/** An old phone shows a plain box for a time. */
const TYPED_TIME = /^\s*([01]?\d|2[0-3])[:. ]?([0-5]\d)\s*$/;

/** Says why, if the order has gone past what was asked. Asking for what is already so is no fault. */
function apply(order: rules.HostedOrder, asked: z.infer<typeof body>, now: Date): string | null {
  switch (asked.action) {
    case 'accept':
      rules.accept(order, now);
      return order.ending && 'It is too late to accept this job.';
    case 'decline':
      rules.decline(order, now);
      return order.ending ? null : 'This job is already accepted. You can cancel it below.';
    case 'cancel':
      rules.cancelForFirm(order, asked.reason, now);
      return order.ending ? null : 'This job can no longer be cancelled here.';
    case 'move': {
      const [, hours, minutes] = TYPED_TIME.exec(asked.time) ?? [];
      return hours ? rules.move(order, asked.legId, `${hours}:${minutes}`, now) : 'Give a time such as 14:30.';
    }
  }
}

export function registerJobRoutes(api: Api, context: PagesContext): void {
  const { orders, firms } = context;

  function trialVisitor(order: rules.HostedOrder | undefined, given = ''): Visitor | undefined {
    const [token, firm] = order ? [orders.trialToken(order), firms.find(order.firmId)] : [];
    return token && firm && isSameSecret(given, token)
      ? visitorWith(context, firm, token, `?trial=${token}`)
      : undefined;
  }

  /** Another firm's job looks the same as one that doesn't exist. */
  async function withJob(
    request: JobRequest,
    reply: FastifyReply,
    answer: (order: rules.HostedOrder, visitor: Visitor) => Promise<FastifyReply>,
  ): Promise<FastifyReply> {
    const order = await orders.find(request.params.id);
    const visitor = trialVisitor(order, request.query.trial) ?? (await signedInVisitor(context, request));
    if (!visitor) return showSignIn(reply, 401, note('Sign in to see your jobs.'));
    if (order?.firmId === visitor.firm.id && rules.isKnownToFirm(order)) return answer(order, visitor);
    return showFirm(reply, visitor, [note('You have no such job.', 'warning'), homeLink(visitor)], 404);
  }

  api.get(`${HOME}/jobs/:id`, { schema: { hide: true, params, querystring } }, (request, reply) =>
    withJob(request, reply, async (order, visitor) =>
      showFirm(reply, visitor, [jobDetails(order, visitor), homeLink(visitor)]),
    ),
  );

  api.post(`${HOME}/jobs/:id`, { schema: { hide: true, params, querystring, body } }, (request, reply) =>
    withJob(request, reply, async (seen, visitor) => {
      if (!sentOwnForm(visitor, request)) return showStaleForm(reply, visitor);
      let fault: string | null = null;
      await orders.act(seen.id, (order, now) => (fault = apply(order, request.body, now)));
      if (!fault) return reply.redirect(jobPath(seen, visitor), 303);
      const order = (await orders.find(seen.id)) ?? seen;
      return showFirm(reply, visitor, [note(fault, 'danger'), jobDetails(order, visitor), homeLink(visitor)], 409);
    }),
  );
}
