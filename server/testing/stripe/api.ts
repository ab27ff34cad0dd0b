import { createHmac } from 'node:crypto';
import type { RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';

import type { Clock } from '../../clock';
import { ApiError, type Card, found, newId, Sale, type Session } from './account';

/** An HTTP request, as a test's wire carries it. */
export interface Message {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
}

type Params = URLSearchParams;
type Reply = { status: number; body: string };
/** The parameters that it takes, as Stripe refuses any other, and what it does. */
type Route = [known: RegExp, handle: (params: Params, id: string) => object];

const KEY_LASTS_MS = 24 * 3_600_000;
const LEAST_PENCE = 30;
const NONE = /^$/;
const SESSION_PARAMS =
  /^(mode|submit_type|locale|success_url|cancel_url|adaptive_pricing\[enabled]|allowed_payment_method_types\[\d]|metadata\[\w+]|line_items\[\d+](\[quantity]|\[price_data](\[currency]|\[unit_amount]|\[product_data]\[name]))|payment_intent_data(\[capture_method]|\[description]|\[transfer_group]|\[metadata]\[\w+]))$/;

function nested(params: Params, name: string): Record<string, string> {
  const own = [...params].filter(([key]) => key.startsWith(`${name}[`));
  return Object.fromEntries(own.map(([key, value]) => [key.slice(name.length + 1, -1), value]));
}

function amountOf(params: Params, name = 'amount'): number {
  const amount = Number(params.get(name));
  if (!Number.isInteger(amount) || amount < 1)
    throw new ApiError('Invalid positive integer.', 'parameter_invalid_integer');
  return amount;
}

const list = (data: object[] = []): object => ({ object: 'list', data: data.toReversed(), has_more: false });

/**
 * The part of Stripe's API that Forthway uses, with its payment page and its webhooks. It is stateful, and can only
 * agree with what its author read.
 */
export class StripeApi {
  readonly keys = { secretKey: 'sk_test_loopback', webhookSecret: 'whsec_loopback' };
  /** Connected accounts whose transfers and reversals are refused. */
  readonly blockedAccounts = new Set<string>();
  /** Decides for each new POST whether it ends in a 500, which is then replayed for its key. */
  breaks: () => 'before' | 'after' | false = () => false;
  /** By the id of a session, an intent, a charge or a transfer, and by transfer group. */
  private readonly sales = new Map<string, Sale>();
  private readonly byBooking = new Map<string, Sale[]>();
  private readonly replies = new Map<string, Reply & { request: string; atMs: number }>();
  private unsent: string[] = [];
  private toRetry: string[] = [];

  private readonly routes: Record<string, Route> = {
    'POST checkout/sessions': [SESSION_PARAMS, (params) => this.newSession(params)],
    'GET checkout/sessions/:id': [
      /^expand\[0]$/,
      (params, id) => ({
        ...this.sale(id).session,
        ...(params.size > 0 && { payment_intent: this.sale(id).intent ?? null }),
      }),
    ],
    'POST checkout/sessions/:id/expire': [NONE, (_, id) => this.sale(id).expire()],
    'GET payment_intents/:id': [NONE, (_, id) => found(this.sale(id).intent)],
    'POST payment_intents/:id/capture': [NONE, (_, id) => this.sale(id).capture()],
    'POST payment_intents/:id/cancel': [NONE, (_, id) => this.sale(id).cancel()],
    'POST refunds': [
      /^(amount|payment_intent|metadata\[\w+])$/,
      (params) => this.sale(params.get('payment_intent')).refund(amountOf(params), nested(params, 'metadata')),
    ],
    'GET refunds': [/^(limit|payment_intent)$/, (params) => list(this.sale(params.get('payment_intent')).refunds)],
    'GET disputes': [/^(limit|payment_intent)$/, (params) => list(this.sale(params.get('payment_intent')).disputes)],
    'POST disputes/:id/close': [NONE, (_, id) => this.sale(id).closeDispute('lost')],
    'GET transfers': [
      /^(limit|transfer_group)$/,
      (params) => list(this.sales.get(params.get('transfer_group') ?? '')?.transfers),
    ],
    'POST transfers': [
      /^(amount|currency|destination|source_transaction|metadata\[\w+])$/,
      (params) =>
        this.sale(params.get('source_transaction')).transfer(
          amountOf(params),
          this.account(params.get('destination')),
          nested(params, 'metadata'),
        ),
    ],
    'POST transfers/:id/reversals': [
      /^(amount|metadata\[\w+])$/,
      (params, id) => {
        const transfer = found(this.sale(id).transfers.find((each) => each.id === id));
        this.account(transfer.destination);
        return this.sale(id).reverse(transfer, amountOf(params), nested(params, 'metadata'));
      },
    ],
    // How Stripe's own CLI pays a session in test mode.
    'GET payment_pages/:id': [NONE, (_, id) => this.sale(id).session],
    'POST payment_methods': [
      /^(type|card\[token]|billing_details\[\w+])$/,
      (params) => ({ id: params.get('card[token]') }),
    ],
    'POST payment_pages/:id/confirm': [
      /^(payment_method|expected_amount)$/,
      (params, id) => (this.sale(id).pay(params.get('payment_method') as Card), this.sale(id).session),
    ],
  };

  constructor(
    private readonly clock: Clock,
    private readonly url: () => string,
    public webhookUrl = '',
  ) {}

  get hasNews(): boolean {
    return this.unsent.length > 0;
  }

  salesOf(bookingId: string): Sale[] {
    return this.byBooking.get(bookingId) ?? [];
  }

  /** For a server on loopback. */
  readonly listener: RequestListener = async (request, response) => {
    const [method, headers] = [request.method ?? '', request.headers as Record<string, string>];
    const reply = this.answer({ method, headers, url: this.url() + request.url, body: await text(request) });
    response.writeHead(reply.status, Object.fromEntries(reply.headers)).end(await reply.text());
  };

  answer(message: Message): Response {
    const { pathname } = new URL(message.url);
    if (pathname.startsWith('/pay/')) return this.page(this.sale(pathname.slice('/pay/'.length)), message);
    const { status, body } = this.replyTo(message);
    return new Response(body, { status, headers: { 'content-type': 'application/json' } });
  }

  /** One that is not acknowledged goes again next time. */
  async sendWebhooks(send: (message: Message) => Promise<Response>): Promise<void> {
    const bodies = [...this.toRetry.splice(0), ...this.unsent.splice(0)];
    await Promise.all(
      bodies.map(async (body) => {
        const reply = await send(this.signed(body)).catch(() => undefined);
        if (!reply?.ok) this.toRetry.push(body);
      }),
    );
  }

  signed(body: string, secret = this.keys.webhookSecret, atMs = Date.now()): Message {
    const seconds = Math.floor(atMs / 1000);
    const signature = createHmac('sha256', secret).update(`${seconds}.${body}`).digest('hex');
    const headers = {
      'content-type': 'application/json; charset=utf-8',
      'stripe-signature': `t=${seconds},v1=${signature}`,
    };
    return { method: 'POST', url: this.webhookUrl, headers, body };
  }

  /** Takes the stand-ins' `outcome` form. A declined card leaves the traveller to go back. */
  private page(sale: Sale, { method, body }: Message): Response {
    if (method === 'GET')
      return new Response('<form method="post"><button name="outcome" value="succeed">Pay</button></form>', {
        headers: { 'content-type': 'text/html' },
      });
    const outcome = new URLSearchParams(body).get('outcome');
    try {
      if (outcome !== 'silent') sale.pay(outcome === 'succeed' ? 'tok_visa' : 'tok_chargeDeclined');
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
    return new Response(null, { status: 303, headers: { location: sale.session.success_url ?? '' } });
  }

  private replyTo(message: Message): Reply {
    const { method, url, headers, body = '' } = message;
    if (headers.authorization !== `Bearer ${this.keys.secretKey}`)
      return refusal(new ApiError('Invalid API Key provided.', undefined, 401));
    if (method !== 'POST') return this.run(message);

    const [key, request, atMs] = [
      headers['idempotency-key'] ?? newId('key'),
      `${url} ${body}`,
      this.clock.now().getTime(),
    ];
    const earlier = this.replies.get(key);
    if (earlier && atMs - earlier.atMs < KEY_LASTS_MS) {
      const misuse =
        'Keys for idempotent requests can only be used with the same parameters they were first used with.';
      return earlier.request === request ? earlier : refusal(new ApiError(misuse, undefined, 400, 'idempotency_error'));
    }
    const fault = this.breaks();
    const done = fault === 'before' ? undefined : this.run(message);
    const reply =
      !fault && done ? done : refusal(new ApiError('An unknown error occurred.', undefined, 500, 'api_error'));
    this.replies.set(key, { ...reply, request, atMs });
    return reply;
  }

  private run({ method, url, body }: Message): Reply {
    const { pathname, searchParams } = new URL(url);
    const [id = ''] = pathname.match(/[a-z]+_[0-9a-f]{32}/) ?? [];
    const params = method === 'GET' ? searchParams : new URLSearchParams(body);
    try {
      const [known, handle] = found(
        this.routes[`${method} ${pathname.slice('/v1/'.length).replace(id || /$^/, ':id')}`],
      );
      const unknown = [...params.keys()].find((name) => !known.test(name));
      if (unknown) throw new ApiError(`Received unknown parameter: ${unknown}`, 'parameter_unknown');
      const object = handle(params, id);
      if ('object' in object && object.object === 'transfer' && 'id' in object) {
        this.sales.set(String(object.id), this.sale(params.get('source_transaction')));
      }
      return { status: 200, body: JSON.stringify(object) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return refusal(error);
    }
  }

  private sale(id: string | null): Sale {
    return found(this.sales.get(id ?? ''));
  }

  private account(id: string | null): string {
    if (id?.startsWith('acct_') && !this.blockedAccounts.has(id)) return id;
    throw new ApiError(`The account ${id} can’t send or receive transfers just now.`);
  }

  private newSession(params: Params): Session {
    let amount = 0;
    for (let line = 0; params.has(`line_items[${line}][quantity]`); line += 1) {
      amount +=
        amountOf(params, `line_items[${line}][quantity]`) *
        amountOf(params, `line_items[${line}][price_data][unit_amount]`);
    }
    if (amount < LEAST_PENCE)
      throw new ApiError('The total amount due must add up to at least £0.30.', 'amount_too_small');
    const [id, metadata, group] = [
      newId('cs'),
      nested(params, 'metadata'),
      params.get('payment_intent_data[transfer_group]'),
    ];
    const urls = { url: `${this.url()}/pay/${id}`, success_url: params.get('success_url') };
    const session: Session = {
      id,
      object: 'checkout.session',
      status: 'open',
      amount_total: amount,
      metadata,
      payment_intent: null,
      ...urls,
    };
    const intentData = {
      isManual: params.get('payment_intent_data[capture_method]') === 'manual',
      metadata: nested(params, 'payment_intent_data[metadata]'),
      transfer_group: group,
    };
    const sale: Sale = new Sale(session, intentData, (type, object) => {
      // Whatever has an id of its own is announced by an event, so this is where it becomes known.
      for (const known of [sale.intent?.id, sale.intent?.latest_charge, sale.disputes.at(-1)?.id])
        if (known) this.sales.set(known, sale);
      this.unsent.push(JSON.stringify({ id: newId('evt'), object: 'event', type, data: { object } }));
    });
    for (const key of [id, group]) if (key) this.sales.set(key, sale);
    this.byBooking.set(metadata.booking, [...this.salesOf(metadata.booking), sale]);
    return session;
  }
}

function refusal({ status, type, code, message }: ApiError): Reply {
  return { status, body: JSON.stringify({ error: { type, code, message } }) };
}
