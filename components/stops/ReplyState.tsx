import { mdiWifiOff } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { failureKind, failureMessage } from '@/lib/api/failure';
import type { Currency } from '@/lib/domain/stops/standing';
import { formatWhen } from '@/lib/format/time';

import { Banner } from '../feedback/Banner';
import { ErrorState } from '../feedback/ErrorState';
import { LoadingState } from '../feedback/LoadingState';

interface Props {
  /** Null until there has been a reply. */
  currency: Currency | null;
  online: boolean;
  failure: { error: unknown; retry: () => void } | null;
}

/** Stands for a reply that has not come, or says that the one on show is old. */
export function ReplyState({ currency, online, failure }: Props): ReactElement | null {
  const { t } = useTranslation();
  const kind = failure && failureKind(failure.error);
  if (!currency) {
    if (!failure) return <LoadingState />;
    return (
      <ErrorState message={failureMessage(failure.error)} onRetry={kind === 'refusal' ? undefined : failure.retry} />
    );
  }
  if (currency.isCurrent) return null;
  return (
    <Banner
      tone="warning"
      {...(!online && { icon: mdiWifiOff, title: t('common.noConnection') })}
      message={t('stops.asOf', { time: formatWhen(currency.fetchedMs, currency.nowMs) })}
      action={failure ? { label: t('common.retry'), onPress: failure.retry } : undefined}
    />
  );
}
