import { z } from 'zod';

function degrees(name: string, limit: number): z.ZodType<number, string> {
  const message = `Give the ${name} in degrees, from -${limit} to ${limit}.`;
  return z
    .string(message)
    .trim()
    .regex(/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i, message)
    .transform(Number)
    .refine((value) => Math.abs(value) <= limit, message);
}

/** `?lat=&lon=` */
export const pointQuerySchema = z.object({ lat: degrees('latitude', 90), lon: degrees('longitude', 180) });
