import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useRouter, type Href } from 'expo-router';
import { useRef } from 'react';

import { newIdempotencyKey } from '@/lib/api/bookings';
import { failureKind, failureMessage, refusalOf } from '@/lib/api/failure';
import { deleteRescue, fetchWaysOn, postRescue } from '@/lib/api/rescue';
import { RETURN_TO } from '@/lib/device/browser';
import { alreadyBookedSchema, type Booking } from '@/lib/domain/booking/booking';
import { endsFor, isBackLeg } from '@/lib/domain/booking/both-ways';
import { searchBehind } from '@/lib/domain/booking/trips';
import { replanSearch } from '@/lib/domain/comparison/replan';
import type { ContactInput } from '@/lib/domain/contact/phone';
import { claimableLegIds, type Trouble } from '@/lib/domain/rescue/trouble';
import type { Stop, WayOn, WaysOn } from '@/lib/domain/rescue/ways-on';

import { openPayment, payOnArrival } from '../checkout/payment';
import { startSearch } from '../results/results';
import { serverNow } from '../server/service';
import { currentPreferences } from '../session/preferences';
import { refreshBooking } from '../trips/booking';
import { rebookingsOf } from '../trips/rescue';
import { changeBookings, trips } from '../trips/trips';

const WAYS_FRESH_MS = 60_000;

function replan(booking: Booking, trouble: Trouble): Href {
  const journey = (isBackLeg(trouble.leg.id) && booking.back?.journey) || booking.journeySnapshot;
  const failure = { leg: trouble.leg, atMs: Math.max(trouble.readyMs, serverNow()) };
  const oneWay = { ...booking, ...endsFor(trouble.leg.id, booking), journeySnapshot: journey, back: null };
  const search = replanSearch(searchBehind(oneWay), journey, failure, serverNow());
  return startSearch(journey.signature ? search : { ...search, replanOf: undefined });
}

interface Remedy {
  /** Undefined until they have loaded. */
  choices: WaysOn | undefined;
  failure: string | null;
  retry: () => Promise<void>;
  choose: (option: WayOn | Stop, contact?: ContactInput) => Promise<void>;
  abandon: () => Promise<void>;
  openPage: (url: string) => Promise<void>;
  replan: () => void;
  /** Set while a new booking that has been made in this one's place is unfinished. */
  openRebooking: (() => void) | undefined;
}

export function useRemedy(booking: Booking, trouble: Trouble | null): Remedy {
  const router = useRouter();
  const { id, rescue, parts } = booking;
  const rebooking = rebookingsOf(booking, trouble, trips.use()).find(({ status }) => status === 'pending');
  const isWanted =
    (trouble !== null || claimableLegIds(booking).length > 0) && rescue?.status !== 'pending' && !rebooking;
  const { data, error, refetch } = useQuery({
    queryKey: ['ways-on', id, trouble?.kind, trouble?.leg.id, rescue?.expiresAt, parts.map(({ status }) => status)],
    queryFn: () => fetchWaysOn(id, currentPreferences()),
    enabled: useIsFocused() && isWanted,
    refetchInterval: WAYS_FRESH_MS,
    gcTime: 0,
  });
  // Sent again with the same key, a request whose outcome is unknown can't act twice.
  const unanswered = useRef<{ body: string; key: string } | null>(null);

  async function choose(option: WayOn | Stop, contact?: ContactInput): Promise<void> {
    const request = { choice: option.choice, extraPence: option.extraPence, contact, returnTo: RETURN_TO };
    const body = JSON.stringify(request);
    const key = unanswered.current?.body === body ? unanswered.current.key : newIdempotencyKey();
    unanswered.current = { body, key };
    let changed = booking;
    try {
      await changeBookings(async () => (changed = await postRescue(id, request, key)));
    } catch (refused) {
      const booked = alreadyBookedSchema.safeParse(refusalOf(refused)).data;
      if (failureKind(refused) === 'refusal') await (booked ? refreshBooking(booked.bookingId) : refetch());
      throw refused;
    }
    unanswered.current = null;
    if (changed.id !== id) {
      payOnArrival(changed.id, changed.parts.some(({ toPayPence }) => toPayPence > 0) ? changed.checkoutUrl : null);
      router.replace(`/booking/${changed.id}`);
    } else if (changed.rescue?.checkoutUrl) await openPayment(id, changed.rescue.checkoutUrl);
  }

  return {
    choices: isWanted ? data : undefined,
    failure: error && failureMessage(error),
    retry: async () => void (await refetch()),
    choose,
    abandon: () => changeBookings(() => deleteRescue(id)),
    openPage: (url) => openPayment(id, url),
    replan: () => trouble && router.push(replan(booking, trouble)),
    openRebooking: rebooking && (() => router.push(`/booking/${rebooking.id}`)),
  };
}
