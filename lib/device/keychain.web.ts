// A browser has no keychain. Its storage is private to the app's origin.
export { readFile as readSecret, removeFile as removeSecret, writeFile as writeSecret } from './files';

/** Tabs share their secrets, so they take turns. Pages served over plain HTTP have no locks. */
export async function withSecretLock<T>(name: string, work: () => Promise<T>): Promise<T> {
  return 'locks' in navigator ? navigator.locks.request(name, work) : work();
}
