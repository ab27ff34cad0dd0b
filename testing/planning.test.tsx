import * as Location from 'expo-location';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking, View } from 'react-native';

import PlanRoute from '@/app/(tabs)/index';
import PlaceSearchRoute from '@/app/place-search';
import { reachability } from '@/lib/api/client';
import { searchJourneys } from '@/lib/api/journeys';
import { fetchBoundaries, fetchPlaceKinds, searchPlaces } from '@/lib/api/region';
import { fetchPlaces } from '@/lib/api/saved-places';
import { BUNDLED_BOUNDARIES } from '@/lib/domain/region/bundled';
import { erasePersonal } from '@/providers/personal/store';
import { useLocation } from '@/providers/places/location';
import { savedPlaces } from '@/providers/places/saved-places';

import { pass, renderScreens } from './screens';
import { signInAs } from './sign-in';

jest.mock('@/lib/api/account');
jest.mock('@/lib/api/journeys');
jest.mock('@/lib/api/saved-places');
jest.mock('@/lib/api/stops', () => ({ fetchNearbyStops: async () => [] }));
jest.mock('@/lib/api/region');
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));

const NOW = Date.parse('2027-06-01T08:00:00Z');
const fife = { code: 'S12000047', name: 'Fife' };
const town = (name: string, lat: number, lon: number, area = null) => ({
  name,
  lat,
  lon,
  area,
  kind: 'town',
  locality: null,
});
const [KIRKCALDY, KINROSS] = [town('Kirkcaldy', 56.11, -3.16, fife), town('Kinross', 56.205, -3.421)];

const button = (name: string | RegExp) => screen.getByRole('button', { name });
const lastQuery = () => jest.mocked(searchJourneys).mock.lastCall?.[0];

async function press(name: string | RegExp) {
  fireEvent.press(button(name));
  await pass(10);
}

async function type(text: string) {
  fireEvent.changeText(screen.getByLabelText('Place, stop or postcode'), text);
  await pass(200);
}

async function tapMap(latitude: number, longitude: number) {
  fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { coordinate: { latitude, longitude } } });
  await pass(0);
}

function deviceAt(latitude: number, longitude: number, accuracy = 10) {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords: { latitude, longitude, accuracy } });
}

async function open() {
  renderScreens({
    index: PlanRoute,
    'place-search': PlaceSearchRoute,
    results: () => <View />,
  });
  jest.setSystemTime(NOW);
  await pass(0);
}

beforeEach(() => {
  jest.clearAllMocks();
  erasePersonal();
  useLocation.setState(useLocation.getInitialState());
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
  jest.mocked(searchJourneys).mockResolvedValue([]);
  jest.mocked(searchPlaces).mockResolvedValue([KIRKCALDY]);
  jest.mocked(fetchPlaceKinds).mockResolvedValue(['town', 'station']);
  deviceAt(55.953, -3.188);
});

describe('location', () => {
  it('starts from where the traveller is at the search, by the time then, after a night left open', async () => {
    await open();
    expect(button('From: Current location, City of Edinburgh')).toBeTruthy();
    await tapMap(55.72, -2.77);
    expect(button('To: Near Lauder, Scottish Borders')).toBeTruthy();

    jest.setSystemTime(Date.parse('2027-06-02T06:30:00Z'));
    deviceAt(56.11, -3.16);
    await press('Search');
    expect(lastQuery()).toMatchObject({ from: { lat: 56.11 }, time: expect.stringContaining('2027-06-02T06:30') });
    expect(screen.getSearchParams()).toMatchObject({ from: 'Kirkcaldy', to: 'Lauder' });
  });

  it('leaves From blank when denied, and offers the settings', async () => {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: false });
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await open();
    expect(button('From: Choose a start')).toBeTruthy();
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });

  it('says when location is off for the whole device', async () => {
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);
    await open();
    expect(screen.getByText('Location is off on this device')).toBeTruthy();
  });

  it('gives up on a fix after ten seconds, and a late one leaves a typed start alone', async () => {
    let answer;
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await open();
    await pass(9900);
    expect(button(/^From: Current location, Finding/)).toBeTruthy();
    await pass(200);
    expect(screen.getByText('We couldn’t find where you are')).toBeTruthy();

    await press('From: Choose a start');
    await type('kirk');
    await press(/Kirkcaldy/);
    answer({ coords: { latitude: 55.953, longitude: -3.188, accuracy: 10 } });
    await pass(0);
    expect(button('From: Kirkcaldy, Fife')).toBeTruthy();
  });

  it.each([
    [55.953, -3.188, 3000, 'Your location is approximate', 'City of Edinburgh'],
    [55.861, -3.752, 400, 'You are at the edge of the region', 'At the edge of West Lothian'],
    [55.865, -4.258, 10, 'You are outside the region', '21 km outside the region'],
  ])('at %d, %d to within %d m says "%s"', async (lat, lon, accuracy, notice, detail) => {
    deviceAt(lat, lon, accuracy);
    await open();
    expect(screen.getByText(notice)).toBeTruthy();
    expect(button(`From: Current location, ${detail}`)).toBeTruthy();
  });
});

