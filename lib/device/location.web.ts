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

function permission(): Promise<PermissionStatus> | undefined {
  return navigator.permissions?.query({ name: 'geolocation' });
}

export async function isLocationDecided(): Promise<boolean> {
  return ((await permission())?.state ?? 'prompt') !== 'prompt';
}

/** A browser's settings for a site open over the page, which never loses the foreground. */
export function watchPermission(onChange: () => void): () => void {
  const watched = permission();
  void watched?.then((status) => status.addEventListener('change', onChange));
  return () => void watched?.then((status) => status.removeEventListener('change', onChange));
}

export const openLocationSettings: (() => void) | null = null;
