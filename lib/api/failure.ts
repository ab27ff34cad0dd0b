import type { RefusalBody } from '../domain/refusal';
import { t } from '../i18n';
import { translateSentence } from '../i18n/sentence';

/** After `offline`, `timeout` or `fault`, the server may or may not have acted. After `refusal`, it has not. */
export type FailureKind = 'offline' | 'timeout' | 'refusal' | 'fault' | 'cancelled';

export class ApiFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly status: number | null = null,
    readonly refusal: RefusalBody | null = null,
  ) {
    super(refusal?.message ?? kind);
    this.name = 'ApiFailure';
  }
}

/** It hung in a spell without signal, which may be over by the time that it gives up. */
export class LostInOutage extends ApiFailure {
  constructor() {
    super('offline');
  }
}

export function failureKind(error: unknown): FailureKind {
  return error instanceof ApiFailure ? error.kind : 'fault';
}

export function refusalOf(error: unknown): RefusalBody | null {
  return error instanceof ApiFailure ? error.refusal : null;
}

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiFailure && error.kind === 'refusal' && error.status === 404;
}

/** Fit to show a traveller: the server's own words where it gave any. */
export function failureMessage(error: unknown): string {
  const refusal = refusalOf(error);
  if (refusal) return translateSentence(refusal.message);
  const kind = failureKind(error);
  return t(`account.failure.${kind === 'offline' || kind === 'timeout' ? kind : 'fault'}`);
}
