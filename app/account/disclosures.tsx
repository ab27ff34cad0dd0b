import { mdiShieldCheckOutline, mdiShieldLockOutline } from '@mdi/js';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { DisclosureCard } from '@/components/account/DisclosureCard';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListState } from '@/components/feedback/ListState';
import { CONTACT_KEPT_DAYS } from '@/lib/domain/contact/contact';
import { useDisclosures } from '@/providers/account/disclosures';
import { useGoBack } from '@/providers/navigation/go-back';
import { usePageAccess } from '@/providers/navigation/page-access';

export default function DisclosuresScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const access = usePageAccess('account', t('account.disclosures.offline'));
  const { sent, showMore, ...status } = useDisclosures();
  const intro = t('account.disclosures.intro', { days: CONTACT_KEPT_DAYS });
  return (
    <AccountPage title={t('account.disclosures.title')} onBack={useGoBack('/account')} {...access}>
      <ListState {...status} offline={access.offline !== null}>
        {sent.length === 0 ? (
          <EmptyState icon={mdiShieldCheckOutline} title={t('account.disclosures.empty')} message={intro} />
        ) : (
          <Banner icon={mdiShieldLockOutline} message={intro} />
        )}
        {sent.map((disclosure) => (
          <DisclosureCard
            key={disclosure.id}
            disclosure={disclosure}
            onOpenBooking={() => router.push(`/booking/${disclosure.bookingId}`)}
          />
        ))}
        {showMore && <Button kind="quiet" label={t('account.disclosures.more')} onPress={showMore} />}
      </ListState>
    </AccountPage>
  );
}
