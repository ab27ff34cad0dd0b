import { z } from 'zod';

import { Refusal } from '../refusal';

export const recordParams = z.object({ id: z.guid() });

/** The same whether the record is missing or is someone else's. */
export function recordNotFound(what: string): Refusal {
  return new Refusal(404, {
    code: 'not_found',
    message: `That ${what} is not in your account. It may have been removed.`,
  });
}
