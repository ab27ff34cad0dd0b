import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { LocationOutcome } from '../domain/places/position';

const RECENT = { maxAge: 30_000, requiredAccuracy: 100 };

/** Asks for permission the first time. It may never settle, as a phone indoors can wait for ever for a fix. */
export async function findLocation(): Promise<LocationOutcome> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'off' };
    if (!granted) return { status: 'denied' };
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT)) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false }));
    return { status: 'found', fix: { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy ?? 0 } };
  } catch {
    return { status: 'no_fix' };
  }
}

/** Never asks. */
export async function locationAllowed(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

/** Null where the app can't open them. */
export const openLocationSettings: (() => void) | null = () => void Linking.openSettings();
