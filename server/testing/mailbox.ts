import type { Mail, Mailer } from '../mail/mailer';

/** Keeps what the server mails, for a test to read. */
export class Mailbox {
  private readonly mails: Mail[] = [];

  /** `deliver` runs the server's jobs, which is when mail leaves. */
  constructor(private readonly deliver: () => Promise<void>) {}

  readonly mailer: Mailer = async (mail) => {
    this.mails.push(mail);
  };

  async all(): Promise<Mail[]> {
    await this.deliver();
    return this.mails;
  }

  async to(address: string): Promise<Mail[]> {
    return (await this.all()).filter((mail) => mail.to === address);
  }

  /** The web link in the newest mail to `address` that has one, and whose subject matches. */
  async link(address: string, subject = /./): Promise<string> {
    const mails = (await this.to(address)).filter((mail) => subject.test(mail.subject));
    const link = mails.flatMap((mail) => mail.text.match(/^http\S+$/m) ?? []).at(-1);
    if (!link) throw new Error(`No link was mailed to ${address}.`);
    return link;
  }

  async code(address: string, subject?: RegExp): Promise<string> {
    return new URL(await this.link(address, subject)).searchParams.get('code') ?? '';
  }
}
