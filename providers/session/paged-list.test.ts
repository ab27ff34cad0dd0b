import type { Page } from '@/lib/domain/booking/booking';

import { pagedList } from './paged-list';

test.each([
  [20, 500, 21, 1],
  [150, 500, 151, 2],
  [150, 30, 30, 1],
])('showing %i of %i bookings reads %i, in %i calls', async (shown, total, read, calls) => {
  const ids = Array.from({ length: total }, (_, index) => `booking ${index}`);
  const twice = (some: string[]) => some.flatMap((id) => [id, id]);
  const fetchPage = jest.fn(async ({ limit, after }: Page) =>
    twice(ids.slice(ids.indexOf(after!) + 1).slice(0, limit)),
  );

  expect(await pagedList(shown, fetchPage, (id) => id).read()).toEqual(twice(ids.slice(0, read)));
  expect(fetchPage).toHaveBeenCalledTimes(calls);
});
