import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { LatLon } from '@/lib/domain/geo';
import { describePoint } from '@/lib/domain/places/describe';
import type { NamedPoint } from '@/lib/domain/places/place';
import type { MapBase } from '@/lib/domain/map-base';
import { joinFacts } from '@/lib/format/journey';
import { radius } from '@/lib/theme';

import { Button } from '../controls/Button';
import { RegionMap } from '../map/RegionMap';
import { whereaboutsOf } from '../places/whereabouts';
import { Screen } from '../screen/Screen';
import { Text } from '../ui/Text';

const LEAST_SHARE_OF_HEIGHT = 0.4;

interface Props {
  base: MapBase;
  onChoose: (point: NamedPoint) => void;
  onBack: () => void;
}

/** A screen on which a tap sets a pin, and another moves it, until the traveller takes it. */
export function PointChooser({ base, onChoose, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const minHeight = useWindowDimensions().height * LEAST_SHARE_OF_HEIGHT;
  const [pin, setPin] = useState<LatLon | null>(null);
  const [failed, setFailed] = useState(false);
  const { atlas } = base;
  const point = pin && { ...pin, name: describePoint(pin, atlas) };
  return (
    <Screen
      title={t('plan.places.onMap')}
      onBack={onBack}
      footer={<Button label={t('saved.usePoint')} disabled={!point} onPress={() => point && onChoose(point)} />}
    >
      <View style={{ flex: 1, minHeight, borderRadius: radius.lg, overflow: 'hidden' }}>
        <RegionMap
          base={base}
          fit="region"
          markers={pin ? [{ id: 'pin', kind: 'to', at: pin }] : []}
          accessibilityLabel={t('saved.mapLabel')}
          onPress={setPin}
          onFailed={() => setFailed(true)}
        />
      </View>
      <Text center role="status" aria-live="polite">
        {point
          ? joinFacts(point.name, atlas && whereaboutsOf(point, atlas.region))
          : t(failed ? 'saved.typeInstead' : 'saved.tapMap')}
      </Text>
    </Screen>
  );
}
