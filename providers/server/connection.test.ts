import { onlineManager } from '@tanstack/react-query';

import { reachability } from '@/lib/api/client';

import './connection';

test('a connection that comes and goes is caught up with at most every 3 seconds', () => {
  jest.useFakeTimers();
  const catchUp = jest.fn();
  const stop = onlineManager.subscribe((online) => online && catchUp());
  for (let flicker = 0; flicker < 50; flicker += 1) [false, true].forEach(reachability.emit);
  expect(catchUp).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(3000);
  expect(catchUp).toHaveBeenCalledTimes(2);
  stop();
});
