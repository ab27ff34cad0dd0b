import { expect, test } from 'vitest';

import { CELLS } from '@/lib/format/table-cells';
import { at, journeyOf, outlookOf } from '@/testing/journeys';

import { assess, type Assessment } from './assessment';
import { comparisonRows } from './table';

function table(options: Assessment[], timeType: 'depart' | 'arrive' = 'depart') {
  const startMs = Date.parse(at('09:00'));
  return Object.fromEntries(
    comparisonRows(options, timeType, (name, option) => CELLS[name](option, startMs)).map(({ name, best }) => [
      name,
      options.map((option, index) => `${CELLS[name](option, startMs)}${best[index] ? ' ✓' : ''}`).join(' | '),
    ]),
  );
}

test('each row marks its best', () => {
  const train = journeyOf('walk 09:06-09:11 0.52km | rail 09:11-10:08 £14.10 56km | bus 67 10:14-10:27 £2.10 3km');
  const bus = journeyOf('walk 09:10-09:14 0.45km | bus X62 09:14-11:34 £5.80 69km');
  train.legs[2].bookable = false;

  expect(
    table([
      assess(train, { outlook: outlookOf(train, { 2: '11:27' }, { lastBackAt: at('24:10') }) }),
      assess(bus, { outlook: outlookOf(bus, {}, { everyMin: 30 }) }),
    ]),
  ).toEqual({
    leaves: '09:06 | 09:10',
    arrives: '10:27 ✓ | 11:34',
    takes: '1 h 21 ✓ | 2 h 24',
    price: '£16.20 | £5.80 ✓',
    payNow: '£14.10 | £5.80',
    payOnTheDay: '£2.10 | Nothing',
    changes: '1 | None ✓',
    ifMissed: '1 h later | No change to miss ✓',
    walking: '520 m | 450 m ✓',
    longestWait: '6 min | None ✓',
    stepFree: 'Unknown | Unknown',
    co2: '2.3 kg ✓ | 6.9 kg',
    runs: 'Hourly | Every 30 min ✓',
    lastBack: '00:10 +1 ✓ | None after you arrive',
  });
});

test('nothing is best against an unknown, an equal or a cancelled option', () => {
  const rows = (...texts: string[]) => table(texts.map((text) => assess(journeyOf(text))));
  expect(rows('bus 09:00-10:00 £9', 'bus 09:00-09:30 £2 | taxi 09:30-10:00 £?')).toMatchObject({
    price: '£9.00 | from £2.00',
    arrives: '10:00 | 10:00',
  });
  expect(rows('bus 09:00-10:00 £9', 'rail 09:00-09:30 £2 cancelled')).toMatchObject({
    arrives: '10:00 | Cancelled',
    price: '£9.00 | £2.00',
  });
});

test('arriving by a time, it is the later departure that is best', () => {
  const options = ['bus 09:00-09:50', 'rail 09:30-10:00'].map((text) => assess(journeyOf(text)));
  expect(table(options, 'arrive')).toMatchObject({ leaves: '09:00 | 09:30 ✓', arrives: '09:50 | 10:00' });
});

test('figures that read alike get a tick each, or none', () => {
  const co2 = (...kms: number[]) => table(kms.map((km) => assess(journeyOf(`bus 09:00-10:00 ${km}km`)))).co2;
  expect([co2(23.1, 23.4, 40), co2(23.1, 23.4)]).toEqual(['2.3 kg ✓ | 2.3 kg ✓ | 4.0 kg', '2.3 kg | 2.3 kg']);
});

test('the last one back says where to, by what, and any long walk', () => {
  const journey = journeyOf('car 09:00-09:10 | rail 09:20-10:00');
  const back = (facts) =>
    table([assess(journey, { outlook: outlookOf(journey, {}, { lastBackAt: at('22:38'), ...facts }) })]).lastBack;
  expect(back({ lastBackTo: 'East Linton', lastBackBy: ['rail'] })).toBe('22:38 to East Linton');
  expect(back({ lastBackBy: ['bus', 'drt'], lastBackWalkMin: 20 })).toMatch(
    /^22:38 by bus and on demand, 20\smin\swalk$/,
  );
});
