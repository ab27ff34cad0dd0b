import { mdiBriefcaseOutline, mdiHomeOutline, mdiStarOutline } from '@mdi/js';

import { t } from '@/lib/i18n';

export function labelIcon(label: string): string {
  if (label.toLowerCase() === t('saved.home').toLowerCase()) return mdiHomeOutline;
  return label.toLowerCase() === t('saved.work').toLowerCase() ? mdiBriefcaseOutline : mdiStarOutline;
}
