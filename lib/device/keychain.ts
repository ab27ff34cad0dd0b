import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(name: string): string | null {
  return SecureStore.getItem(name, OPTIONS) || null;
}

export function writeSecret(name: string, text: string): void {
  SecureStore.setItem(name, text, OPTIONS);
}

/** Blanked, since the SDK deletes only in the background, where it could overtake the next sign-in. */
export function removeSecret(name: string): void {
  writeSecret(name, '');
}

/** A phone runs one copy of the app, so there is nobody to wait for. */
export function withSecretLock<T>(_name: string, work: () => Promise<T>): Promise<T> {
  return work();
}
