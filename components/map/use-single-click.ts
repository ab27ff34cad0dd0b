import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

import type { LatLon } from '@/lib/domain/geo';
import { DOUBLE_TAP_MS } from '@/lib/theme';

import type { MapProps } from './map-props';
import { STOP_REACH } from './marker-looks';

/** The id of the nearest stop within reach of a click. */
function stopAt({ target: map, point }: MapMouseEvent): string | undefined {
  const { x, y } = point;
  const stops = map
    .queryRenderedFeatures([
      [x - STOP_REACH, y - STOP_REACH],
      [x + STOP_REACH, y + STOP_REACH],
    ])
    .flatMap(({ geometry, properties }) =>
      geometry.type === 'Point' && typeof properties.stopId === 'string'
        ? [{ id: properties.stopId, gap: map.project(geometry.coordinates as [number, number]).dist(point) }]
        : [],
    );
  return stops.filter(({ gap }) => gap <= STOP_REACH).sort((a, b) => a.gap - b.gap)[0]?.id;
}

/** MapLibre reports each half of a double click or tap, which is a zoom. The phones' maps wait to see, as this does. */
export function useSingleClick(
  map: MapLibreMap | null,
  onPress: MapProps['onPress'],
  onStopPress: MapProps['onStopPress'],
): void {
  const press = useEffectEvent((point: LatLon, stop: string | undefined) =>
    stop !== undefined && onStopPress ? onStopPress(stop) : onPress?.(point),
  );
  useEffect(() => {
    if (!map) return;
    let waiting: { point: LatLon; stop: string | undefined; timer: ReturnType<typeof setTimeout> } | null = null;
    const drop = (): void => {
      clearTimeout(waiting?.timer);
      waiting = null;
    };
    const send = (): void => {
      if (waiting) press(waiting.point, waiting.stop);
      drop();
    };
    // A press elsewhere, such as on Search, must find the point already set.
    const sendUnlessOnMap = ({ target }: Event): void => (target === map.getCanvas() ? undefined : send());
    const listeners = [
      map.on('click', (click) => {
        const { lngLat, originalEvent } = click;
        drop();
        if (originalEvent.detail > 1 || map.isZooming()) return;
        waiting = {
          point: { lat: lngLat.lat, lon: lngLat.lng },
          stop: stopAt(click),
          timer: setTimeout(send, DOUBLE_TAP_MS),
        };
      }),
      map.on('zoomstart', ({ originalEvent }) => originalEvent && drop()),
    ];
    document.addEventListener('pointerdown', sendUnlessOnMap, true);
    return () => {
      drop();
      listeners.forEach((listener) => listener.unsubscribe());
      document.removeEventListener('pointerdown', sendUnlessOnMap, true);
    };
  }, [map]);
}
