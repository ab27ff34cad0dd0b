import { z } from 'zod';

import { previewLink, requestLink, verifyLink, type OpenedLink } from '@/lib/api/auth';
import { kept } from '@/lib/device/kept';
import { LINK_LASTS_MS, type LinkResult, type LinkUse } from '@/lib/domain/contact/account';

import { personal } from '../personal/store';
import { serverNow, useNow } from '../server/service';
import { beginSession, userProfile } from './session';
import { signedInUid } from './signed-in';

const errandSchema = z.object({
  screen: z.enum(['/checkout', '/account', '/account/email', '/account/password', '/account/delete']),
  email: z.string(),
});
/** Why a link was asked for, and to where. */
export type Errand = z.infer<typeof errandSchema>;

// On the device, since the link opens a new tab, or an app that has been closed meanwhile.
const keptErrand = kept('link-errand', errandSchema.extend({ at: z.number() }));

export function expectedLink(): Errand | null {
  const errand = keptErrand.read();
  // Mail can be slow to leave, and a link's life starts when it does.
  return errand && serverNow() - errand.at < 2 * LINK_LASTS_MS ? errand : null;
}

export async function askForLink(errand: Errand, reset: boolean): Promise<void> {
  keptErrand.write({ ...errand, at: serverNow() });
  await requestLink(errand.email, reset);
}

const usedLinkSchema = z.object({ code: z.string(), purpose: z.custom<LinkResult['purpose']>(), at: z.number() });
const usedLinkFile = kept('used-link', usedLinkSchema);
/** The link that signed this device in. It is kept, so that a reload neither forgets the proof nor calls the link dead. */
const usedLink = personal<z.infer<typeof usedLinkSchema> | null>(null, usedLinkFile);

/** For a while, a link stands in for the password. */
export function useProvedByLink(): boolean {
  const used = usedLink.use();
  const now = useNow(5000);
  return used !== null && now - used.at < LINK_LASTS_MS;
}

export async function openLink(code: string): Promise<OpenedLink> {
  const used = usedLink.get();
  if (used?.code === code && serverNow() - used.at < LINK_LASTS_MS) return { is: 'used', purpose: used.purpose };

  const signedIn = signedInUid.get() !== null;
  const preview = await previewLink(code, signedIn).catch((error: unknown) => {
    // The device's own sign-in had ended, so the link was not looked at.
    if (signedIn && signedInUid.get() === null) return previewLink(code, false);
    throw error;
  });
  // The address may have changed on another device.
  await userProfile.refresh();
  const own = userProfile.get()?.email;
  const replaces = own === undefined || own === preview.accountEmail ? null : own;
  // A sign-in that this device did not ask for may be meant for the app, beside a browser that is already signed in.
  const isAskedHere = expectedLink()?.email === preview.email;
  const expected = !replaces && (isAskedHere || (own !== undefined && preview.purpose !== 'sign_in'));
  return { is: 'unused', ...preview, replaces, expected };
}

/** A link works once, so its answer is held in case the signal fails before the sign-in is complete. */
let verified: { code: string; result: LinkResult } | null = null;

export async function followLink(use: LinkUse): Promise<void> {
  const { code } = use;
  if (verified?.code !== code) verified = { code, result: await verifyLink(use, signedInUid.get() !== null) };
  const { result } = verified;
  await beginSession(result);
  verified = null;
  keptErrand.clear();
  usedLink.set({ code, purpose: result.purpose, at: serverNow() });
}
