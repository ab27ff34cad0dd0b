import { mdiCrosshairsOff, mdiCrosshairsQuestion } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openLocationSettings } from '@/lib/device/location';
import { fixInRegion, type LocationState } from '@/lib/domain/places/position';
import type { Region } from '@/lib/domain/region/region';
import { formatDistance } from '@/lib/format/amounts';

import { Banner } from '../feedback/Banner';

interface Props {
  location: LocationState;
  region: Region | undefined;
  onRetry: () => void;
}

/** Says what is amiss with the device's position, and nothing when all is well. */
export function LocationNotice({ location, region, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), onPress: onRetry };
  const settings = openLocationSettings && { label: t('plan.location.settings'), onPress: openLocationSettings };

  if (location.status === 'locating') return null;
  if (location.status !== 'found') {
    const { status } = location;
    const help = { denied: settings ? 'deniedOnPhone' : 'deniedOnWeb', off: 'offHelp', no_fix: 'noFixHelp' } as const;
    return (
      <Banner
        icon={mdiCrosshairsOff}
        title={t(`plan.location.${status}`)}
        message={t(`plan.location.${help[status]}`)}
        action={status === 'denied' ? (settings ?? undefined) : retry}
      />
    );
  }

  const kind = region && fixInRegion(location.fix, region).kind;
  if (!kind || kind === 'inside') return null;
  const help = {
    approximate: 'approximateHelp',
    on_edge: 'edgeHelp',
    outside: 'outsideHelp',
    unsure: 'unsureHelp',
  } as const;
  const isRough = kind === 'approximate' || kind === 'on_edge';
  return (
    <Banner
      tone={isRough ? 'warning' : 'info'}
      icon={isRough ? mdiCrosshairsQuestion : undefined}
      title={t(`plan.location.${kind}`)}
      message={t(`plan.location.${help[kind]}`, { distance: formatDistance(location.fix.accuracyM) })}
    />
  );
}
