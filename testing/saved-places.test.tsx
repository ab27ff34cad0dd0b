import * as Location from 'expo-location';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';

import PlanRoute from '@/app/(tabs)/index';
import SavedRoute from '@/app/(tabs)/saved';
import AddPlaceRoute from '@/app/add-place';
import { ApiFailure } from '@/lib/api/failure';
import { deletePlace, fetchPlaces, patchPlace, postPlace } from '@/lib/api/saved-places';
import { erasePersonal } from '@/providers/personal/store';
import { useLocation } from '@/providers/places/location';
import { addPlace, changePlace, removePlace, savedPlaces } from '@/providers/places/saved-places';
import { signOut } from '@/providers/session/session';

import { pass, renderScreens } from './screens';
import { signInAs } from './sign-in';

jest.mock('@/lib/api/account');
jest.mock('@/lib/api/auth', () => ({ logOut: async () => undefined }));
jest.mock('@/lib/api/saved-places');
jest.mock('@/lib/api/stops', () => ({ fetchNearbyStops: async () => [] }));
jest.mock('@/lib/api/region', () => ({ fetchBoundaries: async () => null, fetchPlaceKinds: async () => [] }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: jest.fn(),
}));

const HOME = { id: 'a', uid: 'u', label: 'Home', name: 'Peebles', lat: 55.652, lon: -3.19, area: null, createdAt: '' };
const button = (name: string | RegExp) => screen.getByRole('button', { name });
let held: (typeof HOME)[];

async function run(step: () => unknown) {
  await act(async () => void (await step()));
  await pass(10);
}

async function press(name: string | RegExp) {
  fireEvent.press(button(name));
  await pass(10);
}

function deviceWithin(accuracy: number) {
  const coords = { latitude: 55.72, longitude: -2.75, accuracy };
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue({ coords });
}

beforeEach(async () => {
  jest.clearAllMocks();
  erasePersonal();
  useLocation.setState(useLocation.getInitialState());
  deviceWithin(10);
  held = [HOME];
  jest.mocked(fetchPlaces).mockImplementation(async () => held);
  jest.mocked(postPlace).mockImplementation(async (place) => (held = [...held, { ...HOME, ...place, id: 'b' }])[1]);
  jest.mocked(patchPlace).mockImplementation(async (_id, change) => (held = [{ ...held[0], ...change }])[0]);
  jest.mocked(deletePlace).mockImplementation(async () => void (held = []));
  renderScreens({ index: PlanRoute, saved: SavedRoute, 'add-place': AddPlaceRoute });
  await run(() => signInAs('u'));
  await run(() => router.push('/saved'));
});

it("has Plan follow a saved place's label, and drop it with the place or the account", async () => {
  await press(/^Home/);
  expect(button('To: Home, Scottish Borders')).toBeTruthy();
  await run(() => changePlace(HOME, { label: 'Flat' }));
  expect(button('To: Flat, Scottish Borders')).toBeTruthy();
  await run(() => removePlace(HOME));
  expect(button('To: Choose a destination')).toBeTruthy();

  held = [HOME];
  await run(() => router.push('/saved'));
  await press(/^Home/);
  await run(signOut);
  expect(button('To: Choose a destination')).toBeTruthy();
});

it('takes a place from the map, and moves Home there in place of a second Home', async () => {
  await press('Add a place');
  await press('Choose on the map');
  const coordinate = { latitude: 55.5605, longitude: -2.938 };
  fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { coordinate } });
  await press('Use this point');
  fireEvent.changeText(screen.getByLabelText('Label'), ' home');
  await press('Save');
  expect(screen.getByText(/^Home is already saved: Peebles/)).toBeTruthy();
  await press('Move Home here');
  expect(held).toEqual([{ ...HOME, name: '6 km north of Ettrickbridge', lat: 55.5605, lon: -2.938 }]);
});

it('keeps no rough position as a place', async () => {
  await press('Add a place');
  deviceWithin(3000);
  await press('Current location');
  expect([screen.queryByText('Name this place'), screen.getByText('Your location is approximate')]).toEqual([
    null,
    expect.anything(),
  ]);
  deviceWithin(10);
  await press('Current location');
  expect(screen.getByText('Near Lauder')).toBeTruthy();
  expect(screen.queryByText('Your location is approximate')).toBeNull();
});

it('says that a change failed only once it knows, and only while that is so', async () => {
  const notices = () => screen.queryAllByText(/ (was not|may not have been) /).map(({ props }) => props.children);
  const lost = new ApiFailure('timeout');

  // The server saves it, but neither its reply nor the next list arrives.
  jest.mocked(postPlace).mockImplementationOnce(async (place) => {
    held = [...held, { ...HOME, ...place, id: 'b' }];
    throw lost;
  });
  jest.mocked(fetchPlaces).mockRejectedValueOnce(lost);
  await run(() => addPlace({ label: 'Work', name: 'Duns', lat: 55.78, lon: -2.34 }));
  expect(notices()).toEqual(['Work may not have been saved']);
  await run(savedPlaces.refresh);
  expect(notices()).toEqual([]);

  jest.mocked(patchPlace).mockRejectedValueOnce(lost);
  await run(() => changePlace(HOME, { label: 'Flat' }));
  expect(notices()).toEqual(['Flat was not saved']);
  await run(() => changePlace(HOME, { label: 'House' }));
  expect(notices()).toEqual([]);

  jest.mocked(deletePlace).mockRejectedValueOnce(lost);
  await run(() => removePlace(HOME));
  expect(notices()).toEqual(['Home was not deleted']);
  await press('Close');
  expect(notices()).toEqual([]);
});
