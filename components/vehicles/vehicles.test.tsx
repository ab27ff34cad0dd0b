import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { atlasOf } from '@/lib/domain/region/geography';
import { journeyOf } from '@/testing/journeys';

import { VehicleCard } from './VehicleCard';

test("a bus is drawn on the phone's map, with its age, and can be brought into view", () => {
  const journey = journeyOf('bus X62 10:00-10:30 £2.00 9km');
  const [leg] = journey.legs;
  const nowMs = Date.parse(leg.departAt) - 600_000;
  const seen = [{ leg, lat: 55.7, lon: -3.5, recordedAt: new Date(nowMs - 130_000).toISOString(), isFull: true }];
  const base = { atlas: atlasOf(), styleUrl: null, online: true };
  render(<VehicleCard {...{ journey, base, seen, nowMs }} isSample={false} />);

  expect(screen.getByText('Bus X62: position from 2 min ago')).toBeOnTheScreen();
  expect(screen.getByText('Bus X62 is reported full')).toBeOnTheScreen();
  const markers = screen.getAllByTestId('marker', { includeHiddenElements: true }).map(({ props }) => props.coordinate);
  expect(markers).toContainEqual({ latitude: 55.7, longitude: -3.5 });

  fireEvent(screen.getByTestId('map'), 'mapReady');
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 300, height: 220 } } });
  fireEvent.press(screen.getByRole('button', { name: 'Show on map: Bus X62' }));
  const [corners] = screen.UNSAFE_getByType(MapView).instance.fitToCoordinates.mock.lastCall;
  expect(Math.min(...corners.map(({ longitude }) => longitude))).toBeCloseTo(-3.5, 1);
});
