import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { NamedPoint } from '@/lib/domain/places/place';

import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { coordinateOf } from './coordinate';
import type { MapMarker } from './map-props';
import { discOf } from './marker-looks';

const CENTRED = { x: 0.5, y: 0.5 };
const NAME = { fontSize: 11 };

export function Name({ place, isArea }: { place: NamedPoint; isArea?: boolean }): ReactElement {
  return (
    <Marker coordinate={coordinateOf(place)} anchor={CENTRED} zIndex={isArea ? 1 : 0}>
      <Text variant="caption" bold={isArea} tone={isArea ? 'brand' : 'muted'} allowFontScaling={false} style={NAME}>
        {place.name}
      </Text>
    </Marker>
  );
}

export function Spot({
  at,
  kind,
  label,
}: Pick<MapMarker, 'at' | 'label'> & { kind: MapMarker['kind'] | 'position' }): ReactElement {
  const theme = useTheme();
  const { radius, fill, rim, rimWidth } = discOf(kind, theme);
  const size = 2 * (radius + rimWidth);
  const disc = { width: size, height: size, borderRadius: size / 2, borderWidth: rimWidth, borderColor: rim };
  return (
    <Marker identifier={kind} coordinate={coordinateOf(at)} anchor={CENTRED} zIndex={kind === 'position' ? 2 : 3}>
      <View style={[disc, { backgroundColor: fill, alignItems: 'center', justifyContent: 'center' }]}>
        {kind === 'letter' && (
          <Text variant="caption" bold allowFontScaling={false} style={{ color: theme.colors.surface }}>
            {label}
          </Text>
        )}
      </View>
    </Marker>
  );
}
