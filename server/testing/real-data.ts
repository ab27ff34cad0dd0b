import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const FOLDER = process.env.REAL_DATA ?? resolve(import.meta.dirname, '../../../shared/data');

/** Other people's data is not in the repository. Tests that need it skip without it, except in CI, where they fail. */
export const withoutRealData = !existsSync(FOLDER) && !process.env.CI;

export function realData(path: string): string {
  return resolve(FOLDER, path);
}
