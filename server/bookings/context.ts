import type { JourneyOption, Leg } from '@/lib/domain/journey/journey';
import type { JourneyQuery } from '@/lib/domain/journey/query';
import type { RealtimeUpdate } from '@/lib/domain/journey/realtime';
import type { Traveller } from '@/lib/domain/journey/travellers';

import type { Clock } from '../clock';
import type { Authenticate } from '../http/signed-in';
import type { OperatorDirectory } from '../operators/directory';
import type { Gateways } from '../payments/gateways';
import type { StorageLog } from '../storage/database';
import type { Enqueue } from '../storage/jobs';
import type { Storage } from '../storage/storage';
import type { Settler } from './orders/settler';
import type { BookingStore } from './record/store';
import type { BookingUrls } from './urls';

export interface BookingDeps {
  storage: Storage;
  clock: Clock;
  log: StorageLog;
  publicUrl(): string;
  authenticate: Authenticate;
  verifyJourney(journey: JourneyOption): boolean;
  /** The chosen legs, of `legsBothWays`, at today's prices for these travellers. It refuses any that can no longer be had. */
  reprice(journey: JourneyOption, legIds: string[], travellers: Traveller[]): Promise<Leg[]>;
  /** Signed options, in Best order. A search that is refused finds none. */
  search(query: JourneyQuery, ip: string): Promise<JourneyOption[]>;
  liveUpdates(tripId: string, serviceDate: string): RealtimeUpdate[];
}

/** What the booking routes share. */
export interface BookingContext extends BookingDeps {
  operators: OperatorDirectory;
  gateways: Gateways;
  store: BookingStore;
  settler: Settler;
  urls: BookingUrls;
  watchFrom: Enqueue<string>;
}
