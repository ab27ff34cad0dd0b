import { openURL } from 'expo-linking';

/** Resolves to false on a device that makes no calls. */
export function dial(phone: string): Promise<boolean> {
  return openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`).catch(() => false);
}

/** Resolves to false on a device with no mail app. */
export function writeTo(address: string): Promise<boolean> {
  return openURL(`mailto:${address}`).catch(() => false);
}
