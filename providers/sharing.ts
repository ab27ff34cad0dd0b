import { serverAddress } from '@/lib/api/address';
import type { Search } from '@/lib/domain/journey/search-link';
import type { ServiceInfo } from '@/lib/domain/service-info';
import { shareMessage } from '@/lib/format/share-text';
import { t } from '@/lib/i18n';

import { useService } from './service';

function sampleNotice({ info }: { info: ServiceInfo | null }): string | null {
  if (info?.sampleTimetables) return t('common.sampleNotice');
  return info?.standIns ? t('common.standInNotice') : null;
}

/** What must be said of invented data wherever options are shown, or null when all of it is real. */
export function useSampleNotice(): string | null {
  return useService(sampleNotice);
}

/** The link is to the web app, which the server serves, so it opens for someone who has not installed anything. */
export function messageAbout(search: Search, path: string, on: string | number, lines: string[]): string {
  const notice = sampleNotice(useService.getState());
  return shareMessage({ search, on, lines, url: serverAddress() + path, notice });
}
