import { z } from 'zod';

import { requestLink, verifyLink } from '@/lib/api/auth';
import { kept } from '@/lib/device/kept';
import { LINK_LASTS_MINUTES, type LinkResult } from '@/lib/domain/contact/account';
import { MINUTE_MS } from '@/lib/domain/instant';

import { personal } from '../personal/store';
import { serverNow, useNow } from '../server/service';
import { beginSession } from './session';
import { signedInUid } from './signed-in';

const LINK_LASTS_MS = LINK_LASTS_MINUTES * MINUTE_MS;

const errandSchema = z.object({
  screen: z.enum(['/checkout', '/account', '/account/email', '/account/password', '/account/delete']),
  /** The password was forgotten, so a new one is chosen on the way. */
  reset: z.boolean().optional(),
});
/** Why a link was asked for. */
export type Errand = z.infer<typeof errandSchema>;

// On the device, since the link opens a new tab, or an app that has been closed meanwhile.
const keptErrand = kept('link-errand', errandSchema.extend({ at: z.number() }));

export function expectLink(errand: Errand): void {
  keptErrand.write({ ...errand, at: serverNow() });
}

export function expectedLink(): Errand | null {
  const errand = keptErrand.read();
  // Mail can be slow to leave, and a link's life starts when it does.
  return errand && serverNow() - errand.at < 2 * LINK_LASTS_MS ? errand : null;
}

export async function askForLink(email: string, errand: Errand): Promise<void> {
  expectLink(errand);
  await requestLink(email);
}

const provedAt = personal<number | null>(null);

/** For a while, a link stands in for the password. */
export function useProvedByLink(): boolean {
  const at = provedAt.use();
  const now = useNow(5000);
  return at !== null && now - at < LINK_LASTS_MS;
}

/** A link works once, so its answer is held in case the signal fails before the sign-in is complete. */
let verified: { code: string; result: LinkResult } | null = null;

async function verify(code: string): Promise<LinkResult> {
  const signedIn = signedInUid.get() !== null;
  try {
    return await verifyLink(code, signedIn);
  } catch (error) {
    // The device's own sign-in had ended, so the link was not looked at.
    if (signedIn && signedInUid.get() === null) return verifyLink(code, false);
    throw error;
  }
}

export async function followLink(code: string): Promise<LinkResult['purpose']> {
  if (verified?.code !== code) verified = { code, result: await verify(code) };
  const { result } = verified;
  await beginSession(result);
  verified = null;
  keptErrand.clear();
  provedAt.set(serverNow());
  return result.purpose;
}
