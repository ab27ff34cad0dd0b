import { deleteAccount, fetchExport, postEmail, postPassword } from '@/lib/api/account';
import type { Proving } from '@/lib/api/auth';
import { saveDownload } from '@/lib/device/download';
import type { EmailChange, PasswordChange, Proof } from '@/lib/domain/contact/account';

import { EXPORT_FILE } from '../personal/store';
import { clearDevice, userProfile } from '../session/session';
import { askForLink, useProvedByLink, type Errand } from '../session/sign-in-link';

export async function downloadData(): Promise<void> {
  await saveDownload(EXPORT_FILE, JSON.stringify(await fetchExport(), null, 2));
}

export async function changePassword(change: PasswordChange): Promise<void> {
  await postPassword(change);
  void userProfile.refresh();
}

export function changeEmail(change: EmailChange): Promise<void> {
  return postEmail(change);
}

export async function closeAccount(proof: Proof): Promise<void> {
  await deleteAccount(proof);
  clearDevice();
}

/** How the traveller can prove again that the account is theirs. A link leads back to `screen`. */
export function useProving(screen: Errand['screen']): Proving {
  const profile = userProfile.use();
  const email = profile?.email ?? '';
  const asked = profile?.hasPassword ? 'password' : 'link';
  return {
    by: useProvedByLink() ? 'given' : asked,
    email,
    sendLink: () => askForLink({ screen, email }, screen === '/account/password'),
  };
}
