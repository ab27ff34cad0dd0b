import { z } from 'zod';

import { instantSchema } from './instant';
import { modeSchema } from './mode';

export const userProfileSchema = z.object({
  uid: z.string(),
  displayName: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  defaultModes: z.array(modeSchema),
  createdAt: instantSchema,
});
export type UserProfile = z.infer<typeof userProfileSchema>;
