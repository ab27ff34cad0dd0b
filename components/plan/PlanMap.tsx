import { mdiBusStop, mdiInformationOutline, mdiUndo } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LatLon } from '@/lib/domain/geo';
import type { EndField } from '@/lib/domain/places/refusal-help';
import { radius, space } from '@/lib/theme';

import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { RegionMap } from '../map/RegionMap';
import type { MapProps } from '../map/map-props';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { makeStyles, useTheme } from '../ui/theme';

interface Props
  extends
    Pick<MapProps, 'base' | 'position' | 'onPress' | 'stops' | 'onStopPress'>,
    Required<Pick<MapProps, 'covered'>> {
  /** Null where the end is blank or is the device's position. */
  pins: Record<EndField, LatLon | null>;
  /** The field to invite a tap for, where the words would not hide the map. */
  inviting: EndField | null;
  /** The end that a tap has replaced, and how to have it back. */
  undo: { name: string; onPress: () => void } | null;
  onCredits: () => void;
  /** What the button for nearby stops zooms in on. */
  nearby: readonly LatLon[];
  /** Told the middle of the map while it is close enough for stops to be told apart, and otherwise null. */
  onCloseView: (centre: LatLon | null) => void;
}

/** In degrees of latitude, from the top of the map to its foot. */
const CLOSE_VIEW = 0.025;

export function PlanMap({ pins, inviting, undo, onCredits, nearby, onCloseView, ...map }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { wide, largeText } = useLayout();
  const [closeUp, setCloseUp] = useState<LatLon[]>();
  const [failed, setFailed] = useState(false);
  const bottom = map.covered.bottom + space.sm;
  const markers = (['from', 'to'] as const).flatMap((field) => {
    const pin = pins[field];
    return pin ? [{ id: field, kind: field, at: { lat: pin.lat, lon: pin.lon } }] : [];
  });
  return (
    <>
      <RegionMap
        {...map}
        fit="region"
        markers={markers}
        closeUp={closeUp}
        onView={({ south, west, north, east }) =>
          onCloseView(north - south < CLOSE_VIEW ? { lat: (south + north) / 2, lon: (west + east) / 2 } : null)
        }
        onFailed={() => setFailed(true)}
        accessibilityLabel={t('plan.mapLabel')}
      />
      <View style={[styles.credits, { top: map.covered.top }]}>
        <IconButton
          icon={mdiInformationOutline}
          size={20}
          color={colors.muted}
          label={t('plan.credits')}
          onPress={onCredits}
        />
        {!failed && nearby.length > 0 && (
          <View style={styles.button}>
            <IconButton icon={mdiBusStop} label={t('stops.showNearby')} onPress={() => setCloseUp([...nearby])} />
          </View>
        )}
      </View>
      {undo && (
        <Touchable style={[styles.pill, styles.undo, { bottom }]} onPress={undo.onPress}>
          <Icon path={mdiUndo} size={20} color={colors.brand} />
          <Text variant="label" bold tone="brand" numberOfLines={1} style={styles.words}>
            {t('plan.undo', { place: undo.name })}
          </Text>
        </Touchable>
      )}
      {!failed && !undo && inviting && (wide || !largeText) && (
        <View style={[styles.pill, styles.invitation, { bottom }]}>
          <Text variant="caption" numberOfLines={1}>
            {t(`plan.${inviting}.tap`)}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  credits: { position: 'absolute', right: 0, alignItems: 'flex-end' },
  button: {
    marginRight: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '94%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  invitation: { pointerEvents: 'none' },
  undo: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
}));
