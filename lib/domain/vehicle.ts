import { z } from 'zod';

/** Named where a mode's own word would mislead: a tram travels as `rail`, and a ferry as `bus`. */
export const vehicleSchema = z.enum([
  'tram',
  'metro',
  'funicular',
  'cable_car',
  'coach',
  'ferry',
  'replacement_bus',
  'school_bus',
]);
export type Vehicle = z.infer<typeof vehicleSchema>;
