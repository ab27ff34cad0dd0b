import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { BookingSummary } from '@/components/booking/BookingSummary';
import { Cancellation } from '@/components/booking/Cancellation';
import { StatusCard } from '@/components/booking/StatusCard';
import { TravelPapers } from '@/components/booking/TravelPapers';
import { statusOf } from '@/components/booking/status';
import { between, bookedTimes } from '@/components/booking/words';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { ListState } from '@/components/feedback/ListState';
import { FailureNotice } from '@/components/feedback/Notice';
import { useTask } from '@/components/forms/form';
import { NotificationOffer } from '@/components/notifications/NotificationOffer';
import { RescuePanel } from '@/components/rescue/RescuePanel';
import { serviceInWords } from '@/components/rescue/words';
import { StepCard } from '@/components/under-way/StepCard';
import { VehicleCard } from '@/components/vehicles/VehicleCard';
import { fetchCancellationTerms } from '@/lib/api/bookings';
import type { Booking } from '@/lib/domain/booking/booking';
import { canCancel, canCancelBack, cancellableParts, isUpcoming, journeyToHand } from '@/lib/domain/booking/trips';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { formatClock } from '@/lib/format/time';
import { retryCheckout } from '@/providers/checkout/checkout';
import { openPayment, takePaymentPage } from '@/providers/checkout/payment';
import { useGoBack } from '@/providers/navigation/go-back';
import { usePageAccess } from '@/providers/navigation/page-access';
import { askForNotifications, useNotificationPermission } from '@/providers/notifications/notifications';
import { useMapBase } from '@/providers/places/atlas';
import { useWithDelays } from '@/providers/results/live';
import { useRemedy } from '@/providers/rescue/remedy';
import { useNow } from '@/providers/server/service';
import { useBooking } from '@/providers/trips/booking';
import { useContactChanger } from '@/providers/account/contact-changer';
import { useLiveWays } from '@/providers/trips/live-ways';
import { useTrouble } from '@/providers/trips/rescue';
import { cancelBooking, useTicketsKept } from '@/providers/trips/trips';
import { useBookedStep } from '@/providers/under-way/booked-step';
import { useVehicles } from '@/providers/vehicles/vehicles';

export default function BookingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BookingScreen key={id} id={id} />;
}

function BookingScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const access = usePageAccess('trips', t('booking.result.offline'));
  const online = access.offline === null;
  const now = useNow(15_000);
  const { booking, failure, refresh } = useBooking(id, now);
  const isKept = useTicketsKept();
  const changer = useContactChanger();
  const refreshing = useTask(refresh);
  const payment = useTask((url: string) => openPayment(id, url));

  const payIfNew = useEffectEvent(() => {
    const url = takePaymentPage(id);
    if (url) payment.run(url);
  });
  useEffect(() => {
    // After the navigation that led here has reached the browser's history.
    const timer = setTimeout(payIfNew);
    return () => clearTimeout(timer);
  }, []);

  function mainAction(shown: Booking | undefined): ReactElement {
    if (shown?.status === 'pending') {
      return <Button label={t('booking.result.refresh')} busy={refreshing.busy} onPress={refreshing.run} />;
    }
    if (shown?.status === 'failed' || shown?.status === 'expired') {
      const retry = (): void => {
        retryCheckout(shown);
        router.replace('/checkout');
      };
      const label = t(
        shown.parts.some(({ declined }) => declined) ? 'booking.result.nextFirm' : 'booking.result.retry',
      );
      return <Button label={label} disabled={!online} onPress={retry} />;
    }
    return <Button kind="secondary" label={t('booking.result.trips')} onPress={() => router.dismissTo('/trips')} />;
  }

  const travelling = booking !== undefined && isUpcoming(booking, now);
  const checkoutUrl = online && booking?.parts.some(({ toPayPence }) => toPayPence > 0) && booking.checkoutUrl;
  const trial = online && booking?.parts.find(({ standIn, answerBy }) => standIn && answerBy);
  return (
    <AccountPage
      title={booking ? between(booking) : t('booking.result.title')}
      subtitle={booking && bookedTimes(booking, now)}
      onBack={useGoBack('/trips')}
      footer={(booking || failure) && mainAction(booking)}
      {...access}
    >
      <ListState loaded={booking !== undefined} failure={failure} offline={!online} onRetry={refresh}>
        {booking && (
          <>
            <Standing {...{ booking, now, isKept, online }} />
            {travelling && booking.status === 'confirmed' && <OnTheDay booking={booking} />}
            <FailureNotice message={payment.failure} />
            {checkoutUrl && (
              <Button
                kind="secondary"
                label={t('booking.result.openPayment')}
                onPress={() => payment.run(checkoutUrl)}
              />
            )}
            {trial && (
              <Banner
                message={t('booking.result.trialFirm', { operator: trial.operatorName })}
                action={{
                  label: t('booking.result.answerAsFirm'),
                  onPress: () => trial.orderUrl && payment.run(trial.orderUrl),
                }}
              />
            )}
            <TravelPapers {...{ booking, now, online, changer }} isKept={isKept || !travelling} />
            {travelling && booking.status === 'confirmed' && <Vehicles journey={journeyToHand(booking, now)} />}
            {travelling ? <LiveSummary booking={booking} /> : <BookingSummary booking={booking} />}
            <Cancellation
              offered={online && canCancel(booking, now)}
              onAskTerms={() => fetchCancellationTerms(id)}
              onCancel={(refundPence) => cancelBooking(id, refundPence)}
            />
            <Cancellation
              onlyBack
              offered={online && canCancelBack(booking, now)}
              onAskTerms={() => fetchCancellationTerms(id, { only: 'back' })}
              onCancel={(refundPence) => cancelBooking(id, refundPence, { only: 'back' })}
            />
            {cancellableParts(booking, now).map(({ part: { id: partId }, first }) => (
              <Cancellation
                key={partId}
                only={{ time: formatClock(first.departAt), service: serviceInWords(first) }}
                offered={online}
                onAskTerms={() => fetchCancellationTerms(id, { partId })}
                onCancel={(refundPence) => cancelBooking(id, refundPence, { partId })}
              />
            ))}
            <Button kind="quiet" label={t('booking.help.open')} onPress={() => router.push('/account/help')} />
          </>
        )}
      </ListState>
    </AccountPage>
  );
}

function OnTheDay({ booking }: { booking: Booking }): ReactElement {
  const inHand = useBookedStep(booking);
  const permission = useNotificationPermission();
  return (
    <>
      {inHand && <StepCard {...inHand} />}
      {permission === 'unasked' && <NotificationOffer permission={permission} onAsk={askForNotifications} />}
    </>
  );
}

function LiveSummary({ booking }: { booking: Booking }): ReactElement {
  return <BookingSummary booking={booking} live={useLiveWays(booking)} />;
}

function Vehicles({ journey }: { journey: JourneyOption }): ReactElement | null {
  const vehicles = useVehicles(useWithDelays([journey])[0]);
  const base = useMapBase();
  return vehicles.seen.length > 0 ? <VehicleCard {...vehicles} journey={journey} base={base} /> : null;
}

/** A journey that can't be made is never shown as simply confirmed. */
function Standing({ online, ...props }: ComponentProps<typeof StatusCard> & { online: boolean }): ReactElement {
  const { booking, now } = props;
  const trouble = useTrouble(booking, now);
  const remedy = useRemedy(booking, trouble);
  return (
    <>
      {!(trouble && statusOf(booking).tone === 'success') && <StatusCard {...props} />}
      <RescuePanel {...{ booking, trouble, online }} {...remedy} />
    </>
  );
}
