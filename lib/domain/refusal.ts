import { z } from 'zod';

/** The body of every 4xx and 5xx reply. Some codes add fields of their own. */
export const refusalSchema = z.looseObject({
  code: z.string(),
  /** Fit to show a traveller. */
  message: z.string(),
  field: z.string().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
