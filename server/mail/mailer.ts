import { createTransport } from 'nodemailer';

export type Attachment = { filename: string; contentType: string; content: string };
export type Words = { subject: string; text: string; html?: string; attachments?: Attachment[] };
export type Mail = Words & { to: string };
export type Mailer = (mail: Mail) => Promise<void>;

const SMTP_TIMEOUT_MS = 15_000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async ({ to, ...mail }) => {
    // The stand-in firms' addresses are reserved ones, which no server would take.
    if (to.endsWith('.invalid')) return;
    await transport.sendMail({ ...mail, from, to: { name: '', address: to } }).catch((error: Error) => {
      // A mail server's refusal quotes the address, and this error is logged.
      throw new Error(error.message.replaceAll(to, '[address]'));
    });
  };
}

/** For trying the product with no mail server. It writes beside the log, not in it. */
export const consoleMailer: Mailer = async ({ to, subject, text }) => {
  process.stdout.write(`\nNo mail server is set, so this was not sent.\nTo: ${to}\nSubject: ${subject}\n\n${text}\n\n`);
};
