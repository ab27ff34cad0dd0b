import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useRouter, type Href } from 'expo-router';
import { useRef } from 'react';

import { newIdempotencyKey } from '@/lib/api/bookings';
import { failureKind, failureMessage } from '@/lib/api/failure';
import { deleteRescue, fetchWaysOn, postRescue } from '@/lib/api/rescue';
import { RETURN_TO } from '@/lib/device/browser';
import type { Booking } from '@/lib/domain/booking/booking';
import { endsFor, isBackLeg } from '@/lib/domain/booking/both-ways';
import { searchBehind } from '@/lib/domain/booking/trips';
import { replanSearch } from '@/lib/domain/comparison/replan';
import type { ContactInput } from '@/lib/domain/contact/phone';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { claimableLegIds, type Trouble } from '@/lib/domain/rescue/trouble';
import type { Stop, WayOn, WaysOn } from '@/lib/domain/rescue/ways-on';

import { retryCheckout } from '../checkout/checkout';
import { openPayment } from '../checkout/payment';
import { startSearch } from '../results/results';
import { serverNow } from '../server/service';
import { currentPreferences } from '../session/preferences';
import { changeBookings } from '../trips/trips';

const WAYS_FRESH_MS = 60_000;

/** The booking as if that journey were its only one, with the ends of the way that is in trouble. */
function travellingBy(booking: Booking, { leg }: Trouble, journeySnapshot: JourneyOption): Booking {
  return { ...booking, ...endsFor(leg.id, booking), journeySnapshot, back: null };
}

function replan(booking: Booking, trouble: Trouble): Href {
  const journey = (isBackLeg(trouble.leg.id) && booking.back?.journey) || booking.journeySnapshot;
  const failure = { leg: trouble.leg, atMs: Math.max(trouble.readyMs, serverNow()) };
  const search = replanSearch(searchBehind(travellingBy(booking, trouble, journey)), journey, failure, serverNow());
  return startSearch(journey.signature ? search : { ...search, replanOf: undefined });
}

function bookAfresh(booking: Booking, trouble: Trouble, { choice, legs }: WayOn): void {
  if (!choice.onward) return;
  const afresh = travellingBy(booking, trouble, choice.onward);
  const start = choice.afterLegId === null ? {} : { fromName: legs[0].fromName, fromLabel: '' };
  retryCheckout({ ...afresh, ...start }, true);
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
}

export function useRemedy(booking: Booking, trouble: Trouble | null): Remedy {
  const router = useRouter();
  const { id, rescue, parts } = booking;
  const isWanted = (trouble !== null || claimableLegIds(booking).length > 0) && rescue?.status !== 'pending';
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
    if (booking.status === 'cancelled' && trouble && 'legs' in option) {
      bookAfresh(booking, trouble, option);
      return router.push('/checkout');
    }
    const request = { choice: option.choice, extraPence: option.extraPence, contact, returnTo: RETURN_TO };
    const body = JSON.stringify(request);
    const key = unanswered.current?.body === body ? unanswered.current.key : newIdempotencyKey();
    unanswered.current = { body, key };
    let checkoutUrl: string | null | undefined;
    try {
      await changeBookings(async () => {
        const changed = await postRescue(id, request, key);
        checkoutUrl = changed.rescue?.checkoutUrl;
        return changed;
      });
    } catch (refused) {
      if (failureKind(refused) === 'refusal') await refetch();
      throw refused;
    }
    unanswered.current = null;
    if (checkoutUrl) await openPayment(id, checkoutUrl);
  }

  return {
    choices: isWanted ? data : undefined,
    failure: error && failureMessage(error),
    retry: async () => void (await refetch()),
    choose,
    abandon: () => changeBookings(() => deleteRescue(id)),
    openPage: (url) => openPayment(id, url),
    replan: () => trouble && router.push(replan(booking, trouble)),
  };
}
