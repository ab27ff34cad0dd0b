import { useRouter } from 'expo-router';

import type { Outing } from '@/lib/domain/outing/outing';
import { refsText, type ReturnSearch } from '@/lib/domain/outing/outing-link';

import { useGoBack } from '../navigation/go-back';
import type { Failure } from '../server/query-client';
import { outingPath, useNamed, useOpenedOutings } from './named';

interface OutingsRoute {
  /** Null for a damaged link. */
  opened: { search: ReturnSearch; found: Outing[] | null; failure: Failure | null } | null;
  onBack: () => void;
  onPlan: () => void;
  onSeeOptions: () => void;
}

/** The outings that this screen's link names, and the ways out when it names none that can be shown. */
export function useOutingsRoute(): OutingsRoute {
  const router = useRouter();
  const named = useNamed();
  const answer = useOpenedOutings(named);
  const home = (ref: string): ReturnType<typeof outingPath> | '/' =>
    named ? outingPath('/outing', named.search, { ref }) : '/';
  return {
    opened: named && { search: named.search, ...answer },
    onBack: useGoBack(home(refsText(named?.refs.slice(0, 1) ?? []))),
    onPlan: () => router.dismissTo('/'),
    onSeeOptions: () => router.replace(home('')),
  };
}
