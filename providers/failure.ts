import { useEffect } from 'react';

import { failureKind } from '@/lib/api/failure';

import { onReconnect } from './connection';

/** Why a request failed, and how to make it again. */
export interface Failure {
  error: unknown;
  retry: () => void;
}

/** What failed for want of a connection is tried again when it returns. */
export function useRecovery(failure: Failure | null | undefined): void {
  useEffect(
    () => (failure && failureKind(failure.error) === 'offline' ? onReconnect(failure.retry) : undefined),
    [failure],
  );
}
