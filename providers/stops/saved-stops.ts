import { savedStopsFile } from '@/lib/device/kept-files';
import type { SavedStop } from '@/lib/domain/stops/stop';

import { personal } from '../personal/store';

const NONE: SavedStop[] = [];

/** In the order that they were saved. They never leave the device. */
export const savedStops = personal(NONE, savedStopsFile);

/** The file is the truth, as another of the browser's tabs may have changed it. */
function others(id: string): SavedStop[] {
  return (savedStopsFile.read() ?? []).filter((stop) => stop.id !== id);
}

/** False if the device would not keep it. */
export function saveStop({ id, name, towards, mode, vehicle }: SavedStop): boolean {
  const stops = [...others(id), { id, name, towards, mode, vehicle }];
  if (!savedStopsFile.write(stops)) return false;
  savedStops.set(stops);
  return true;
}

export function forgetStop(id: string): void {
  const stops = others(id);
  savedStops.set(stops.length > 0 ? stops : NONE);
}
