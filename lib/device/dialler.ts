import { openURL } from 'expo-linking';

/** Resolves to false on a device that makes no calls. */
export function dial(phone: string): Promise<boolean> {
  return openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`).catch(() => false);
}
