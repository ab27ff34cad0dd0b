import { render, screen } from '@testing-library/react-native';

import type { Leg } from '@/lib/domain/journey/journey';
import { journeyOf } from '@/testing/journeys';

import { MissingServices } from '../results/MissingServices';
import { LegDetails } from './LegDetails';
import { ShoreNotice } from './ShoreNotice';

function show(text: string, facts: Partial<Leg>, goesOn = false) {
  const leg = { ...journeyOf(text).legs[0], ...facts };
  const timed = { leg, departMs: Date.parse(leg.departAt), arriveMs: Date.parse(leg.arriveAt) };
  render(<LegDetails {...{ timed, goesOn }} place="Duns" change={undefined} nowMs={timed.departMs} />);
}

test('a bus that must be phoned for says so, with the number', () => {
  show('bus 60 10:00-10:30 £2.00 9km', { boarding: 'phone', operatorPhone: '01632 960000', platform: 'Bay 3' });
  expect(screen.getByText(/^Phone the operator first/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 01632 960000' })).toBeOnTheScreen();
  expect(screen.getByText(/· Bay 3 ·/)).toBeOnTheScreen();
});

test('a train that goes on as another has its platform, and nowhere to get off', () => {
  show('rail 10:00-10:20 £9.00 30km', { platform: '14W', toName: 'Carstairs', alighting: 'ask' }, true);
  expect(screen.getByText(/Platform 14W/)).toBeOnTheScreen();
  expect(screen.getByText(/^The train may divide at Carstairs/)).toBeOnTheScreen();
  expect(screen.queryByText(/get off/i)).toBeNull();
});

test('a journey says so when it ends at the shore, short of the place that was asked for', () => {
  const [sands, shore] = [
    { name: 'West Sands', lat: 56.355, lon: -2.805 },
    { lat: 56.355, lon: -2.809 },
  ];
  const town = { name: 'St Andrews', lat: 56.3398, lon: -2.7967 };
  const [walk] = journeyOf('walk 10:00-10:25 2km').legs;
  render(<ShoreNotice legs={[{ ...walk, from: town, to: shore }]} search={{ from: town, to: sands }} />);
  expect(screen.getByText('This journey ends at the shore, 250 m from West Sands.')).toBeOnTheScreen();
  render(<ShoreNotice legs={[{ ...walk, from: shore, to: town }]} search={{ from: sands, to: town }} />);
  expect(screen.getByText('This journey starts at the shore, 250 m from West Sands.')).toBeOnTheScreen();
  render(<ShoreNotice legs={[{ ...walk, from: town, to: sands }]} search={{ from: town, to: sands }} />);
  expect(screen.toJSON()).toBeNull();
});

test('a search after the end of a timetable, by the network’s clock, names its operators', () => {
  const timetables = [
    {
      id: 'bus',
      operators: ['Borders Buses'],
      operatorCount: 3,
      modes: ['bus' as const],
      firstDay: '2027-01-01',
      lastDay: '2027-06-01',
    },
  ];
  render(<MissingServices timetables={timetables} query={{ time: '2027-06-01T22:59:00Z', modes: ['bus'] }} />);
  expect(screen.queryByText(/Borders Buses/)).toBeNull();
  render(<MissingServices timetables={timetables} query={{ time: '2027-06-01T23:00:00Z', modes: ['bus'] }} />);
  expect(screen.getByText(/^Our timetable for Borders Buses and 2 more runs only to Tue 1 Jun/)).toBeOnTheScreen();
});
