import { mdiAlertCircleOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { useFailureWords } from './online';

interface Props {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useFailureWords(message);
  return (
    <EmptyState
      icon={mdiAlertCircleOutline}
      title={title ?? words}
      message={title && words}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
