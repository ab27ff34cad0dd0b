import { expect, it } from 'vitest';

import { HOUR_MS } from '@/lib/domain/instant';
import type { JourneyOption, PriceLine } from '@/lib/domain/journey/journey';
import { lineTicketSchema } from '@/lib/domain/journey/line-ticket';

import { journeyOf } from '../testing/bookings/journeys';
import { sharedRig } from '../testing/bookings/shared-rig';
import { Traveller } from '../testing/bookings/traveller';

const rig = await sharedRig();

function onDayTicket(line: string, inHours: number, use: 'bought' | 'included'): JourneyOption {
  const blank = { railcard: null, between: null, savingPence: null, aheadPence: null, hasAdvance: false };
  return journeyOf(line, new Date(rig.clock.now().getTime() + inHours * HOUR_MS), (leg) => {
    if (leg.mode !== 'bus') return leg;
    const pence = leg.pricePence ?? 0;
    const ticket = lineTicketSchema.parse({ ...blank, travellers: [0], use, conditions: [] });
    const priceLines: PriceLine[] = [{ kind: 'adult', name: 'Day', quantity: 1, unitPence: pence, pence, ticket }];
    return { ...leg, priceLines, priceKind: use === 'bought' ? 'exact' : 'included' };
  });
}

it('cancels a ride with the ticket that another operator sold for it, and keeps the rest', async () => {
  const ailsa = await Traveller.of(rig);
  const journey = onDayTicket('bus 550 north', 2, 'bought');
  const back = { journey: onDayTicket('bus 0 south, taxi 860', 6, 'included'), legIds: ['leg-0', 'leg-1'] };
  const { id, parts } = await ailsa.book('bus', { journey, back });
  expect(parts.map(({ operatorId, status }) => `${operatorId} ${status}`)).toEqual([
    'north confirmed',
    'south confirmed',
    'taxi confirmed',
  ]);

  await rig.instance.standIns.cancel(parts[0].id, 'The bus has broken down.');
  await rig.pass();
  expect(await ailsa.read(id)).toMatchObject({
    status: 'confirmed',
    refundedPence: 550,
    parts: [{ status: 'cancelled' }, { status: 'cancelled', tickets: [] }, { status: 'confirmed' }],
  });
});
