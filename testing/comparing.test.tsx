import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Share, View } from 'react-native';

import CompareRoute from '@/app/compare';
import JourneyRoute from '@/app/journey';
import ResultsRoute from '@/app/results';
import { ApiFailure } from '@/lib/api/failure';
import { fetchOutlooks, fetchRealtime, searchJourneys } from '@/lib/api/journeys';
import { cancellationsFile } from '@/lib/device/kept-files';
import type { Leg } from '@/lib/domain/journey/journey';
import { MODES } from '@/lib/domain/mode';
import { checkoutDraft } from '@/providers/personal/checkout-draft';
import { erasePersonal } from '@/providers/personal/store';
import { startSearch } from '@/providers/results/results';

import { at, journeyOf, outlookOf } from './journeys';
import { pass, renderScreens } from './screens';

jest.mock('@/lib/api/journeys');
jest.mock('@/components/map/RegionMap', () => ({ RegionMap: () => null }));

const TRAIN = journeyOf('walk 09:06-09:11 | rail 09:11-10:08 £14.10 56km | bus 67 10:14-10:27 £2.10 3km');
const OPTIONS = [
  TRAIN,
  journeyOf('walk 09:10-09:14 | bus X62 09:14-11:34 £5.80 69km'),
  journeyOf('walk 09:40-09:44 | bus X62 09:44-12:04 £5.80 69km'),
  journeyOf('car 09:00-10:08 ~£9.50 60km'),
];
const LAST_BUS = journeyOf('bus 67 22:48-23:00').legs[0];

function updatesFor(leg: Leg, news: number | 'cancelled') {
  const delaySec = news === 'cancelled' ? null : news * 60;
  return leg.stops.map(({ stopId, departAt }) => ({
    ...{ tripId: leg.tripId!, operatorId: leg.operatorId!, serviceDate: leg.serviceDate!, stopId, departAt },
    ...{ delaySec, arrivalDelaySec: delaySec, cancelled: news === 'cancelled', skipped: false },
    ...{ alertText: null, receivedAt: new Date().toISOString() },
  }));
}

function outlooksFor(refs: string[] | undefined, lastBack: string) {
  const tripIds = [`67@${lastBack}`];
  return refs!.map((id) => outlookOf({ id }, { 2: '11:27' }, { lastBackAt: at(lastBack), tripIds }));
}

const card = (name: RegExp) => screen.getByRole('button', { name });
const prices = () =>
  screen
    .getAllByRole('button', { name: /; leaves / })
    .map((card) => /; ((about )?£[\d.]+), /.exec(card.props.accessibilityLabel)?.[1]);

async function press(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(0);
}

async function search() {
  renderScreens({
    index: () => <View />,
    'sign-in': () => <View />,
    results: ResultsRoute,
    compare: CompareRoute,
    journey: JourneyRoute,
  });
  jest.setSystemTime(Date.parse(at('09:00')));
  const near = { name: 'Leith', lat: 55.98, lon: -3.17 };
  const from = { name: 'Home', lat: 55.971234, lon: -3.171234, personal: true, near };
  const to = { name: 'Melrose', lat: 55.6, lon: -2.72 };
  act(() =>
    router.push(
      startSearch({ from, to, time: null, timeType: 'depart', modes: [...MODES], travellers: [{ age: 'adult' }] }),
    ),
  );
  await pass(0);
}

beforeEach(() => {
  jest.clearAllMocks();
  erasePersonal();
  jest.mocked(searchJourneys).mockImplementation(async () => OPTIONS.map((option) => ({ ...option })));
  jest.mocked(fetchRealtime).mockResolvedValue([]);
  jest.mocked(fetchOutlooks).mockImplementation(async ({ refs }) => outlooksFor(refs, '22:48'));
});

test('a card is heard as one sentence', async () => {
  await search();
  expect(screen.getByRole('button', { name: /Train 57/ }).props.accessibilityLabel).toBe(
    '09:06–10:27; Walk 5 minutes, then Train 57 minutes, then Bus 67 13 minutes; leaves 09:06, takes 1 hour 21 minutes; ' +
      '£16.20, 1 change, 2.3 kg CO₂; Fastest without your car and Greenest; 09:11 from Waverley, hourly; ' +
      '6 minutes to change, Miss it and you arrive 1 hour later.',
  );
});

test('sorts and chips act without a request', async () => {
  await search();
  const requests = () =>
    [searchJourneys, fetchOutlooks, fetchRealtime].map((call) => jest.mocked(call).mock.calls.length);
  const before = requests();
  expect(prices()).toEqual(['£16.20', '£5.80', 'about £9.50']);
  await press('radio', 'Fastest');
  expect(prices()).toEqual(['about £9.50', '£16.20', '£5.80']);
  await press('radio', 'Cheapest');
  expect(prices()).toEqual(['£5.80', 'about £9.50', '£16.20']);
  await press('checkbox', 'Bus');
  expect(prices()).toEqual(['about £9.50']);
  expect(screen.getByRole('checkbox', { name: 'Bus (2 hidden)' })).not.toBeChecked();
  expect(requests()).toEqual(before);
});

