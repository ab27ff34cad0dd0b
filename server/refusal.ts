import type { RefusalBody } from '@/lib/domain/refusal';

/** A "no" that a traveller can act on. Thrown anywhere under a route, it becomes the reply. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(body.message);
  }
}

export function busy(): Refusal {
  return new Refusal(503, { code: 'busy', message: 'We are very busy just now. Try again in a moment.' });
}
