import { openJourney, searchJourneys } from '@/lib/api/journeys';
import { queryOf, type CheckoutDraft } from '@/lib/domain/booking/purchase';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { openingOf } from '@/lib/domain/journey/query';
import { queryAgain } from '@/lib/domain/journey/recheck';

import { serverNow } from '../server/service';

export function usesFirmThatDeclined({ journey, query }: Pick<CheckoutDraft, 'journey' | 'query'>): boolean {
  return journey.legs.some(({ operatorId }) => operatorId !== null && query.avoidOperators?.includes(operatorId));
}

function modesOf({ legs }: JourneyOption): string {
  return legs.flatMap(({ mode }) => (mode === 'walk' ? [] : mode)).join();
}

/** The same trains and buses with another firm, or if it is too late for those, the soonest journey by the same modes. */
export async function withNextFirm(draft: CheckoutDraft): Promise<JourneyOption | undefined> {
  const [{ journey }, query] = [draft, queryOf(draft, draft.travellers)];
  const isGood = (option: JourneyOption): boolean =>
    modesOf(option) === modesOf(journey) &&
    Date.parse(option.departAt) >= serverNow() &&
    option.legs.some(({ bookable }) => bookable) &&
    !option.legs.some(({ cancelled }) => cancelled) &&
    !usesFirmThatDeclined({ journey: option, query });

  const opened = await openJourney({ ...openingOf(query), ref: journey.ref });
  if (opened && isGood(opened)) return opened;
  const options = await searchJourneys(queryAgain(query, serverNow()));
  return options.filter(isGood).sort((a, b) => Date.parse(a.arriveAt) - Date.parse(b.arriveAt))[0];
}
