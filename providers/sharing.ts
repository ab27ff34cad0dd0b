import { serverAddress } from '@/lib/api/address';
import type { Search } from '@/lib/domain/search-link';
import { shareMessage } from '@/lib/format/share-text';

import { useService } from './service';

export function useSampleTimetables(): boolean {
  return useService((state) => state.info?.sampleTimetables ?? false);
}

/** The link is to the web app, which the server serves, so it opens for someone who has not installed anything. */
export function messageAbout(search: Search, path: string, on: string | number, lines: string[]): string {
  const sample = useService.getState().info?.sampleTimetables ?? false;
  return shareMessage({ search, on, lines, url: serverAddress() + path, sample });
}