test('two options are compared, and the one booked is exactly as it was signed', async () => {
  await search();
  await press('checkbox', 'Compare Train + Bus 67 at 09:06');
  await press('checkbox', 'Compare Bus X62 at 09:10');
  await press('button', 'Other times for Bus X62 at 09:10');
  await press('button', '09:40–12:04');
  jest.mocked(fetchRealtime).mockResolvedValue(updatesFor(TRAIN.legs[1], 3));
  await press('button', 'Compare 2 options');

  expect(screen.getByText('B costs £10.40 less and has no change.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Leaves, B: 09:40')).toBeOnTheScreen();
  expect(screen.getByText(/^A, Train \+ Bus 67, Train is 3 min late$/)).toBeOnTheScreen();

  await press('button', 'Book A');
  expect(screen).toHavePathname('/sign-in');
  expect(checkoutDraft.get()).toMatchObject({
    journey: TRAIN,
    fromName: 'Near Leith',
    query: { from: { lat: 55.971234 } },
  });
});

test('a delay is polled for, breaks the change, and is still known after Back', async () => {
  await search();
  await press('button', /Train 57/);
  expect(screen.getByRole('button', { name: 'Book' })).toBeEnabled();

  jest.mocked(fetchRealtime).mockResolvedValue(updatesFor(TRAIN.legs[1], 12));
  await pass(30_000);
  expect(screen.getByText('12 min late')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Re-plan from here' })).toBeOnTheScreen();
  expect(jest.mocked(fetchOutlooks).mock.lastCall?.[0]).toMatchObject({ refs: [TRAIN.ref], from: { lat: 55.971234 } });

  await press('button', 'Back');
  expect(prices()).toEqual(['£16.20', '£5.80', 'about £9.50']);
  expect(
    screen.getByRole('button', { name: /^09:06–11:27.*12 min late.*can no longer be made.*11:27 instead/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Bus X62.*; Cheapest/ })).toBeOnTheScreen();
});

test('without a signal, a delay lapses after five minutes, and a cancellation stands until it is withdrawn', async () => {
  jest
    .mocked(fetchRealtime)
    .mockResolvedValue([...updatesFor(TRAIN.legs[1], 4), ...updatesFor(OPTIONS[2].legs[1], 'cancelled')]);
  await search();
  jest.mocked(fetchRealtime).mockRejectedValue(new ApiFailure('timeout'));
  await pass(4 * 60_000);
  expect(card(/Train 57.*4 min late/)).toBeOnTheScreen();
  await pass(2 * 60_000);
  expect(screen.queryByRole('button', { name: /min late/ })).toBeNull();
  expect(card(/Bus X62.*09:14 from Waverley, then 09:44 cancelled/)).toBeOnTheScreen();
  expect(Object.keys(cancellationsFile.read()!)).toHaveLength(1);

  jest.mocked(fetchRealtime).mockResolvedValue([]);
  await pass(30_000);
  expect(card(/Bus X62.*then 09:44;/)).toBeOnTheScreen();
  expect(cancellationsFile.read()).toBeNull();
});

test('the last one back is withdrawn when its bus is cancelled, and a failure to find the next is said and retried', async () => {
  await search();
  expect(screen.getByText('Last one back 22:48')).toBeOnTheScreen();
  jest.mocked(fetchRealtime).mockResolvedValue(updatesFor(LAST_BUS, 'cancelled'));
  jest.mocked(fetchOutlooks).mockRejectedValue(new ApiFailure('timeout'));
  await pass(30_000);
  expect(jest.mocked(fetchRealtime).mock.lastCall?.[0]).toContain(LAST_BUS.tripId);
  expect(screen.queryByText(/Last one back/)).toBeNull();
  expect(screen.getByText(/could not be checked/)).toBeOnTheScreen();

  jest.mocked(fetchOutlooks).mockImplementation(async ({ refs }) => outlooksFor(refs, '21:48'));
  await pass(10_000);
  expect(screen.getByText('Last one back 21:48')).toBeOnTheScreen();
  expect(screen.queryByText(/could not be checked/)).toBeNull();
});

test('a departure that has gone wears no badge, and cannot be booked', async () => {
  await search();
  jest.setSystemTime(Date.parse(at('09:15')));
  await pass(5000);
  expect(card(/Bus X62.*leaves 09:40.*The 09:14 has gone/)).toBeOnTheScreen();
  expect(card(/Train 57.*Gone 09:11/).props.accessibilityLabel).not.toMatch(/Fastest|Greenest/);
  await press('button', /Train 57/);
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
  expect(screen.getByRole('button', { name: 'See options from now' })).toBeOnTheScreen();
});

test('a search that times out can be tried again', async () => {
  jest.mocked(searchJourneys).mockRejectedValueOnce(new ApiFailure('timeout'));
  await search();
  await press('button', 'Try again');
  expect(prices()).toHaveLength(3);
});

test('what is shared names a public place, and not the traveller’s own', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await search();
  await press('button', 'Share');
  const { message } = share.mock.calls[0][0];
  expect(message).toMatch(
    /^Leith to Melrose, Tue 1 Jun, 1 adult\n09:11–10:27, Train \+ Bus 67 from Waverley, 1 h 16, £16.20\n/,
  );
  expect(message).toMatch(/\/results\?from=Leith&fromAt=55.98,-3.17&/);
  expect(message).not.toMatch(/Home|55\.971/);
});
