import { mdiAlertCircleOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface Props {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={mdiAlertCircleOutline}
      title={title ?? message}
      message={title && message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
