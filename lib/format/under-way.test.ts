import { expect, it } from 'vitest';

import { at, journeyOf } from '../../testing/journeys';
import { timeLegs } from '../domain/comparison/timing';
import type { LiveLeg } from '../domain/journey/realtime';
import { stepInHand } from '../domain/under-way/step-in-hand';
import { stepText, thenText } from './under-way';

const ENDS = { from: 'Home', to: 'Selkirk' };

function legsOf(text: string, changes: Record<number, Partial<LiveLeg>> = {}): LiveLeg[] {
  return journeyOf(text).legs.map((leg, index) => ({ ...leg, ...changes[index] }));
}

function shownAt(legs: LiveLeg[], clock: string, lostLegId?: string): string | null {
  const nowMs = Date.parse(at(clock)) + 30_000;
  const step = stepInHand(timeLegs(legs), nowMs, lostLegId);
  return (
    step && [...stepText(step, ENDS, nowMs), ...(step.then ? [`then ${thenText(step.then, ENDS)}`] : [])].join(' | ')
  );
}

const stops = ['Waverley 10:13', 'Eskbank 10:32', 'Stow 10:58', 'Galashiels 11:05'].map((text) => {
  const [name, clock] = text.split(' ');
  return { stopId: name, name, lat: 0, lon: 0, arriveAt: at(clock), departAt: at(clock) };
});
const HOMEWARD = 'walk 10:00-10:08 | rail 10:13-11:05 | taxi 11:10-11:25';
const homeward = (train: Partial<LiveLeg> = {}): LiveLeg[] =>
  legsOf(HOMEWARD, { 1: { stops, platform: '4', ...train } });
const TRAIN = 'then Train to Melrose · 10:13 from Waverley · Platform 4';
const TAXI = 'then Taxi · Tweed Travel · 11:10 from Galashiels';

it.each([
  ['08:59', null],
  ['09:48', `Leave at 10:00, in 12 min | Walk to Waverley | ${TRAIN}`],
  ['10:00', `Walk to Waverley | There by 10:08 | ${TRAIN}`],
  ['10:08', `Wait at Waverley · Platform 4 | Train to Melrose | Leaves at 10:13, in 5 min | ${TAXI}`],
  ['10:13', `Wait at Waverley · Platform 4 | Train to Melrose | Leaves at 10:13 | ${TAXI}`],
  ['10:14', `3 stops to go | Get off at Galashiels, 11:05 | Next stop: Eskbank | ${TAXI}`],
  ['10:58', `2 stops to go | Get off at Galashiels, 11:05 | Next stop: Stow | ${TAXI}`],
  ['11:05', `Get off at the next stop | Get off at Galashiels, 11:05 | ${TAXI}`],
  ['11:06', 'Wait at Galashiels | Taxi · Tweed Travel | Due at 11:10, in 4 min'],
  ['11:11', 'Taxi to Selkirk | There by 11:25'],
  ['11:26', null],
])('at %s, by the timetable', (clock, shown) => {
  expect(shownAt(homeward(), clock)).toBe(shown);
});

it('goes by each stop’s live time', () => {
  const legs = homeward({ delayMin: 3, arrivalDelayMin: 4, stopDelaysMin: [3, 8, null, 4] });
  expect(shownAt(legs, '10:15')).toContain('Leaves at 10:16, in 1 min');
  expect(shownAt(legs, '10:39')).toContain('3 stops to go | Get off at Galashiels, 11:09 | Next stop: Eskbank');
});

it('gives a driver’s own time, however late the train', () => {
  expect(shownAt(homeward({ delayMin: 9, arrivalDelayMin: 9 }), '11:00')).toContain(TAXI);
});

it('counts through a vehicle that goes on as another', () => {
  const legs = legsOf('walk 10:00-10:05 | bus 67 10:05-10:20 | bus 68 10:22-10:40 | walk 10:40-10:45', {
    2: { staysAboard: true },
  });
  expect(shownAt(legs, '10:10')).toBe(
    '2 stops to go | Get off at Tweedbank, 10:40 | Next stop: Galashiels | then Walk to Selkirk',
  );
  expect(shownAt(legs, '10:21')).toContain('Get off at the next stop');
});

it('leads nobody towards a ride that they will not get', () => {
  for (const clock of ['09:50', '10:10', '10:30', '11:12']) expect(shownAt(homeward(), clock, 'leg-1')).toBeNull();
  expect(shownAt(homeward(), '11:00', 'leg-2')).toBe('Get off at the next stop | Get off at Galashiels, 11:05');
  expect(shownAt(homeward(), '11:07', 'leg-2')).toBeNull();
});
