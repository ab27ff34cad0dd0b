import { mdiBellOffOutline, mdiBellOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openNotificationSettings } from '@/lib/device/notifications';
import type { NotificationPermission } from '@/lib/domain/notifications';

import { Banner } from '../feedback/Banner';

interface Props {
  permission: NotificationPermission | undefined;
  onAsk: () => Promise<void>;
}

/** The system asks only once or twice, so it is asked beside a journey, where the use is plain. */
export function NotificationOffer({ permission, onAsk }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (permission === 'unasked') {
    const action = { label: t('account.notifications.turnOn'), onPress: (): void => void onAsk() };
    return <Banner icon={mdiBellOutline} message={t('account.notifications.offer')} action={action} />;
  }
  if (permission !== 'blocked') return null;
  const action = { label: t('account.notifications.settings'), onPress: openNotificationSettings };
  return (
    <Banner tone="neutral" icon={mdiBellOffOutline} message={t('account.notifications.blocked')} action={action} />
  );
}
