import { useRouter } from 'expo-router';

import { t } from '@/lib/i18n';

import { useOnline } from '../server/connection';
import { signedInUid } from '../session/signed-in';

interface PageAccess<To> {
  guest: { to: To; onSignIn: () => void } | null;
  offline: string | null;
}

/** What stands between the traveller and a screen: no account, or no connection. */
export function usePageAccess<To extends string>(to: To, offline: string = t('account.offline')): PageAccess<To> {
  const router = useRouter();
  const signedIn = signedInUid.use() !== null;
  return {
    guest: signedIn ? null : { to, onSignIn: () => router.push('/sign-in') },
    offline: useOnline() ? null : offline,
  };
}
