import { LINK_LASTS_MINUTES, type LinkResult } from '@/lib/domain/contact/account';

import type { Mail } from './mailer';

// No mail holds anything that a user typed, so nobody can put their words in front of a stranger.
type Words = Omit<Mail, 'to'>;

const LINKS: Record<LinkResult['purpose'], Words> = {
  sign_in: { subject: 'Sign in to Forthway', text: 'Open this link to sign in. You can then choose a new password.' },
  confirm_email: { subject: 'Confirm your address for Forthway', text: 'Open this link to confirm your address.' },
  change_email: {
    subject: 'Confirm your new address for Forthway',
    text: 'Open this link to move your Forthway account to this address.',
  },
};

const IF_NOT_YOU = 'If that was not you, sign in with an e-mail link now and choose a new password.';

export const NOTICES = {
  email_change_asked: {
    subject: 'Your Forthway address is being changed',
    text: `Someone signed in to your account has asked to move it to another address.\n\n${IF_NOT_YOU}`,
  },
  password_changed: {
    subject: 'Your Forthway password was changed',
    text: `Your password was changed, and your other devices were signed out.\n\n${IF_NOT_YOU}`,
  },
} satisfies Record<string, Words>;

export function linkMail(purpose: LinkResult['purpose'], code: string, publicUrl: string): Words {
  const { subject, text } = LINKS[purpose];
  const paragraphs = [
    text,
    `${publicUrl}/sign-in?code=${code}`,
    `If you use the phone app, open this one instead:\nforthway://sign-in?code=${code}`,
    `It works once, for ${LINK_LASTS_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  ];
  return { subject, text: paragraphs.join('\n\n') };
}
