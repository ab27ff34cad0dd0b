import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';

import type { Clock } from '../clock';
import { serveOnLoopback } from './loopback-server';

export interface Pushed {
  to: string;
  title: string;
  body: string;
  data: { path: string };
  ttl: number;
}

type Reply = [status: number, body: object];

const RECEIPT_READY_MS = 10 * 60_000;
const RECEIPT_KEPT_MS = 24 * 3_600_000;

const failure = (status: number, code: string): Reply => [status, { errors: [{ code, message: code }] }];
const undelivered = (token: string, error: string): object => ({
  status: 'error',
  message: `"${token}" could not be reached`,
  details: { error },
});

/** Expo's push service, as docs.expo.dev/push-notifications/sending-notifications describes it. */
export class PushServiceStandIn {
  /** What has reached a phone. */
  readonly delivered: Pushed[] = [];
  /** Every token that has been sent to, whatever came of it. */
  readonly tried: string[] = [];
  /** Tokens that it knows to be dead, and refuses in the ticket. */
  readonly unregistered = new Set<string>();
  /** What Apple or Google will say of a token, which only a receipt tells. */
  readonly receiptErrors = new Map<string, string>();
  /** Fails every request. */
  outage: [status: number, code: string] | null = null;
  /** With it, enhanced push security is on. */
  accessToken: string | undefined;
  clock!: Clock;
  private readonly receipts = new Map<string, { atMs: number; receipt: object }>();

  /** Until the test ends. Gives its address. */
  listen(): Promise<string> {
    return serveOnLoopback(async (request, response) => {
      const [status, body] = this.answer(request.url, request.headers.authorization, await json(request));
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    });
  }

  private answer(path: string | undefined, authorization: string | undefined, body: unknown): Reply {
    if (this.outage) return failure(...this.outage);
    if (this.accessToken && authorization !== `Bearer ${this.accessToken}`) return failure(401, 'UNAUTHORIZED');
    if (path === '/--/api/v2/push/send') return this.send(body as Pushed | Pushed[]);
    if (path === '/--/api/v2/push/getReceipts') return this.getReceipts((body as { ids: string[] }).ids);
    return failure(404, 'NOT_FOUND');
  }

  private send(messages: Pushed | Pushed[]): Reply {
    if (!Array.isArray(messages)) return [200, { data: this.ticketFor(messages) }];
    if (messages.length > 100) return failure(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    return [200, { data: messages.map((message) => this.ticketFor(message)) }];
  }

  private ticketFor(message: Pushed): object {
    const { to } = message;
    this.tried.push(to);
    if (this.unregistered.has(to)) return undelivered(to, 'DeviceNotRegistered');
    const error = Buffer.byteLength(JSON.stringify(message)) > 4096 ? 'MessageTooBig' : this.receiptErrors.get(to);
    if (!error) this.delivered.push(message);
    const id = randomUUID();
    const receipt = error ? undelivered(to, error) : { status: 'ok' };
    this.receipts.set(id, { atMs: this.clock.now().getTime(), receipt });
    return { status: 'ok', id };
  }

  private getReceipts(ids: string[]): Reply {
    if (ids.length > 1000) return failure(400, 'PUSH_TOO_MANY_RECEIPTS');
    const ready = ids.flatMap((id) => {
      const { atMs = -Infinity, receipt } = this.receipts.get(id) ?? {};
      const ageMs = this.clock.now().getTime() - atMs;
      return ageMs >= RECEIPT_READY_MS && ageMs < RECEIPT_KEPT_MS ? [[id, receipt]] : [];
    });
    return [200, { data: Object.fromEntries(ready) }];
  }
}
