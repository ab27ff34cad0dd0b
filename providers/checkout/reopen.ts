import { openJourney, openOuting } from '@/lib/api/journeys';
import type { Ways } from '@/lib/domain/booking/purchase';
import { openingOf, type JourneyQuery } from '@/lib/domain/journey/query';

/** The same rides, opened afresh from their refs. Null if either way has gone. */
export async function reopenWays({ journey: held, back }: Ways, query: JourneyQuery): Promise<Ways | null> {
  if (!back) {
    const journey = await openJourney({ ...openingOf(query), ref: held.ref });
    return journey && { journey };
  }
  const refs = { out: held.ref, back: back.journey.ref };
  const outing = await openOuting({ ...openingOf(query), from: query.from, to: query.to, refs });
  return outing && { journey: outing.out, back: { journey: outing.back } };
}
