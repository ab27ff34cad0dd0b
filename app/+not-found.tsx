import { mdiSignDirection } from '@mdi/js';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/screen/Screen';

export default function NotFound(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t('common.notFound.title')}>
      <EmptyState
        icon={mdiSignDirection}
        title={t('common.notFound.message')}
        action={{ label: t('common.planJourney'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
