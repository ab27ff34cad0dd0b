import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { JourneyOption } from '@/lib/domain/journey/journey';
import { serviceName } from '@/lib/format/journey';
import { radius } from '@/lib/theme';

import { drawJourney } from '../journey/drawing';
import type { MapProps } from '../map/map-props';
import { RegionMap } from '../map/RegionMap';
import { Section } from '../screen/Section';
import { useTheme } from '../ui/theme';
import { withVehicles } from './markers';
import { VehicleNotes, type Vehicles } from './VehicleNotes';

/** For a screen with no map of its own. */
export function VehicleCard({
  journey,
  base,
  ...vehicles
}: Vehicles & Pick<MapProps, 'base'> & { journey: JourneyOption }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { seen } = vehicles;
  const drawing = useMemo(() => drawJourney(journey, theme), [journey, theme]);
  const [closeUp, setCloseUp] = useState<MapProps['closeUp']>();
  const services = seen.map(({ leg }) => serviceName(leg)).join(', ');
  return (
    <Section title={t('map.vehicle.title')}>
      <View style={styles.map}>
        <RegionMap
          {...{ base, closeUp }}
          {...withVehicles(drawing, seen, theme)}
          accessibilityLabel={t('map.vehicle.mapLabel', { services })}
          fit="content"
        />
      </View>
      <VehicleNotes {...vehicles} onShow={setCloseUp} />
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: radius.md, overflow: 'hidden' } });
