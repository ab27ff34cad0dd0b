import { z } from 'zod';

export const WALK_SPEEDS = ['slow', 'normal', 'fast'] as const;

/** Where other modes are on and the traveller has set no limit of their own. */
export const USUAL_LONGEST_WALK_MIN = 45;
const MAX_WALK_MIN = 240;

/** How one traveller gets about. They change what a search finds. */
export const preferencesSchema = z.object({
  /** Avoids steps, and whatever is known not to take a wheelchair. It leaves out cycling. */
  stepFree: z.boolean().nullish(),
  /** Limits each walk, at the traveller's own pace. */
  maxWalkMin: z.number().min(1).max(MAX_WALK_MIN).nullish(),
  walkSpeed: z.enum(WALK_SPEEDS).nullish(),
  /** On top of the usual time for each change. */
  extraChangeMin: z.number().int().min(0).max(60).nullish(),
});
export type Preferences = z.infer<typeof preferencesSchema>;
