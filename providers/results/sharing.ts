import { serverAddress } from '@/lib/api/address';
import type { Search } from '@/lib/domain/journey/search-link';
import { shareMessage } from '@/lib/format/share-text';

import { useSampleNotice } from '../server/service';

/** The link is to the web app, which the server serves, so it opens for someone who has not installed anything. */
export function useMessageAbout(search: Search): (path: string, on: string | number, lines: string[]) => string {
  const notice = useSampleNotice();
  return (path, on, lines) => shareMessage({ search, on, lines, url: serverAddress() + path, notice });
}
