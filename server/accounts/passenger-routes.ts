import { and, asc, eq } from 'drizzle-orm';
import { z } from 'zod';

import { passengerSchema } from '@/lib/domain/contact/phone';
import { MAX_SAVED_PASSENGERS, savedPassengerSchema, type SavedPassenger } from '@/lib/domain/contact/profile';

import { NO_CONTENT, type Api } from '../http/api';
import { recordParams, recordNotFound } from '../http/records';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { savedPassengers } from '../storage/schema/accounts';
import type { AccountsContext } from './context';
import { readUser } from './users';

const SHOWN = { id: savedPassengers.id, name: savedPassengers.name, phone: savedPassengers.phone };

export function listPassengers(db: Database, uid: string): Promise<SavedPassenger[]> {
  return db.select(SHOWN).from(savedPassengers).where(eq(savedPassengers.uid, uid)).orderBy(asc(savedPassengers.name));
}

/** The people whom a user books for. */
export function registerPassengerRoutes(api: Api, { db, clock, sessions }: AccountsContext): void {
  api.get('/me/passengers', { schema: { response: { 200: z.array(savedPassengerSchema) } } }, async (request) =>
    listPassengers(db, (await sessions.of(request)).uid),
  );

  api.post(
    '/me/passengers',
    { schema: { body: passengerSchema, response: { 200: savedPassengerSchema } } },
    async (request) => {
      const { uid } = await sessions.of(request);
      const { name, phone } = request.body;
      return db.transaction(async (tx) => {
        await readUser(tx, uid);
        const saved = await listPassengers(tx, uid);
        const same = saved.find((passenger) => passenger.name === name && passenger.phone === phone);
        if (same) return same;
        if (saved.length >= MAX_SAVED_PASSENGERS) {
          const message = `You can save ${MAX_SAVED_PASSENGERS} people. Remove one first.`;
          throw new Refusal(422, { code: 'too_many_passengers', message });
        }
        const values = { uid, name, phone, createdAt: clock.now() };
        return (await tx.insert(savedPassengers).values(values).returning(SHOWN))[0];
      });
    },
  );

  api.delete('/me/passengers/:id', { schema: { params: recordParams, response: NO_CONTENT } }, async (request) => {
    const { uid } = await sessions.of(request);
    const removed = await db
      .delete(savedPassengers)
      .where(and(eq(savedPassengers.id, request.params.id), eq(savedPassengers.uid, uid)))
      .returning(SHOWN);
    if (removed.length === 0) throw recordNotFound('person');
  });
}
