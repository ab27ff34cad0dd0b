import { z } from 'zod';

// Expo's push service, by its documented HTTP API: its SDK takes neither an address nor a time limit.

const TIMEOUT_MS = 10_000;
export const MAX_RECEIPTS = 1000;

export interface PushSettings {
  url: string;
  /** Needed once the Expo project has enhanced push security. */
  accessToken: string | undefined;
}

interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: object;
  /** Seconds for which it may wait for a phone that is out of reach. */
  ttl: number;
  channelId: string;
  priority: 'high';
  sound: 'default';
}

/** A ticket, which has an `id` if it is `ok`, or a receipt. The service's `message` is left out, as it quotes the token. */
const outcomeSchema = z.object({
  status: z.enum(['ok', 'error']),
  id: z.string().optional(),
  details: z.object({ error: z.string().optional() }).nullish(),
});
export type Outcome = z.infer<typeof outcomeSchema>;

const errorsSchema = z.object({ errors: z.array(z.object({ code: z.string() })) });

/** Each call throws if the whole request fails. */
export class PushService {
  constructor(private readonly settings: PushSettings) {}

  /** One to a request, since one token of another project's would fail a whole batch. */
  async send(message: PushMessage): Promise<Outcome> {
    return (await this.call('send', [message], z.tuple([outcomeSchema])))[0];
  }

  /** By ticket id. One that is not ready is left out. */
  receipts(ids: string[]): Promise<Record<string, Outcome | undefined>> {
    return this.call('getReceipts', { ids }, z.record(z.string(), outcomeSchema));
  }

  private async call<Data>(name: string, body: object, data: z.ZodType<Data>): Promise<Data> {
    const { url, accessToken } = this.settings;
    const response = await fetch(new URL(`/--/api/v2/push/${name}`, url), {
      method: 'POST',
      headers: {
        accept: 'application/json',
        'content-type': 'application/json',
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const reply: unknown = await response.json().catch(() => null);
    const answer = z.object({ data }).safeParse(reply).data;
    if (response.ok && answer) return answer.data;
    const codes = errorsSchema.safeParse(reply).data?.errors.map(({ code }) => code) ?? [];
    throw new Error(`the push service answered ${name} with ${[response.status, ...codes].join(' ')}`);
  }
}
