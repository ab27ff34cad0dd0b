import { DAY_MS } from '@/lib/domain/instant';

import type { BookingPrivacy } from '../accounts/privacy-routes';
import type { Api } from '../http/api';
import { registerSignedIn } from '../http/signed-in';
import { OperatorDirectory } from '../operators/directory';
import type { OperatorSettings } from '../operators/settings';
import { fetchFromOwnServer } from '../operators/stand-in/own-server';
import { registerStandIns, type StandIns } from '../operators/stand-in/stand-ins';
import type { BookingContext, BookingDeps } from './context';
import { Settler } from './orders/settler';
import { watch } from './orders/watch';
import { bookingPrivacy, purgeAccountingRows } from './privacy';
import type { Follower } from './record/events';
import { BookingStore } from './record/store';
import { registerBookingRoutes, registerQuoteRoute } from './routes/booking-routes';
import { registerCancelRoutes } from './routes/cancel-routes';
import { registerCallbackRoute, registerCheckoutRoute } from './routes/checkout-routes';
import { registerContactRoutes } from './routes/contact-routes';
import { BookingUrls } from './urls';

interface RegisterDeps extends BookingDeps {
  operators: OperatorSettings[];
  standIns: boolean;
  followers: Follower[];
  /** Carries calls to operators, and the stand-ins' callbacks. */
  send?: typeof fetch;
}

/** Adds the booking routes and jobs, and the stand-in operators if they are wanted. */
export async function registerBookings(
  api: Api,
  deps: RegisterDeps,
): Promise<{ privacy: BookingPrivacy; standIns: StandIns | undefined }> {
  const { db, jobs, secret } = deps.storage;
  const send = deps.send ?? (deps.standIns ? fetchFromOwnServer(api, deps.publicUrl) : fetch);
  const standIns = deps.standIns ? await registerStandIns(api, { ...deps, send }) : undefined;
  const operators = new OperatorDirectory(deps.operators, standIns?.address, send);
  const urls = new BookingUrls(deps.publicUrl, await secret('checkout'));

  const settleLater = jobs.define('settle-booking', async (id: string): Promise<void> => {
    if (!(await settler.settle(id))) throw new Error(`booking ${id} is waiting for an operator`);
  });
  const watchFrom = jobs.define('watch-booking', (id: string): Promise<Date | void> => watch(context, id));
  const store = new BookingStore(db, deps.clock, settleLater, deps.followers);
  const settler = new Settler(store, operators, urls, deps.log);
  const context: BookingContext = { ...deps, operators, store, settler, urls, watchFrom };
  jobs.every('purge-bookings', DAY_MS, () => purgeAccountingRows(context));

  registerQuoteRoute(api, context);
  registerCheckoutRoute(api, context);
  await registerSignedIn(api, deps.authenticate, (scope) => {
    registerBookingRoutes(scope, context);
    registerCancelRoutes(scope, context);
    registerContactRoutes(scope, context);
  });
  await api.register(async (scope: Api) => registerCallbackRoute(scope, context));
  return { privacy: bookingPrivacy(context), standIns };
}
