import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import type { FastifyError } from 'fastify';

import { DAY_MS } from '@/lib/domain/instant';

import { Attempts } from '../../accounts/attempts';
import type { Clock } from '../../clock';
import { type Api, refusalFor } from '../../http/api';
import type { Outbox } from '../../mail/outbox';
import { html } from '../../pages/html';
import { show } from '../../pages/page';
import type { Storage } from '../../storage/storage';
import { isHosted, type OperatorSettings } from '../settings';
import { Firms, type KnownOperator } from './firms';
import { defineFirmMail } from './mail';
import { HostedOrders } from './orders';
import { registerHomeRoutes } from './pages/home-routes';
import { registerJobRoutes } from './pages/job-routes';
import { registerSignInRoutes } from './pages/sign-in-routes';
import { HOME, note, type PagesContext } from './pages/visitor';
import { FirmSignIn } from './sign-in';
import type { TakingsOf } from './statement';

export interface HostingDeps {
  storage: Storage;
  clock: Clock;
  outbox: Outbox;
  publicUrl(): string;
  operators: OperatorSettings[];
  standIns: boolean;
  /** By `operatorId`, in the network now in service. */
  knownOperators(): ReadonlyMap<string, KnownOperator>;
  limitsRate: boolean;
}

interface Bookings {
  tellBooking(orderId: string): Promise<void>;
  takingsOf: TakingsOf;
}

const MAX_FORM_BYTES = 10_000;

/** Runs the operator's side for firms that have no system: their orders, their mail and their page. */
export async function registerHosting(
  api: Api,
  deps: HostingDeps,
  { tellBooking, takingsOf }: Bookings,
): Promise<{ firms: Firms; hostedOrders: HostedOrders }> {
  const { storage, clock, publicUrl } = deps;
  const { db } = storage;
  const key = await storage.secret('hosted');
  const firms = new Firms(deps.operators.filter(isHosted), deps.standIns, deps.knownOperators);
  const signIn = new FirmSignIn(db, clock, firms);
  const mail = defineFirmMail({ ...deps, firms, signIn, findOrder: (id) => orders.find(id) });
  const orders: HostedOrders = new HostedOrders({ storage, clock, key, publicUrl, tellBooking, tellFirm: mail.news });
  const attempts = new Attempts(db, clock, key, deps.limitsRate);
  const context: PagesContext = { db, clock, key, publicUrl, firms, orders, signIn, mail, attempts, takingsOf };
  storage.jobs.every('sweep-firm-tokens', DAY_MS, () => signIn.sweep());

  await api.register(async (scope: Api) => {
    await scope.register(cookie);
    await scope.register(formbody, { bodyLimit: MAX_FORM_BYTES });
    scope.setErrorHandler((error: FastifyError, request, reply) => {
      const { status, message } = refusalFor(error, request);
      const body = [note(message, 'danger'), html`<a class="link" href="${HOME}">‹ Back</a>`];
      return show(reply, { title: 'That didn’t work', body }, status);
    });
    for (const register of [registerSignInRoutes, registerHomeRoutes, registerJobRoutes]) register(scope, context);
  });
  return { firms, hostedOrders: orders };
}
