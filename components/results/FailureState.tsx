import { mdiMapSearchOutline, mdiWifiOff } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiFailure, failureKind, failureMessage } from '@/lib/api/failure';

import { EmptyState } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';

const INVALID = 422;

interface Props {
  error: unknown;
  retry: () => void;
  onChangeSearch: () => void;
}

/** A search that brought nothing back. Only what may go better a second time offers a retry. */
export function FailureState({ error, retry, onChangeSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const title = failureMessage(error);
  if (failureKind(error) === 'offline') {
    return <EmptyState icon={mdiWifiOff} title={title} action={{ label: t('common.retry'), onPress: retry }} />;
  }
  if (error instanceof ApiFailure && error.status === INVALID) {
    return (
      <EmptyState
        icon={mdiMapSearchOutline}
        title={title}
        action={{ label: t('results.changeSearch'), onPress: onChangeSearch }}
      />
    );
  }
  return <ErrorState message={title} onRetry={retry} />;
}
