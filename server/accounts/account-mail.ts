import { CODE_PREFIXES, LINK_LASTS_MINUTES } from '@/lib/domain/contact/account';

import type { Clock } from '../clock';
import type { Words } from '../mail/mailer';
import type { Outbox, Post } from '../mail/outbox';
import { hashToken, newToken } from '../secrets';
import type { Database } from '../storage/database';
import { emailLinks } from '../storage/schema/accounts';

const IF_NOT_YOU = 'If that was not you, sign in with an e-mail link now and choose a new password.';

// No mail holds anything that a user typed, so nobody can put their words in front of a stranger.
const WORDS = {
  sign_in: { subject: 'Sign in to Forthway', text: 'Open this link to sign in. You can then choose a new password.' },
  reset_password: {
    subject: 'Sign in to Forthway and reset your password',
    text: 'Open this link to choose a new password.',
  },
  confirm_email: { subject: 'Confirm your address for Forthway', text: 'Open this link to confirm your address.' },
  change_email: {
    subject: 'Confirm your new address for Forthway',
    text: 'Open this link to move your Forthway account to this address.',
  },
  email_change_asked: {
    subject: 'Your Forthway address is being changed',
    text: `Someone signed in to your account has asked to move it to another address.\n\n${IF_NOT_YOU}`,
  },
  password_changed: {
    subject: 'Your Forthway password was changed',
    text: `Your password was changed, and your other devices were signed out.\n\n${IF_NOT_YOU}`,
  },
} satisfies Record<string, Words>;
export type AccountMail = keyof typeof WORDS;

export const LINK_MAILS = Object.keys(CODE_PREFIXES);

export function linkMail(kind: AccountMail, code: string, publicUrl: string): Words {
  const paragraphs = [
    WORDS[kind].text,
    `${publicUrl}/sign-in?code=${code}`,
    `It works once, for ${LINK_LASTS_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  ];
  return { ...WORDS[kind], text: paragraphs.join('\n\n') };
}

export function defineAccountMail(outbox: Outbox, db: Database, clock: Clock, url: () => string): Post<AccountMail> {
  return outbox.define(Object.keys(WORDS) as AccountMail[], async ({ uid, address, kind }) => {
    if (kind === 'email_change_asked' || kind === 'password_changed') return WORDS[kind];
    // A link's code is made as the mail leaves, so that it is stored nowhere and its minutes start then.
    const code = CODE_PREFIXES[kind] + newToken();
    const purpose = kind === 'reset_password' ? 'sign_in' : kind;
    await db.insert(emailLinks).values({ uid, address, purpose, codeHash: hashToken(code), createdAt: clock.now() });
    return linkMail(kind, code, url());
  });
}
