import { DAY_MS } from '@/lib/domain/instant';

import type { Api } from '../http/api';
import { registerSignedIn } from '../http/signed-in';
import { OperatorDirectory } from '../operators/directory';
import type { OperatorSettings } from '../operators/settings';
import { fetchFromOwnServer } from '../operators/stand-in/own-server';
import { registerStandIns, type StandIns } from '../operators/stand-in/stand-ins';
import { registerBookingRoutes, registerQuoteRoute } from './booking-routes';
import { registerCancelRoutes } from './cancel-routes';
import { registerCallbackRoute, registerCheckoutRoute } from './checkout-routes';
import { registerContactRoutes } from './contact-routes';
import type { BookingContext, BookingDeps } from './context';
import { Links } from './links';
import { BookingPrivacy } from './privacy';
import { Settler } from './settler';
import { BookingStore } from './store';
import { watch } from './watch';

interface OperatorDeps {
  operators: OperatorSettings[];
  standIns: boolean;
  /** Carries calls to operators, and the stand-ins' callbacks. */
  send?: typeof fetch;
}

/** Adds the booking routes and jobs, and the stand-in operators if they are wanted. */
export async function registerBookings(
  api: Api,
  deps: BookingDeps & OperatorDeps,
): Promise<{ privacy: BookingPrivacy; standIns: StandIns | undefined }> {
  const { db, jobs, secret } = deps.storage;
  const send = deps.send ?? (deps.standIns ? fetchFromOwnServer(api, deps.publicUrl) : fetch);
  const standIns = deps.standIns ? await registerStandIns(api, { ...deps, send }) : undefined;
  const operators = new OperatorDirectory(deps.operators, standIns?.address, send);
  const links = new Links(deps.publicUrl, await secret('checkout'));

  const settleLater = jobs.define('settle-booking', async (id: string): Promise<void> => {
    if (!(await settler.settle(id))) throw new Error(`booking ${id} is waiting for an operator`);
  });
  const watchFrom = jobs.define('watch-booking', (id: string): Promise<Date | void> => watch(context, id));
  const store = new BookingStore(db, deps.clock, settleLater);
  const settler = new Settler(store, operators, links, deps.log);
  const context: BookingContext = { ...deps, operators, store, settler, links, watchFrom };
  const privacy = new BookingPrivacy(context);
  jobs.every('purge-bookings', DAY_MS, () => privacy.purgeAccountingRows());

  registerQuoteRoute(api, context);
  registerCheckoutRoute(api, context);
  await registerSignedIn(api, deps.authenticate, (scope) => {
    registerBookingRoutes(scope, context);
    registerCancelRoutes(scope, context);
    registerContactRoutes(scope, context);
  });
  await api.register(async (scope: Api) => registerCallbackRoute(scope, context));
  return { privacy, standIns };
}
