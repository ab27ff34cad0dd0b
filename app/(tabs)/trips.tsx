import { mdiTicketOutline } from '@mdi/js';
import { useRouter } from 'expo-router';
import { Fragment, type ComponentProps, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { TravelPapers } from '@/components/booking/TravelPapers';
import { TripActions } from '@/components/booking/TripActions';
import { TripRow } from '@/components/booking/TripRow';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListState } from '@/components/feedback/ListState';
import { troubleTitle } from '@/components/rescue/words';
import { ListHeading } from '@/components/screen/ListHeading';
import type { Booking } from '@/lib/domain/booking/booking';
import { isBackLeg } from '@/lib/domain/booking/both-ways';
import { currentTrip, isCalledOff, pollEveryMs, sortTrips } from '@/lib/domain/booking/trips';
import { usePageAccess } from '@/providers/navigation/page-access';
import { planFromBooking } from '@/providers/plan/plan';
import { useLiveWays } from '@/providers/trips/live-ways';
import { useNow } from '@/providers/server/service';
import { useContactChanger } from '@/providers/account/contact-changer';
import { strandingTrips, useTrouble } from '@/providers/trips/rescue';
import { pastTrips, trips, upcomingTrips, useTicketsKept } from '@/providers/trips/trips';

export default function TripsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const access = usePageAccess('trips', t('booking.trips.offline'));
  const online = access.offline === null;
  const now = useNow(30_000);
  const { data: bookings, ...status } = trips.useFresh((held) => pollEveryMs(held, now));
  const isKept = useTicketsKept();
  const changer = useContactChanger();

  const sorted = sortTrips(bookings, now);
  const { items: upcoming, showMore: showLater } = upcomingTrips.useShown(sorted.upcoming, trips);
  const { items: ended, showMore: showEarlier } = pastTrips.useShown(sorted.past, trips);
  const stranding = strandingTrips(bookings, now);
  const over = ended.filter((booking) => !stranding.includes(booking));
  const calledOff = over.filter((booking) => isCalledOff(booking, now)).reverse();
  const past = over.filter((booking) => !isCalledOff(booking, now));
  const current = currentTrip(upcoming, now);
  const others = upcoming.filter((booking) => booking !== current);
  const rowOf = (booking: Booking): ComponentProps<typeof TripRow> => ({
    booking,
    now,
    onPress: () => router.push(`/booking/${booking.id}`),
  });
  const actionsFor = (booking: Booking): ReactElement => (
    <TripActions
      booking={booking}
      now={now}
      onPlan={(trip) => {
        planFromBooking(booking, trip);
        router.navigate('/');
      }}
    />
  );
  const listed = (some: Booking[], Row: typeof TripRow): ReactElement[] =>
    some.map((booking) => (
      <Fragment key={booking.id}>
        <Row {...rowOf(booking)} />
        {actionsFor(booking)}
      </Fragment>
    ));
  return (
    <AccountPage inTabs title={t('common.tabs.trips')} {...access}>
      <ListState {...status} offline={!online}>
        {bookings.length === 0 && !(online && status.failure) && (
          <EmptyState
            icon={mdiTicketOutline}
            title={t('booking.trips.empty')}
            message={t('booking.trips.emptyMessage')}
            action={{ label: t('common.planJourney'), onPress: () => router.navigate('/') }}
          />
        )}
        {stranding.length > 0 && <ListHeading text={t('rescue.needsAction')} />}
        {stranding.map((booking) => (
          <LiveTripRow key={booking.id} {...rowOf(booking)} />
        ))}
        {upcoming.length > 0 && <ListHeading text={t('booking.trips.upcoming')} />}
        {current && (
          <LiveTripRow key={current.id} {...rowOf(current)}>
            <TravelPapers booking={current} {...{ now, online, isKept, changer }} />
          </LiveTripRow>
        )}
        {current && actionsFor(current)}
        {current && others.length > 0 && <ListHeading text={t('booking.trips.others')} />}
        {listed(others, LiveTripRow)}
        {showLater && <Button kind="quiet" label={t('booking.trips.more.upcoming')} onPress={showLater} />}
        {calledOff.length > 0 && <ListHeading text={t('booking.trips.calledOff')} />}
        {listed(calledOff, TripRow)}
        {past.length > 0 && <ListHeading text={t('booking.trips.past')} />}
        {listed(past, TripRow)}
        {showEarlier && <Button kind="quiet" label={t('booking.trips.more.past')} onPress={showEarlier} />}
      </ListState>
    </AccountPage>
  );
}

function LiveTripRow({ children, ...props }: PropsWithChildren<ComponentProps<typeof TripRow>>): ReactElement {
  const { t } = useTranslation();
  const { booking, now, onPress } = props;
  const trouble = useTrouble(booking, now);
  // The ticket for a first ride that is off is not the one to open on.
  const isDead = trouble?.kind === 'cancelled' && !trouble.after && !isBackLeg(trouble.leg.id);
  return (
    <>
      <TripRow {...props} live={useLiveWays(booking)} isDisrupted={trouble !== null} />
      {trouble && <Banner tone="danger" title={troubleTitle(trouble)} action={{ label: t('rescue.open'), onPress }} />}
      {!isDead && children}
    </>
  );
}
