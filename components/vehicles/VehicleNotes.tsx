import { mdiAccessPoint, mdiAccountGroup } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '@/lib/domain/geo';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { SeenVehicle } from '@/lib/domain/journey/vehicle-position';
import { serviceName } from '@/lib/format/journey';
import { space } from '@/lib/theme';

import { TextLink } from '../controls/TextLink';
import { Note } from '../journey/Note';
import { closeUpOf } from './markers';

export interface Vehicles {
  seen: readonly SeenVehicle[];
  nowMs: number;
  isSample: boolean;
}

/** Says how old each vehicle's place on the map is. */
export function VehicleNotes({
  seen,
  nowMs,
  isSample,
  onShow,
}: Vehicles & { onShow: (points: LatLon[]) => void }): ReactElement | null {
  const { t } = useTranslation();
  if (seen.length === 0) return null;
  return (
    <View>
      {seen.map((vehicle) => {
        const service = serviceName(vehicle.leg);
        const minutes = Math.floor((nowMs - Date.parse(vehicle.recordedAt)) / MINUTE_MS);
        const age = minutes < 1 ? t('map.vehicle.justNow') : t('map.vehicle.minutesAgo', { minutes });
        return (
          <View key={vehicle.leg.id} style={styles.row}>
            <View style={styles.words}>
              <Note
                icon={mdiAccessPoint}
                text={t(isSample ? 'map.vehicle.sample' : 'map.vehicle.seen', { service, age })}
              />
              {vehicle.isFull && (
                <Note icon={mdiAccountGroup} tone="warning" text={t('map.vehicle.full', { service })} />
              )}
            </View>
            <TextLink
              label={t('map.vehicle.show')}
              aria-label={t('map.vehicle.showNamed', { service })}
              onPress={() => onShow(closeUpOf(vehicle, nowMs))}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
