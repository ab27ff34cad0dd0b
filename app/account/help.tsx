import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Help } from '@/components/account/Help';
import { Screen } from '@/components/screen/Screen';
import { nearestTrips } from '@/lib/domain/booking/trips';
import { useGoBack } from '@/providers/navigation/go-back';
import { useNow, useServiceInfo } from '@/providers/server/service';
import { trips } from '@/providers/trips/trips';

/** It opens for guests, and with no signal. */
export default function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow(60_000);
  return (
    <Screen title={t('booking.help.title')} onBack={useGoBack('/account')}>
      <Help
        support={useServiceInfo()?.support}
        bookings={nearestTrips(trips.useFresh().data, now)}
        now={now}
        onOpenBooking={(id) => router.push(`/booking/${id}`)}
      />
    </Screen>
  );
}
