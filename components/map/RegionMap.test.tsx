import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import MapView from 'react-native-maps';

import { atlasOf } from '@/lib/domain/region/geography';
import { lightTheme } from '@/lib/theme';

import { RegionMap } from './RegionMap';

const base = { atlas: atlasOf(), styleUrl: null, tiles: null, online: true, inSight: true };
const [edinburgh, melrose, glasgow] = [
  { lat: 55.95, lon: -3.19 },
  { lat: 55.6, lon: -2.73 },
  { lat: 55.86, lon: -4.26 },
];
const mapWith = (props: object) => <RegionMap base={base} accessibilityLabel="Map" {...props} />;
const pin = (at) => [{ id: 'to', kind: 'to', at }];
const send = (event: string, ...args: unknown[]) => fireEvent(screen.getByTestId('map'), event, ...args);
const fits = () => screen.UNSAFE_getByType(MapView).instance.fitToCoordinates.mock.calls.map(([corners]) => corners);
const fills = () => screen.getAllByTestId('polygon').map(({ props }) => props.fillColor);

it('names the eight areas, and dims what is beyond them', () => {
  render(mapWith({ fit: 'region' }));
  expect(screen.getAllByTestId('marker')).toHaveLength(8);
  expect(screen.getByText('Scottish Borders')).toBeTruthy();
  const [beyond, ...areas] = screen.getAllByTestId('polygon').map(({ props }) => props);
  expect(beyond.holes).toEqual(areas.map(({ coordinates }) => coordinates));
  expect(fills()).not.toContain(lightTheme.colors.mapSea);
});

it('paints land, sea and towns when there are no tiles to be had', () => {
  render(mapWith({ fit: 'region', base: { ...base, online: false } }));
  const { mapSea, mapLand, mapRegion } = lightTheme.colors;
  expect([...new Set(fills())]).toEqual([mapSea, mapLand, mapRegion]);
  expect(screen.getByText('Perth')).toBeTruthy();
});

it("sets the point from a tap on a drawn area, or on the map's own place icon", () => {
  const onPress = jest.fn();
  render(mapWith({ fit: 'region', onPress }));
  expect(screen.getAllByTestId('polygon').filter(({ props }) => props.tappable !== false)).toEqual([]);
  const tap = { nativeEvent: { coordinate: { latitude: melrose.lat, longitude: melrose.lon } } };
  send('press', tap);
  send('poiClick', tap);
  send('markerPress', tap);
  // Apple's map sends a press as well as a marker press, and one tap must not set two points.
  expect(onPress.mock.calls).toEqual(Array(Platform.OS === 'android' ? 3 : 2).fill([melrose]));
});

it('opens a stop that is tapped, and sets no point there', () => {
  const [onPress, onStopPress] = [jest.fn(), jest.fn()];
  render(mapWith({ stops: [{ id: 'MEL', name: 'Melrose', mode: 'bus', ...melrose }], onPress, onStopPress }));
  const { identifier: id, coordinate } = screen.getByTestId('marker').props;
  send('markerPress', { nativeEvent: { id, coordinate } });
  if (Platform.OS === 'ios') send('press', { nativeEvent: { coordinate } });
  expect(onStopPress.mock.calls).toEqual([['MEL']]);
  expect(onPress).not.toHaveBeenCalled();
});

it('adds children only at the end, as Android overwrites the one in the place of any other', () => {
  const children = () => screen.queryAllByTestId(/marker|poly/);
  const line = (id: string) => ({ id, points: [edinburgh, melrose], color: 'red', pattern: 'solid' });
  const stop = (id: string) => ({ id, name: id, mode: 'bus', ...melrose });
  const ends = [{ id: 'from', kind: 'from', at: edinburgh }, ...pin(melrose)];
  const states = [
    { markers: pin(melrose) },
    { markers: ends },
    { markers: ends, position: { ...edinburgh, accuracyM: 20 } },
    { markers: ends, stops: [stop('b')], base: { ...base, online: false } },
    { markers: ends, stops: [stop('a'), stop('b')], lines: [line('b')] },
    { markers: ends, stops: [stop('b'), stop('a')], lines: [line('a'), line('b')] },
    { markers: ends.toReversed(), stops: [stop('b'), stop('a')], lines: [line('b'), line('a')] },
  ];
  render(mapWith({ fit: 'region', base: { ...base, atlas: null }, markers: pin(melrose) }));
  for (const state of states) {
    const before = children();
    screen.rerender(mapWith({ fit: 'region', ...state }));
    const places = children().map((child) => before.indexOf(child));
    const kept = places.filter((place) => place >= 0).sort((a, b) => a - b);
    expect(places.slice(0, kept.length)).toEqual(kept);
  }
  const before = children();
  screen.rerender(mapWith({ fit: 'region', ...states.at(-1), stops: [] }));
  expect(children().filter((child) => before.includes(child))).toHaveLength(before.length - 2);
});

it("starts Android's map afresh, at the same view, when it comes back into sight", () => {
  const region = { latitude: 55.5, longitude: -2.75, latitudeDelta: 0.5, longitudeDelta: 1 };
  render(mapWith({ fit: 'region' }));
  send('regionChangeComplete', region, { isGesture: true });
  const first = screen.UNSAFE_getByType(MapView).instance;
  screen.rerender(mapWith({ fit: 'region', base: { ...base, inSight: false } }));
  expect(screen.UNSAFE_getByType(MapView).instance).toBe(first);
  screen.rerender(mapWith({ fit: 'region' }));
  expect(screen.UNSAFE_getByType(MapView).instance === first).toBe(Platform.OS === 'ios');
  expect(screen.getByTestId('map').props.initialRegion).toEqual(region);
});

it('fits its lines once it is ready, and draws dashes as dashes', () => {
  render(mapWith({ lines: [{ id: 'a', points: [edinburgh, melrose], color: 'red', pattern: 'dashed' }] }));
  expect(fits()).toEqual([]);
  send('mapReady');
  const [[southWest, northEast]] = fits();
  expect([southWest.latitude, northEast.latitude]).toEqual([expect.closeTo(55.6), expect.closeTo(55.95)]);
  const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  expect(screen.getAllByTestId('polyline')[1].props).toMatchObject({
    lineCap: 'butt',
    lineDashPattern: [8 * scale, 6 * scale],
  });
});

it("keeps the traveller's own view until a new marker is out of sight", () => {
  render(mapWith({ fit: 'region' }));
  send('mapReady');
  send('touchMove');
  send('regionChangeComplete', { latitude: 55.6, longitude: -2.7, latitudeDelta: 0.1, longitudeDelta: 0.2 });
  screen.rerender(mapWith({ fit: 'region', markers: pin(melrose) }));
  expect(fits()).toHaveLength(1);
  screen.rerender(mapWith({ fit: 'region', markers: pin(glasgow) }));
  expect(fits()[1][0].longitude).toBeLessThan(glasgow.lon);
});
