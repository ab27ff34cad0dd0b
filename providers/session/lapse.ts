// A sign-in that the server has ended, rather than the traveller. Only the tickets stay on the device. They wait, unseen,
// for their owner, who may next sign in where the signal is too weak to fetch them.
import { useQuery } from '@tanstack/react-query';

import { fetchStanding } from '@/lib/api/auth';
import { signInEnded } from '@/lib/api/client';
import { profileFile } from '@/lib/device/kept-files';
import { clearTickets, TICKETS_FILE, ticketsOwner } from '@/lib/device/ticket-cache';
import type { CheckoutDraft } from '@/lib/domain/booking/purchase';

import { checkoutDraft } from '../personal/checkout-draft';
import { erasePersonal, personal } from '../personal/store';
import { signedInUid } from './signed-in';

/** The checkout that it interrupted is held in memory alone, and only its owner gets it back. */
const lapse = personal<{ uid: string; draft: CheckoutDraft | null } | null>(null);
const accountDeleted = personal(false);

signInEnded.listen((uid) => {
  const draft = checkoutDraft.get();
  erasePersonal([TICKETS_FILE]);
  lapse.set({ uid, draft });
});

// A phone restored from a backup has the files without the tokens.
if (signedInUid.get() === null && profileFile.read()) erasePersonal([TICKETS_FILE]);

export function resumeAfterLapse(uid: string): void {
  const ended = lapse.get();
  if (ended?.uid === uid && !checkoutDraft.get()) checkoutDraft.set(ended.draft);
  lapse.set(null);
  accountDeleted.set(false);
}

/** Asks whether the account still exists: at once, and whenever the app or the signal comes back. */
export function useStandingOfLapsed(): { isChecking: boolean } {
  const [signedIn, ended] = [signedInUid.use() !== null, lapse.use()];
  const uid = signedIn ? undefined : (ended?.uid ?? ticketsOwner());
  const { isLoading } = useQuery({
    queryKey: ['standing', uid],
    enabled: uid !== undefined,
    async queryFn() {
      const deleted = uid !== undefined && (await fetchStanding(uid)).deleted;
      if (deleted && signedInUid.get() === null) {
        clearTickets();
        lapse.set(null);
        accountDeleted.set(true);
      }
      return deleted;
    },
  });
  return { isChecking: isLoading };
}

export function useWhySignedOut(): 'lapsed' | 'deleted' | null {
  const [deleted, lapsed, { isChecking }] = [accountDeleted.use(), lapse.use() !== null, useStandingOfLapsed()];
  if (deleted) return 'deleted';
  return lapsed && !isChecking ? 'lapsed' : null;
}
