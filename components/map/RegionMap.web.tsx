import { mdiMinus, mdiPlus } from '@mdi/js';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, space, TARGET } from '@/lib/theme';

import { IconButton } from '../controls/IconButton';
import { Text } from '../ui/Text';
import { late } from '../ui/late';
import { useLayout } from '../ui/layout';
import { makeStyles, useTheme } from '../ui/theme';
import { paddingOf } from './framing';
import type { MapProps } from './map-props';
import { useMapLibre, useTileStyle } from './maplibre';
import { useFraming, type Camera } from './use-framing';
import { useSingleClick } from './use-single-click';

/** It is of no use before MapLibre has loaded. */
const useWebStyle = late(() => import('./web-style'));

const FILL = { position: 'absolute', inset: 0 } as const;

/** MapLibre doesn't always say whether a move was the traveller's, so a pose other than the framed one is theirs. */
function poseOf(map: MapLibreMap): string {
  return `${map.getCenter()} ${map.getZoom()}`;
}

export function RegionMap(props: MapProps): ReactElement {
  const { base, accessibilityLabel, onPress, onStopPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const { wide } = useLayout();
  const container = useRef<HTMLDivElement>(null);
  const loaded = useMapLibre(container, accessibilityLabel, props.onFailed);
  const map = loaded === 'failed' ? null : loaded;

  const tiles = useTileStyle(base.online ? base.styleUrl : null);
  const style = useWebStyle();
  const atlas = useMemo(() => base.atlas && style?.atlasSources(base.atlas), [style, base.atlas]);
  const draw = useEffectEvent(() => style && atlas && map?.setStyle(style.styleOf(props, theme, atlas, tiles)));
  const content = JSON.stringify([props.lines, props.markers, props.stops, props.position, props.fit, base.tiles]);
  useEffect(() => void draw(), [map, atlas, tiles, theme, content]);

  const { top, bottom, left, ...padding } = paddingOf(props);
  // The zoom buttons must not hide the journey's end.
  const right = padding.right + (wide && props.fit !== 'region' ? TARGET : 0);
  const framedPose = useRef('');
  const camera = useMemo<Camera | null>(
    () =>
      map && {
        show: ({ west, south, east, north }) => {
          framedPose.current = '';
          map.fitBounds([west, south, east, north], { padding: { top, right, bottom, left }, animate: false });
          framedPose.current = poseOf(map);
        },
      },
    [map, top, right, bottom, left],
  );
  const { onMoved, onResized } = useFraming(props, camera);

  useSingleClick(map, onPress, onStopPress);
  const onResize = useEffectEvent(onResized);
  const onMoveEnd = useEffectEvent((moved: MapLibreMap) => {
    const [[west, south], [east, north]] = moved.getBounds().toArray();
    onMoved({ south, west, north, east }, framedPose.current !== '' && framedPose.current !== poseOf(moved));
  });
  useEffect(() => {
    if (!map) return;
    const listeners = [map.on('resize', () => onResize()), map.on('moveend', () => onMoveEnd(map))];
    return () => listeners.forEach((listener) => listener.unsubscribe());
  }, [map]);

  return (
    <View style={styles.map}>
      <div ref={container} style={FILL} />
      {loaded === null && <ActivityIndicator aria-hidden color={theme.colors.brand} style={StyleSheet.absoluteFill} />}
      {loaded === 'failed' && (
        <View style={[StyleSheet.absoluteFill, styles.failure]}>
          <Text variant="label" center>
            {t('map.unavailable')}
          </Text>
        </View>
      )}
      {map && wide && (
        <View style={styles.zoom}>
          <IconButton icon={mdiPlus} label={t('map.zoomIn')} onPress={() => map.zoomIn()} />
          <IconButton icon={mdiMinus} label={t('map.zoomOut')} onPress={() => map.zoomOut()} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapSea },
  failure: { justifyContent: 'center', padding: space.xl },
  zoom: {
    position: 'absolute',
    right: space.md,
    bottom: 40,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