describe('place search', () => {
  it('stays on the latest text when replies cross', async () => {
    let answerKi;
    jest.mocked(searchPlaces).mockReturnValueOnce(new Promise((resolve) => (answerKi = resolve)));
    await open();
    await press(/^To:/);
    await type('ki');
    await type('kirkc');
    answerKi([KINROSS]);
    await pass(0);
    expect(screen.queryByText('Kinross')).toBeNull();
    expect(screen.getByText('Kirkcaldy')).toBeTruthy();
  });

  it('blames no spelling for a postcode or a street that the network could never have found', async () => {
    jest.mocked(searchPlaces).mockResolvedValue([]);
    await open();
    await press(/^To:/);
    for (const postcode of ['EH45 8AG', 'td1', 'ky169aa']) {
      await type(postcode);
      expect(screen.getByText('This service has no postcodes')).toBeTruthy();
    }
    await type('12 Mill Wynd');
    expect(screen.getByText(/^This service has no streets/)).toBeTruthy();
    expect(button('Choose on the map')).toBeTruthy();
  });

  it('puts saved places first, keeps their labels out of the link, and offers recent places before typing', async () => {
    await open();
    const saved = { id: 'a', label: 'Gran', name: 'Kirkcaldy Esplanade', lat: 56.107, lon: -3.158, area: fife };
    await act(() => signInAs('u'));
    jest.mocked(fetchPlaces).mockResolvedValue([saved]);
    await act(savedPlaces.refresh);
    await press(/^From:/);
    await type('kirk');
    expect(screen.getAllByText(/^(Gran|Kirkcaldy)$/).map(({ props }) => props.children)).toEqual(['Gran', 'Kirkcaldy']);
    fireEvent.press(screen.getByText('Kirkcaldy'));
    await pass(10);

    await press(/^To:/);
    expect(screen.getByText('Recent')).toBeTruthy();
    await press(/^Gran/);
    await press('Search');
    expect(lastQuery()?.to).toEqual({ lat: 56.107, lon: -3.158 });
    expect(JSON.stringify(screen.getSearchParams())).not.toMatch(/Gran|56\.107/);
  });
});

describe('the map', () => {
  it('goes back to the place that was typed, however often the pin has moved', async () => {
    await open();
    await press(/^To:/);
    await type('kirk');
    await press(/Kirkcaldy/);
    await tapMap(55.72, -2.77);
    await tapMap(55.5605, -2.938);
    expect(button('To: 6 km north of Ettrickbridge, Scottish Borders')).toBeTruthy();
    await press('Undo: keep “Kirkcaldy”');
    expect(button('To: Kirkcaldy, Fife')).toBeTruthy();
    expect(screen.queryByText(/^Undo/)).toBeNull();
  });

  it('says that it is unsure of a pin just past a rough line, and offers the edge', async () => {
    deviceAt(55.865, -4.258);
    await open();
    await tapMap(56.1936, -3.58);
    expect(button(/^To: .*, Probably just outside the region$/)).toBeTruthy();
    await press('Search');
    expect(screen.getByText(/We aren’t sure about your destination .* can be 1.2 km out/)).toBeTruthy();
    await press(/^Go to Edge of Clackmannanshire/);
    expect(lastQuery()?.to.lon).toBeCloseTo(-3.589, 2);
  });
});

describe('the form', () => {
  it("takes a signed-in traveller's modes", async () => {
    await open();
    await act(() => signInAs('u', ['bus', 'walk']));
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it("picks a time in the network's zone", async () => {
    await open();
    await tapMap(55.72, -2.77);
    await press('When: Leave now');
    fireEvent.press(screen.getByRole('radio', { name: 'Arrive by' }));
    const picker = screen.getByTestId('date-time-picker').props;
    expect(picker.timeZoneName).toBe('Europe/London');
    act(() => picker.onValueChange({}, new Date('2027-06-02T08:00:00Z')));
    await press('Done');
    expect(button('When: Arrive by 09:00 · Tomorrow')).toBeTruthy();
    await press('Search');
    expect(lastQuery()).toMatchObject({ time: '2027-06-02T08:00:00.000Z', timeType: 'arrive' });
  });

  it("refuses two ends outside without a request, until the server's own boundaries take one in", async () => {
    deviceAt(55.865, -4.258);
    await open();
    await tapMap(KINROSS.lat, KINROSS.lon);
    await press('Search');
    expect(screen.getByText('Journeys must start or end in the region')).toBeTruthy();
    expect(searchJourneys).not.toHaveBeenCalled();

    const boundaries = JSON.parse(JSON.stringify(BUNDLED_BOUNDARIES));
    boundaries.features[4].geometry.coordinates.push([
      [
        [-3.43, 56.2],
        [-3.41, 56.2],
        [-3.42, 56.21],
        [-3.43, 56.2],
      ],
    ]);
    jest.mocked(fetchBoundaries).mockResolvedValue({ boundaries, etag: '"2"' });
    for (const online of [false, true]) act(() => reachability.emit(online));
    await press('Search');
    expect(lastQuery()?.to).toEqual({ lat: KINROSS.lat, lon: KINROSS.lon });
  });
});
