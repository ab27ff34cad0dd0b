import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { JourneyOption } from '@/lib/domain/journey/journey';

import { drawJourney } from '../journey/drawing';
import { RegionMap } from '../map/RegionMap';
import { useTheme } from '../ui/theme';

interface Props extends Pick<ComponentProps<typeof RegionMap>, 'base'> {
  journey: JourneyOption;
  names: { from: string; to: string };
}

export function WayMap({ journey, names, base }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const drawing = useMemo(() => drawJourney(journey, theme), [journey, theme]);
  return <RegionMap base={base} accessibilityLabel={t('journey.mapLabel', names)} fit="content" {...drawing} />;
}
