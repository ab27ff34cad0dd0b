import { and, asc, eq, getTableColumns } from 'drizzle-orm';
import { z } from 'zod';

import { passengerSchema } from '@/lib/domain/contact/phone';
import {
  MAX_SAVED_PASSENGERS,
  savedPassengerSchema,
  type NewPassenger,
  type SavedPassenger,
} from '@/lib/domain/contact/profile';

import { NO_CONTENT, type Api } from '../http/api';
import { recordParams, recordNotFound } from '../http/records';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { savedPassengers } from '../storage/schema/accounts';
import type { AccountsContext } from './context';
import { requireReachable } from './reachable';
import { readUser } from './users';

const { uid: _uid, createdAt: _createdAt, ...SHOWN } = getTableColumns(savedPassengers);
const response = { 200: savedPassengerSchema };

async function amend(tx: Database, saved: SavedPassenger, change: Partial<SavedPassenger>): Promise<SavedPassenger> {
  const amended = { ...saved, ...change };
  requireReachable(amended, change);
  await tx.update(savedPassengers).set(amended).where(eq(savedPassengers.id, saved.id));
  return amended;
}

function isSamePerson(one: NewPassenger, other: NewPassenger): boolean {
  return one.name === other.name && one.phone === other.phone;
}

export function listPassengers(db: Database, uid: string): Promise<SavedPassenger[]> {
  return db.select(SHOWN).from(savedPassengers).where(eq(savedPassengers.uid, uid)).orderBy(asc(savedPassengers.name));
}

/** The people whom a user books for. */
export function registerPassengerRoutes(api: Api, { db, clock, sessions }: AccountsContext): void {
  api.get('/me/passengers', { schema: { response: { 200: z.array(savedPassengerSchema) } } }, async (request) =>
    listPassengers(db, (await sessions.of(request)).uid),
  );

  // Saving someone again amends them, so that a second tap or a retry makes no twin.
  api.post('/me/passengers', { schema: { body: passengerSchema, response } }, async (request) => {
    const { uid } = await sessions.of(request);
    const { body } = request;
    return db.transaction(async (tx) => {
      await readUser(tx, uid);
      const saved = await listPassengers(tx, uid);
      const same = saved.find((passenger) => isSamePerson(passenger, body));
      if (same) return amend(tx, same, body);
      if (saved.length >= MAX_SAVED_PASSENGERS) {
        const message = `You can save ${MAX_SAVED_PASSENGERS} people. Remove one first.`;
        throw new Refusal(422, { code: 'too_many_passengers', message });
      }
      requireReachable({ reachBy: 'call', ...body }, body);
      return (
        await tx
          .insert(savedPassengers)
          .values({ ...body, uid, createdAt: clock.now() })
          .returning(SHOWN)
      )[0];
    });
  });

  const schema = { params: recordParams, body: passengerSchema.partial(), response };
  api.patch('/me/passengers/:id', { schema }, async (request) => {
    const { uid } = await sessions.of(request);
    return db.transaction(async (tx) => {
      await readUser(tx, uid);
      const saved = await listPassengers(tx, uid);
      const person = saved.find(({ id }) => id === request.params.id);
      if (!person) throw recordNotFound('person');
      if (saved.some((other) => other !== person && isSamePerson(other, { ...person, ...request.body }))) {
        const message = 'Someone with that name and number is already saved.';
        throw new Refusal(409, { code: 'passenger_exists', message, field: 'name' });
      }
      return amend(tx, person, request.body);
    });
  });

  api.delete('/me/passengers/:id', { schema: { params: recordParams, response: NO_CONTENT } }, async (request) => {
    const { uid } = await sessions.of(request);
    const removed = await db
      .delete(savedPassengers)
      .where(and(eq(savedPassengers.id, request.params.id), eq(savedPassengers.uid, uid)))
      .returning(SHOWN);
    if (removed.length === 0) throw recordNotFound('person');
  });
}
