import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import type { Logger } from 'pino';

import { registerAccounts } from './accounts/accounts';
import { registerPrivacyRoutes } from './accounts/privacy-routes';
import { followForAlerts, registerAlerts } from './alerts/register';
import { registerBookings } from './bookings/register';
import type { Clock } from './clock';
import { createApi, type Api } from './http/api';
import { registerAppLinks } from './http/app-links';
import { registerMonitoring } from './http/monitoring';
import { registerOpenApi } from './http/openapi';
import { registerProtection } from './http/protection';
import { registerSignedIn } from './http/signed-in';
import { registerWebApp } from './http/web-app';
import { type JourneyDeps, registerJourneyRoutes, searcherOf } from './journeys/journey-routes';
import { isAuthentic } from './journeys/signature';
import { registerRealtimeRoutes } from './live/realtime-routes';
import type { Mailer } from './mail/mailer';
import { Outbox } from './mail/outbox';
import { dayOfDate } from './model/schedule';
import { registerInfoRoute } from './network/info-route';
import type { Network } from './network/network';
import type { NetworkFile } from './network/network-file';
import { registerNetworkMetrics } from './network/network-metrics';
import { checkServed } from './operators/hosted/firms';
import type { StandIns } from './operators/stand-in/stand-ins';
import { registerSavedPlaces } from './places/saved-place-routes';
import { SavedPlaces } from './places/saved-places';
import { registerPlaceSearch } from './places/search-routes';
import { registerRegionRoutes } from './region/routes';
import { SAMPLE_SUPPORT } from './sample/support';
import type { Settings } from './settings';
import { SetupError } from './setup-error';
import type { Storage } from './storage/storage';
import { SearchCounter } from './support/search-counter';
import { Turns } from './turns';
import { registerStopRoutes } from './stops/stop-routes';
import { registerTileRoute } from './tiles/tile-route';

const ANY_HOST = /\b0\.0\.0\.0|\[::]/;

export interface ServerParts {
  settings: Settings;
  file: NetworkFile;
  /** The network in service, which a refresh replaces. */
  network(): Network;
  storage: Storage;
  clock: Clock;
  mailer: Mailer;
  log: Logger;
  webFolder: string | undefined;
}

export interface Server {
  url: string;
  api: Api;
  standIns: StandIns | undefined;
  /** Answers the requests in hand first. */
  close(): Promise<void>;
}

/** Wires every feature to one HTTP server, and listens. */
export async function startServer(parts: ServerParts): Promise<Server> {
  const { settings, file, network, storage, clock, mailer, log } = parts;
  const limitsRate = settings.RATE_LIMIT;
  const signingKey = await storage.secret('journeys');
  const api = createApi({ loggerInstance: log, trustProxy: settings.TRUST_PROXY });

  // Never from a request's Host header, which would let a stranger choose where a sign-in link leads.
  const publicUrl = (): string => settings.PUBLIC_URL ?? api.listeningOrigin.replace(ANY_HOST, 'localhost');

  await registerProtection(api, { limitsRate, hasTiles: file.mapStyle !== undefined });
  await registerOpenApi(api);
  // A search's reply repeats itself, so these levels make it a fifteenth of the size in under a millisecond.
  await api.register(compress, {
    globalDecompression: false,
    // Up to this size, a stream's trips through the thread pool take longer than the work itself.
    syncThreshold: 256 * 1024,
    zlibOptions: { level: 4 },
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } },
  });
  const metrics = registerMonitoring(api, storage, settings.METRICS_TOKEN);

  registerNetworkMetrics(metrics, { file, network, clock });
  const { SUPPORT_EMAIL: email = null, SUPPORT_PHONE: phone = null } = settings;
  const support = file.sample && !email && !phone ? SAMPLE_SUPPORT : { email, phone };
  registerInfoRoute(api, { file, network, clock, support });
  registerRegionRoutes(api, { region: () => network().region });
  registerPlaceSearch(api, { gazetteer: () => network().gazetteer });
  const searches = new SearchCounter(storage.db, clock, log);
  api.addHook('onClose', () => searches.save());
  const searchers = Math.max(1, settings.SEARCH_WORKERS);
  const journeys: JourneyDeps = {
    network,
    clock,
    signingKey,
    turns: new Turns({ atOnce: searchers, eachAtOnce: searchers, limitsRate }),
    onSearch: (...search) => searches.count(...search),
  };
  registerJourneyRoutes(api, journeys);
  registerStopRoutes(api, { network, clock });
  registerTileRoute(api, { tiles: () => network().tiles });
  registerRealtimeRoutes(api, { live: () => network().live });

  const outbox = new Outbox(storage, clock, mailer);
  const accounts = await registerAccounts(api, { storage, clock, outbox, publicUrl, limitsRate });
  const { authenticate } = accounts;
  const places = new SavedPlaces(storage.db, clock, (point) => network().region.locate(point));
  const { STRIPE_SECRET_KEY: secretKey, STRIPE_WEBHOOK_SECRET: webhookSecret, STRIPE_API_URL: apiUrl } = settings;
  checkServed(file, network().operators);
  const { bookings, privacy, standIns } = await registerBookings(api, {
    storage,
    clock,
    publicUrl,
    authenticate,
    log,
    outbox,
    metrics,
    support,
    limitsRate,
    stripe: secretKey && webhookSecret ? { secretKey, webhookSecret, apiUrl } : undefined,
    operators: file.operators,
    knownOperators: () => network().operators,
    standIns: file.standIns,
    followers: [followForAlerts(storage.jobs)],
    verifyJourney: (journey) => isAuthentic(journey, signingKey),
    reprice: async (journey, legIds, travellers) => network().reprice(journey, legIds, travellers),
    search: searcherOf(journeys),
    liveUpdates: (tripId, serviceDate) => network().live.updates([tripId], [dayOfDate(serviceDate)]),
  });
  const push = { url: settings.EXPO_PUSH_URL, accessToken: settings.EXPO_ACCESS_TOKEN };
  registerAlerts({ bookings, outbox, live: () => network().live, push });
  await registerSignedIn(api, authenticate, (scope) => {
    registerSavedPlaces(scope, places, authenticate);
    registerPrivacyRoutes(scope, accounts, { places, bookings: privacy });
  });
  registerAppLinks(api, settings);
  await registerWebApp(api, parts.webFolder);

  await api.ready();
  await api.listen({ host: settings.HOST, port: settings.PORT }).catch((error: NodeJS.ErrnoException) => {
    const cause = error.code === 'EADDRINUSE' ? 'another program is using it' : error.message;
    throw new SetupError(`Can't listen on ${settings.HOST} port ${settings.PORT}: ${cause}. Set HOST or PORT.`);
  });
  return { url: publicUrl(), api, standIns, close: () => api.close() };
}
