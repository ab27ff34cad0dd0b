import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { LocationOutcome } from '../domain/places/position';

const RECENT = { maxAge: 30_000, requiredAccuracy: 100 };

/**
 * With `mayAsk`, it asks for permission the first time. It may never settle, as a phone indoors can wait for ever
 * for a fix.
 */
export async function findLocation(mayAsk: boolean): Promise<LocationOutcome> {
  try {
    const { granted } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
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

/** Whether `findLocation` can answer without asking. */
export async function isLocationDecided(): Promise<boolean> {
  return true;
}

/** On a phone, the permission changes only while the app is away. */
export function watchPermission(_onChange: () => void): () => void {
  return () => undefined;
}

/** Null where the app can't open them. */
export const openLocationSettings: (() => void) | null = () => void Linking.openSettings();
