import type { Registry } from 'prom-client';

import { DAY_MS } from '@/lib/domain/instant';
import { troubleOf } from '@/lib/domain/rescue/trouble';
import type { SupportContact } from '@/lib/domain/service-info';

import type { BookingPrivacy } from '../accounts/privacy-routes';
import type { Api } from '../http/api';
import { registerSignedIn } from '../http/signed-in';
import { OperatorDirectory } from '../operators/directory';
import { type HostingDeps, registerHosting } from '../operators/hosted/hosting';
import { fetchFromOwnServer } from '../operators/stand-in/own-server';
import { registerStandIns, type StandIns } from '../operators/stand-in/stand-ins';
import { registerGateways } from '../payments/gateways';
import type { StripeSettings } from '../payments/stripe';
import type { BookingContext, BookingDeps } from './context';
import { defineBookingMail } from './mail/booking-mail';
import { Cashier } from './money/cashier';
import { registerMoneyMetrics, takingsOfOrders } from './money/owing';
import { Settler } from './orders/settler';
import { watch } from './orders/watch';
import { bookingPrivacy, purgeAccountingRows } from './privacy';
import type { Follower } from './record/events';
import { BookingStore, MONEY_JOB, SETTLE_JOB } from './record/store';
import { registerRescueRoutes } from './rescue/rescue-routes';
import { liveOf } from './rescue/news';
import { registerBookingRoutes, registerQuoteRoute } from './routes/booking-routes';
import { registerCancelRoutes } from './routes/cancel-routes';
import { registerCallbackRoute, registerCheckoutRoute } from './routes/checkout-routes';
import { registerContactRoutes } from './routes/contact-routes';
import { BookingUrls } from './urls';
import { bookingView } from './view';

interface RegisterDeps extends BookingDeps, HostingDeps {
  stripe: StripeSettings | undefined;
  support: SupportContact;
  metrics: Registry;
  followers: Follower[];
  /** Carries calls to operators and to Stripe, and the stand-ins' callbacks. */
  send?: typeof fetch;
}

/** Adds the booking routes and jobs, payment, hosted operators, and the stand-ins if they are wanted. */
export async function registerBookings(
  api: Api,
  deps: RegisterDeps,
): Promise<{ bookings: BookingContext; privacy: BookingPrivacy; standIns: StandIns | undefined }> {
  const { clock } = deps;
  const { db, jobs, secret } = deps.storage;
  const mail = defineBookingMail({
    ...deps,
    store: () => store,
    troubleWith: (booking) => troubleOf(bookingView(context, booking), liveOf(context), clock.now().getTime()),
  });
  const store: BookingStore = new BookingStore(db, clock, jobs, [mail, ...deps.followers]);
  const urls = new BookingUrls(deps.publicUrl, await secret('checkout'));

  const send = deps.send ?? (deps.standIns ? fetchFromOwnServer(api, deps.publicUrl) : fetch);
  const standIns = deps.standIns ? await registerStandIns(api, { ...deps, send }) : undefined;
  const hosting = await registerHosting(api, deps, {
    tellBooking: (orderId) => settler.hearOf(orderId),
    takingsOf: (orderIds) => takingsOfOrders(store, orderIds),
  });
  const operators = new OperatorDirectory({ ...hosting, operators: deps.operators, standIn: standIns, send });
  const gateways = await registerGateways(api, { ...deps, db, onNews: (id) => store.lookAtMoney(db, id) });
  const cashier = new Cashier(store, gateways, operators, urls, clock);
  const settler: Settler = new Settler(store, operators, cashier, urls, deps.log);

  jobs.define(SETTLE_JOB, async (id: string): Promise<void> => {
    if (!(await settler.settle(id))) throw new Error(`booking ${id} is waiting for an operator or a gateway`);
  });
  jobs.define(MONEY_JOB, async (id: string): Promise<void> => {
    const booking = await store.find(id);
    if (booking) for (const payment of booking.payments) await cashier.read(booking, payment);
  });
  const watchFrom = jobs.define('watch-booking', (id: string): Promise<Date | void> => watch(context, id));
  const context: BookingContext = { ...deps, operators, gateways, store, settler, urls, watchFrom };
  jobs.every('purge-bookings', DAY_MS, () => purgeAccountingRows(context));
  registerMoneyMetrics(deps.metrics, store, clock);

  registerQuoteRoute(api, context);
  registerCheckoutRoute(api, context);
  await registerSignedIn(api, deps.authenticate, (scope) => {
    registerBookingRoutes(scope, context);
    registerCancelRoutes(scope, context);
    registerContactRoutes(scope, context);
    registerRescueRoutes(scope, context);
  });
  await api.register(async (scope: Api) => registerCallbackRoute(scope, context));
  return { bookings: context, privacy: bookingPrivacy(context), standIns };
}
