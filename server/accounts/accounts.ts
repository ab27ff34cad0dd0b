import { HOUR_MS } from '@/lib/domain/instant';

import type { Clock } from '../clock';
import type { Api } from '../http/api';
import { type Authenticate, registerSignedIn } from '../http/signed-in';
import type { Outbox } from '../mail/outbox';
import type { Storage } from '../storage/storage';
import { defineAccountMail } from './account-mail';
import { Attempts } from './attempts';
import type { AccountsContext } from './context';
import { registerCredentialRoutes } from './credential-routes';
import { sweepLinks } from './email-links';
import { registerPassengerRoutes } from './passenger-routes';
import { hashingTurns } from './passwords';
import { registerProfileRoutes } from './profile-routes';
import { Sessions } from './sessions';
import { registerSignInRoutes } from './sign-in-routes';

interface AccountsDeps {
  storage: Storage;
  clock: Clock;
  outbox: Outbox;
  publicUrl(): string;
  limitsRate: boolean;
}

type Accounts = AccountsContext & { authenticate: Authenticate };

export async function registerAccounts(api: Api, deps: AccountsDeps): Promise<Accounts> {
  const { storage, clock } = deps;
  const { db } = storage;
  const sessions = new Sessions(db, clock);
  const attempts = new Attempts(db, clock, await storage.secret('attempts'), deps.limitsRate);
  const mail = defineAccountMail(deps.outbox, db, clock, deps.publicUrl);
  const context = { db, clock, sessions, attempts, hashing: hashingTurns(deps.limitsRate), mail };

  const authenticate: Authenticate = async (request) => (await sessions.of(request)).uid;

  registerSignInRoutes(api, context);
  await registerSignedIn(api, authenticate, (scope) => {
    registerCredentialRoutes(scope, context);
    registerProfileRoutes(scope, context);
    registerPassengerRoutes(scope, context);
  });
  storage.jobs.every('sweep-accounts', HOUR_MS, async () => {
    await Promise.all([sessions.sweep(), attempts.sweep(), sweepLinks(context)]);
  });

  return { ...context, authenticate };
}
