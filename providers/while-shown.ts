import { useSession } from './session';
import { useWhileVisible } from './while-visible';

/** `useWhileVisible` for the signed-in traveller's own records. */
export function useRefreshWhileShown(refresh: () => Promise<void>, everyMs?: number): void {
  useWhileVisible(refresh, { subject: useSession((state) => state.profile?.uid ?? null), everyMs });
}
