import { expect, test } from 'vitest';

import { riskText } from '@/lib/format/card';
import { deadlineText, lapseText, stepFreeText, timesText } from '@/lib/format/journey';
import { formatClock } from '@/lib/format/time';
import { at, journeyOf, outlookOf } from '@/testing/journeys';

import { ONE_ADULT } from '../journey/party';
import { MODES } from '../mode';
import { assess, canBeBooked, isOnOffer } from './assessment';
import { pointOfFailure, replanSearch } from './replan';
import { notableDelayMin, timeStops } from './timing';

function assessed(text: string, missed?: Record<number, string | null>) {
  const journey = journeyOf(text);
  return assess(journey, { outlook: missed && outlookOf(journey, missed) });
}

const ms = (clock: string) => Date.parse(at(clock));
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

  const replan = replanSearch(search, signed, pointOfFailure(assessed(viaGalashiels(' +12')))!, ms('10:00'));
  expect(replan).toMatchObject({ from: { name: 'Galashiels' }, to, time: at('10:20'), replanOf: signed });
  expect(replan.modes).not.toContain('car');

  expect(pointOfFailure(assessed('walk 09:00-09:11 | rail 09:11-10:06 cancelled'))).toMatchObject({
    leg: { fromName: 'Waverley' },
    atMs: Date.parse(at('09:11')),
  });
  expect(pointOfFailure(assess(signed))).toBeNull();
});

test('before setting out, a re-plan is from the door, by the same deadline and modes', () => {
  const ends = { from: { name: 'Leith', lat: 55.97, lon: -3.17 }, to: { name: 'Melrose', lat: 55.6, lon: -2.72 } };
  const search = { ...ends, time: at('11:00'), timeType: 'arrive' as const, modes: [...MODES], travellers: [] };
  const text = 'walk 09:00-09:11 | rail 09:11-10:06';
  const failure = pointOfFailure(assessed(`${text} cancelled`))!;
  expect(replanSearch(search, journeyOf(text), failure, ms('07:20'))).toEqual(search);
  expect(
    replanSearch({ ...search, time: null, timeType: 'depart' }, journeyOf(text), failure, ms('07:20')),
  ).toMatchObject({
    ...ends,
    time: at('09:00'),
  });
});

test('a missed change names any extra fare, and a walk that is longer than planned', () => {
  const journey = journeyOf(viaGalashiels(''));
  const risk = (extraPence: number | null, walkMin: number) => {
    const missedChanges = [{ legId: 'leg-2', arriveAt: at('11:27'), extraPence, walkMin }];
    return riskText(assess(journey, { outlook: outlookOf(journey, {}, { missedChanges }) }));
  };
  expect([risk(450, 32), risk(null, 14)]).toEqual([
    '6 min to change. Miss it and you arrive 1 h later, pay £4.50 more and walk for 32 min',
    '6 min to change. Miss it and you arrive 1 h later and may pay more',
  ]);
});

test('an arrival is withdrawn when nothing is known to get there', () => {
  expect(
    [
      assessed(viaGalashiels(' +12'), { 2: '11:27' }),
      assessed(viaGalashiels(' +12'), { 2: null }),
      assessed(viaGalashiels(' +12')),
      assessed(viaGalashiels(' cancelled'), { 2: '11:27' }),
    ].map(timesText),
  ).toEqual(['09:11–11:27', '09:11, change missed', '09:11, change missed', '09:11, cancelled']);
});

test('a delay that loses a deadline is flagged, and the journey can still be booked', () => {
  const by1010 = (live: string) => assess(journeyOf(`rail 09:11-10:06${live}`), { deadlineMs: ms('10:10') });
  expect([' +4', ' +5'].map((live) => deadlineText(by1010(live)))).toEqual([
    null,
    'You would now arrive at 10:11, after 10:10.',
  ]);
  expect([isOnOffer(by1010(' +5')), canBeBooked(by1010(' +5'))]).toEqual([false, true]);
});

test.each([
  ['09:06', '', null, true],
  ['09:07', '', 'The time to set off has passed.', true],
  ['09:11', '', 'The time to set off has passed.', true],
  ['09:12', '', 'The 09:11 has gone.', false],
  ['09:12', ' +10', null, true],
])('at %s, the 09:11%s that is five minutes away: %s', (now, live, text, bookable) => {
  const option = assess(journeyOf(`walk 09:04-09:09 | rail 09:11-10:06${live}`), { nowMs: ms(now) });
  expect([lapseText(option), canBeBooked(option)]).toEqual([text, bookable]);
});

test('an on-demand ride is not offered past its deadline, and a walk starts when the traveller does', () => {
  const onDemand = journeyOf('rail 10:11-11:06 | drt 11:10-11:30');
  onDemand.legs[1].bookBy = at('10:00');
  expect(['10:00', '10:01'].map((now) => assess(onDemand, { nowMs: ms(now) }).lapse)).toEqual([null, 'closed']);
  expect(timesText(assess(journeyOf('walk 09:00-09:40'), { nowMs: ms('09:25') }))).toBe('09:25–10:05');
});

test('the stops of a late ride have its expected times', () => {
  const journey = journeyOf('rail 09:00-09:30 +4');
  const [first, last] = journey.legs[0].stops;
  const stops = [first, ...['09:10', '09:20'].map((clock) => ({ ...first, arriveAt: at(clock) })), last];
  const [timed] = assess({ ...journey, legs: [{ ...journey.legs[0], stops, stopDelaysMin: [4, null, 7, 4] }] }).legs;
  expect(timeStops(timed).map(formatClock)).toEqual(['09:04', '09:14', '09:27', '09:34']);
});

test('access that is not known is never step-free', () => {
  const journey = journeyOf('walk 09:00-09:11 | rail 09:11-10:06 | walk 10:06-10:10');
  const told = (...access: ('yes' | 'no' | 'unknown')[]) =>
    stepFreeText(assess({ ...journey, legs: journey.legs.map((leg, index) => ({ ...leg, stepFree: access[index] })) }));
  expect([told('yes', 'yes', 'yes'), told('yes', 'yes', 'unknown'), told('unknown', 'no', 'yes')]).toEqual([
    'Step-free all the way.',
    'Not known to be step-free: Walk from Galashiels.',
    'Not step-free: Train to Galashiels. Not known to be step-free: Walk to Waverley.',
  ]);
});
