import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';

import { linkMail } from '../accounts/account-mail';
import { smtpMailer } from './mailer';

const received = [];
const server = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _, done) =>
    password === 'secret' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _, done) => done(address.startsWith('gone') ? new Error(`${address} is unknown`) : null),
  onData: async (stream, { envelope }, done) => {
    received.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
    done();
  },
});
await new Promise((ready) => server.listen(0, '127.0.0.1', ready));
afterAll(() => server.close());

const send = smtpMailer(`smtp://app:secret@127.0.0.1:${server.server.address().port}`, 'Forthway <mail@example.org>');
const mail = linkMail('sign_in', 'CODE', 'https://forthway.example');

test('a link reaches its one recipient through a mail server', async () => {
  await send({ to: "o'example+bus@example.com", ...mail });

  expect(received).toMatchObject([{ to: ["o'example+bus@example.com"] }]);
  const unwrapped = received[0].raw.replaceAll('=\r\n', '').replaceAll('=3D', '=');
  expect(unwrapped).toContain('From: Forthway <mail@example.org>');
  expect(unwrapped).toContain('https://forthway.example/sign-in?code=CODE');
});

test('a refusal fails without quoting the address', async () => {
  await expect(send({ to: 'gone@example.com', ...mail })).rejects.toThrow(/\[address\] is unknown/);
});
