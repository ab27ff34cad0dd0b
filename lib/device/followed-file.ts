import { z } from 'zod';

import type { Search } from '../domain/journey/search-link';
import type { Age } from '../domain/journey/travellers';
import type { Mode } from '../domain/mode';
import { each, point, storedFormat, text, word } from '../domain/stored/format';
import { storedJourney, upgradeJourney } from '../domain/stored/journey';
import type { Followed } from '../domain/under-way/step-in-hand';
import { kept } from './kept';

const storedFollowed = z.object({
  journey: storedJourney,
  search: z.object({
    ...each(point.extend({ name: text }), 'from', 'to'),
    time: text.nullable(),
    timeType: word<Search['timeType']>(),
    modes: z.array(word<Mode>()),
    travellers: z.array(z.object({ age: word<Age>() })),
  }),
});

export const followedFile = kept(
  'followed',
  storedFormat(storedFollowed, ({ journey, search }): Followed => ({ journey: upgradeJourney(journey), search })),
);
