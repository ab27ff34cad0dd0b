import { z } from 'zod';

/** The Android channel that the app makes, and that the server names in each notification. */
export const JOURNEY_CHANNEL = 'journeys';

/** `PUT /me/push-token`: where this device's notifications go, for as long as it is signed in. Null stops them. */
export const pushTokenSchema = z.object({
  token: z
    .string()
    .regex(/^Expo(nent)?PushToken\[[!-~]{1,200}]$/, 'That is not an Expo push token.')
    .nullable(),
});

/** `unasked`: the system will still ask. `unavailable`: on the web, or in a build with no push service. */
export type NotificationPermission = 'granted' | 'unasked' | 'blocked' | 'unavailable';
