import { mdiCheckCircleOutline } from '@mdi/js';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { DeletionForm } from '@/components/account/CredentialForms';
import { TripRow } from '@/components/booking/TripRow';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/screen/Section';
import { Text } from '@/components/ui/Text';
import { refusalOf } from '@/lib/api/failure';
import { lastArrivalMs } from '@/lib/domain/booking/both-ways';
import { sortTrips } from '@/lib/domain/booking/trips';
import type { Proof } from '@/lib/domain/contact/account';
import { closeAccount, useProving } from '@/providers/account/account';
import { useGoBack } from '@/providers/navigation/go-back';
import { usePageAccess } from '@/providers/navigation/page-access';
import { useNow } from '@/providers/server/service';
import { trips } from '@/providers/trips/trips';

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack('/account');
  const access = usePageAccess('account');
  const proving = useProving('/account/delete');
  const now = useNow(30_000);
  const bookings = trips.useFresh().data;
  const ahead = sortTrips(bookings, now).upcoming.filter((booking) => lastArrivalMs(booking) > now);
  const [deleted, setDeleted] = useState(false);

  async function submit(proof: Proof): Promise<void> {
    try {
      await closeAccount(proof);
      setDeleted(true);
    } catch (error) {
      if (refusalOf(error)?.code === 'upcoming_bookings') void trips.refresh();
      throw error;
    }
  }

  if (deleted) {
    return (
      <Screen title={t('account.deletion.title')}>
        <EmptyState
          icon={mdiCheckCircleOutline}
          title={t('account.deletion.done')}
          message={t('account.deletion.doneMessage')}
          action={{ label: t('common.done'), onPress: () => router.dismissTo('/') }}
        />
      </Screen>
    );
  }
  return (
    <AccountPage title={t('account.deletion.title')} onBack={goBack} {...access}>
      {ahead.length > 0 && (
        <Banner
          tone="warning"
          title={t('account.deletion.upcoming', { count: ahead.length })}
          message={t('account.deletion.upcomingMessage')}
        />
      )}
      {ahead.map((booking) => (
        <TripRow key={booking.id} booking={booking} now={now} onPress={() => router.push(`/booking/${booking.id}`)} />
      ))}
      <Section title={t('account.deletion.goes')}>
        <Text>{t('account.deletion.goesMessage')}</Text>
        <Text variant="heading" heading>
          {t('account.deletion.stays')}
        </Text>
        <Text>{t('account.deletion.staysMessage')}</Text>
      </Section>
      <DeletionForm key={proving.by} proving={proving} onSubmit={submit} />
    </AccountPage>
  );
}
