import { expect, test } from 'vitest';

import { riskText } from '@/lib/format/comparison';
import { formatClock } from '@/lib/format/time';
import { at, journeyOf } from '@/testing/journeys';

import { ONE_ADULT } from '../journey/party';
import { MODES } from '../mode';
import { assess } from './assessment';
import { pointOfFailure, replanSearch } from './replan';
import { notableDelayMin } from './timing';

/** `missed` gives, for each leg by its place, the arrival after missing it. */
function assessed(text: string, missed?: Record<number, string | null>) {
  const journey = journeyOf(text);
  const missedChanges = Object.entries(missed ?? {}).map(([leg, clock]) => ({
    legId: `leg-${leg}`,
    arriveAt: clock && at(clock),
  }));
  return assess(journey, missed ? { journeyId: journey.id, missedChanges, everyMin: 60, lastBackAt: null } : null);
}

const viaGalashiels = (live: string) =>
  `rail 09:11-10:06${live} | walk 10:06-10:08 | bus 67 10:14-10:25 | walk 10:25-10:27`;

test('the slack of a change is what is left after the walk', () => {
  expect(riskText(assessed(viaGalashiels('')))).toBe('6 min to change.');
  expect(riskText(assessed(viaGalashiels(''), { 2: '11:27' }))).toBe(
    '6 min to change. Miss it and you arrive 1 h later',
  );
  expect(riskText(assessed(viaGalashiels(''), { 2: null }))).toBe('6 min to change. Last connection today');
});

test('a delay eats the slack, and then breaks the change', () => {
  expect(riskText(assessed(viaGalashiels(' +3')))).toBe('3 min to change.');
  expect(riskText(assessed(viaGalashiels(' +5')))).toBe('Only 1 min to change.');

  const broken = assessed(viaGalashiels(' +12'), { 2: '11:27' });
  expect(broken.disruption).toBe('broken');
  expect(formatClock(broken.arriveMs)).toBe('11:27');
  expect(riskText(broken)).toBe('The change at Galashiels can no longer be made. You would arrive at 11:27 instead');
});

test('a change still works when the next vehicle is late too', () => {
  const option = assessed('rail 09:11-10:06 +12 | bus 67 10:14-10:25 +10 | walk 10:25-10:27');
  expect(option.changes).toMatchObject([{ slackMin: 6, state: 'fine' }]);
  expect(formatClock(option.arriveMs)).toBe('10:37');
});

test('a taxi waits for a late train, and a wait absorbs part of the delay', () => {
  const option = assessed('rail 09:43-10:40 +12 | taxi 10:44-10:51');
  expect(option.changes).toEqual([]);
  expect(formatClock(option.arriveMs)).toBe('10:59');
  expect(option.durationMin).toBe(76);
});

test('the card shows the change that costs most to miss', () => {
  const text = 'bus 1 09:00-09:20 | bus 2 09:23-09:40 | bus 3 09:55-10:10';
  expect(riskText(assessed(text, { 1: '10:20', 2: '12:10' }))).toBe(
    '15 min to change. Miss it and you arrive 2 h later',
  );
  expect(assessed(text).longestWaitMin).toBe(15);
});

test('staying aboard is no change', () => {
  const journey = journeyOf('bus 1 09:00-09:20 | bus 2 09:20-09:40');
  journey.legs[1].staysAboard = true;
  expect(assess(journey).changes).toEqual([]);
});

test.each([
  ['', null],
  [' +1', null],
  [' +2', 2],
])('a delay badge shows from 2 minutes: "%s"', (live, badge) => {
  expect(notableDelayMin(journeyOf(`bus 09:00-09:20${live}`).legs[0])).toBe(badge);
});

test('a re-plan starts where the journey fails, when the traveller is there, without their car', () => {
  const to = { name: 'Melrose', lat: 55.6, lon: -2.72 };
  const search = {
    from: { name: 'Leith', lat: 55.97, lon: -3.17 },
    to,
    time: null,
    timeType: 'depart' as const,
    modes: [...MODES],
    party: ONE_ADULT,
  };
  const signed = journeyOf(viaGalashiels(''));

  const replan = replanSearch(search, signed, pointOfFailure(assessed(viaGalashiels(' +12')))!);
  expect(replan).toMatchObject({ from: { name: 'Galashiels' }, to, time: at('10:20'), replanOf: signed });
  expect(replan.modes).not.toContain('car');

  expect(pointOfFailure(assessed('walk 09:00-09:11 | rail 09:11-10:06 cancelled'))).toMatchObject({
    leg: { fromName: 'Waverley' },
    atMs: Date.parse(at('09:11')),
  });
  expect(pointOfFailure(assess(signed))).toBeNull();
});
