import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { FailureNotice } from './Notice';

interface Props {
  loaded: boolean;
  failure: string | null;
  /** The screen says so already, and the list recovers by itself. */
  offline: boolean;
  onRetry: () => Promise<void>;
  children: ReactNode;
}

/** Shows a list once it is known. After that, a failed read leaves it on show. */
export function ListState({ loaded, failure, offline, onRetry, children }: Props): ReactElement {
  const retry = (): void => void onRetry();
  if (!loaded) return failure ? <ErrorState message={failure} onRetry={retry} /> : <LoadingState />;
  return (
    <>
      {!offline && <FailureNotice message={failure} onRetry={retry} />}
      {children}
    </>
  );
}
