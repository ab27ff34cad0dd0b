import type { LocationOutcome } from '../domain/places/position';

/** The browser's own call, as expo-location's web build accepts a cached position of any age. */
export function findLocation(): Promise<LocationOutcome> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'found', fix: { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy } }),
      (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'no_fix' }),
      { enableHighAccuracy: true, maximumAge: 30_000 },
    );
  });
}

export async function locationAllowed(): Promise<boolean> {
  return (await navigator.permissions?.query({ name: 'geolocation' }))?.state === 'granted';
}

export const openLocationSettings: (() => void) | null = null;
