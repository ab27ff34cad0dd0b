import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { LatLon } from '@/lib/domain/geo';
import type { NamedPoint } from '@/lib/domain/places/place';

import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { coordinateOf } from './coordinate';
import { discOf, type Look, STOP_REACH } from './marker-looks';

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

interface SpotProps extends Look {
  at: LatLon;
  /** Comes back with a press. */
  identifier?: string;
}

export function Spot({ at, identifier, ...look }: SpotProps): ReactElement {
  const theme = useTheme();
  const { radius, fill, rim, rimWidth, text } = discOf(look, theme);
  const size = 2 * (radius + rimWidth);
  const disc = { width: size, height: size, borderRadius: size / 2, borderWidth: rimWidth, borderColor: rim };
  const isStop = look.kind === 'other stop';
  return (
    <Marker
      identifier={identifier ?? look.kind}
      coordinate={coordinateOf(at)}
      anchor={CENTRED}
      zIndex={isStop ? 1 : look.kind === 'position' ? 2 : 3}
    >
      <View collapsable={false} style={isStop && { padding: STOP_REACH - size / 2 }}>
        <View style={[disc, { backgroundColor: fill, alignItems: 'center', justifyContent: 'center' }]}>
          {text !== '' && (
            <Text variant="caption" bold allowFontScaling={false} style={{ color: theme.colors.surface }}>
              {text}
            </Text>
          )}
        </View>
      </View>
    </Marker>
  );
}
