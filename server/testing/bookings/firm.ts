import { type Rig, RIG_URL } from './rig';

export interface PageSeen {
  status: number;
  markup: string;
  /** What a reader sees, on one line. */
  text: string;
  headers: Headers;
}

/** A hosted firm of a `Rig`, with its mailbox and a browser that runs no script. */
export class FirmUser {
  cookie = '';
  formToken = '';

  constructor(
    private readonly rig: Rig,
    readonly id: string,
  ) {}

  get mails(): Rig['mails'] {
    return this.rig.mails.filter(({ to }) => to === `${this.id}@example.org`);
  }

  get newestLink(): string {
    return this.mails.at(-1)?.text.match(/^https:\S+$/m)?.[0] ?? '';
  }

  async signIn(): Promise<this> {
    await this.open('/operator/link', { email: `${this.id}@example.org` });
    await this.rig.pass();
    await this.open(
      this.mails.findLast(({ subject }) => subject.startsWith('Sign in'))?.text.match(/^https:\S+$/m)?.[0] ?? '',
      {},
    );
    return this;
  }

  /** With `fields` it sends a form. It follows redirects. */
  async open(url: string, fields?: Record<string, string>, extraHeaders: object = {}): Promise<PageSeen> {
    const form = fields && { 'content-type': 'application/x-www-form-urlencoded' };
    const response = await this.rig.deliver({
      method: fields ? 'POST' : 'GET',
      url: url.startsWith('/') ? RIG_URL + url : url,
      headers: { cookie: this.cookie, ...form, ...extraHeaders },
      body: fields && String(new URLSearchParams({ token: this.formToken, ...fields })),
    });
    const { status, headers } = response;
    this.cookie = headers.get('set-cookie')?.split(';')[0] ?? this.cookie;
    const location = headers.get('location');
    if (location) return this.open(location);
    const markup = Buffer.from(await response.arrayBuffer()).toString();
    this.formToken = markup.match(/name="token" value="([^"]+)"/)?.[1] ?? this.formToken;
    const text = markup.replace(/<style>.*<\/style>|<\/?bdi>/gs, '').replace(/(<[^>]+>|\s)+/g, ' ');
    return { status, markup, text, headers };
  }

  act(orderId: string, action: string, fields: Record<string, string> = {}): Promise<PageSeen> {
    return this.open(`/operator/jobs/${orderId}`, { action, ...fields });
  }
}
