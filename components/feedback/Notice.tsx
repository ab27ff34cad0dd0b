import { mdiWifiOff } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { useFailureWords } from './online';

interface FailureProps {
  title?: string;
  message: string | null;
  onRetry?: () => void;
  onDismiss?: () => void;
}

export function FailureNotice({ title, message, onRetry, onDismiss }: FailureProps): ReactElement | null {
  const { t } = useTranslation();
  const words = useFailureWords(message);
  if (!words) return null;
  return (
    <Banner
      tone="danger"
      title={title}
      message={words}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      dismiss={onDismiss && { label: t('common.close'), onPress: onDismiss }}
    />
  );
}

export function OfflineNotice({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  return <Banner tone="warning" icon={mdiWifiOff} title={t('common.noConnection')} message={message} />;
}
