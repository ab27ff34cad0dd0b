import { mdiMinus, mdiPlus } from '@mdi/js';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/lib/theme';

import { IconButton } from '../ui/IconButton';
import { useLayout } from '../ui/layout';
import { Text } from '../ui/Text';
import { makeStyles, useTheme } from '../ui/theme';
import { paddingOf } from './framing';
import type { MapProps } from './map-props';
import { loadMapLibre, useTileStyle } from './maplibre';
import { useFraming, type Camera } from './use-framing';
import { atlasSources, styleOf } from './web-style';

const FILL = { position: 'absolute', inset: 0 } as const;

/** Null while MapLibre loads. `failed` without WebGL, or with no connection and no kept copy. */
function useMapLibre(container: React.RefObject<HTMLDivElement | null>, label: string): MapLibreMap | 'failed' | null {
  const [map, setMap] = useState<MapLibreMap | 'failed' | null>(null);
  const labelNow = useEffectEvent(() => label);
  useEffect(() => {
    let made: MapLibreMap | undefined;
    loadMapLibre()
      .then(({ Map }) => {
        if (!container.current) return;
        made = new Map({
          container: container.current,
          locale: { 'Map.Title': labelNow() },
          attributionControl: { compact: true },
          minZoom: 3,
          maxZoom: 17,
          dragRotate: false,
          touchPitch: false,
          renderWorldCopies: false,
        });
        made.touchZoomRotate.disableRotation();
        made.keyboard.disableRotation();
        setMap(made);
      })
      .catch(() => setMap('failed'));
    return () => made?.remove();
  }, [container]);
  return map;
}

export function RegionMap(props: MapProps): ReactElement {
  const { base, accessibilityLabel, onPress, style } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const { wide } = useLayout();
  const container = useRef<HTMLDivElement>(null);
  const loaded = useMapLibre(container, accessibilityLabel);
  const map = loaded === 'failed' ? null : loaded;

  const tiles = useTileStyle(base.online ? base.styleUrl : null);
  const atlas = useMemo(() => base.atlas && atlasSources(base.atlas), [base.atlas]);
  const draw = useEffectEvent(() => atlas && map?.setStyle(styleOf(props, theme, atlas, tiles)));
  const content = JSON.stringify([props.lines, props.markers, props.position, props.fit]);
  useEffect(() => void draw(), [map, atlas, tiles, theme, content]);

  const padding = JSON.stringify(paddingOf(props));
  const camera = useMemo<Camera | null>(
    () =>
      map && {
        show: ({ west, south, east, north }) =>
          map.fitBounds([west, south, east, north], { padding: JSON.parse(padding), animate: false }),
      },
    [map, padding],
  );
  const { onMoved, onResized } = useFraming(props, camera);
  const onEvent = useEffectEvent(
    (event: { type: string; lngLat?: { lat: number; lng: number }; originalEvent?: unknown }) => {
      if (event.type === 'resize') return onResized();
      if (event.lngLat) return onPress?.({ lat: event.lngLat.lat, lon: event.lngLat.lng });
      const view = event.originalEvent ? map?.getBounds() : null;
      if (view) onMoved({ south: view.getSouth(), west: view.getWest(), north: view.getNorth(), east: view.getEast() });
    },
  );
  useEffect(() => {
    const listeners = (['click', 'moveend', 'resize'] as const).map((type) => map?.on(type, (event) => onEvent(event)));
    return () => listeners.forEach((listener) => listener?.unsubscribe());
  }, [map]);

  const zoomBy = (step: number): void => void map?.zoomTo(map.getZoom() + step, {}, { originalEvent: true });
  return (
    <View style={[styles.map, style ?? styles.fill]}>
      <div ref={container} style={FILL} />
      {loaded === 'failed' && (
        <View style={[StyleSheet.absoluteFill, styles.failure]}>
          <Text variant="label" center>
            {t('map.unavailable')}
          </Text>
        </View>
      )}
      {map && wide && (
        <View style={styles.zoom}>
          <IconButton icon={mdiPlus} label={t('map.zoomIn')} onPress={() => zoomBy(1)} />
          <IconButton icon={mdiMinus} label={t('map.zoomOut')} onPress={() => zoomBy(-1)} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  map: { overflow: 'hidden', backgroundColor: colors.mapSea },
  fill: { flex: 1 },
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
