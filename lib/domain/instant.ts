import { z } from 'zod';

/** A moment on the wire: ISO 8601 with an offset or `Z`. */
export const instantSchema = z.iso.datetime({ offset: true });

/** As a person may write one, with or without its seconds. */
export const typedInstantSchema = z
  .string()
  .overwrite((text) => text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .check(instantSchema);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
