import { searchJourneys } from '@/lib/api/journeys';
import { legsBothWays } from '@/lib/domain/booking/both-ways';
import { queryOf, type CheckoutDraft, type Ways } from '@/lib/domain/booking/purchase';
import { queryAgain } from '@/lib/domain/journey/recheck';

import { serverNow } from '../server/service';
import { reopenWays } from './reopen';

export function usesFirmThatDeclined(draft: Ways & Pick<CheckoutDraft, 'query'>): boolean {
  const { avoidOperators = [] } = draft.query;
  return legsBothWays(draft).some(({ operatorId }) => operatorId !== null && avoidOperators.includes(operatorId));
}

function modesOf(ways: Ways): string {
  return legsBothWays(ways)
    .flatMap(({ mode }) => (mode === 'walk' ? [] : mode))
    .join();
}

/** The same trains and buses with another firm, or for one way that is too late for those, the soonest by the same modes. */
export async function withNextFirm(draft: CheckoutDraft): Promise<Ways | undefined> {
  const query = queryOf(draft, draft.travellers);
  const isGood = (ways: Ways): boolean =>
    modesOf(ways) === modesOf(draft) &&
    Date.parse(ways.journey.departAt) >= serverNow() &&
    legsBothWays(ways).some(({ bookable }) => bookable) &&
    !legsBothWays(ways).some(({ cancelled }) => cancelled) &&
    !usesFirmThatDeclined({ ...ways, query });

  const opened = await reopenWays(draft, query);
  if (opened && isGood(opened)) return opened;
  const options = draft.back ? [] : await searchJourneys(queryAgain(query, serverNow()));
  return options
    .sort((a, b) => Date.parse(a.arriveAt) - Date.parse(b.arriveAt))
    .map((journey) => ({ journey }))
    .find(isGood);
}
