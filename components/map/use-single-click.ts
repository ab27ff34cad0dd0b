import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

import type { LatLon } from '@/lib/domain/geo';
import { DOUBLE_TAP_MS } from '@/lib/theme';

/** MapLibre reports each half of a double click or tap, which is a zoom. The phones' maps wait to see, as this does. */
export function useSingleClick(map: MapLibreMap | null, onPress?: (point: LatLon) => void): void {
  const press = useEffectEvent((point: LatLon) => onPress?.(point));
  useEffect(() => {
    if (!map) return;
    let waiting: { point: LatLon; timer: ReturnType<typeof setTimeout> } | null = null;
    const drop = (): void => {
      clearTimeout(waiting?.timer);
      waiting = null;
    };
    const send = (): void => {
      if (waiting) press(waiting.point);
      drop();
    };
    // A press elsewhere, such as on Search, must find the point already set.
    const sendUnlessOnMap = ({ target }: Event): void => (target === map.getCanvas() ? undefined : send());
    const listeners = [
      map.on('click', ({ lngLat, originalEvent }) => {
        drop();
        if (originalEvent.detail > 1 || map.isZooming()) return;
        waiting = { point: { lat: lngLat.lat, lon: lngLat.lng }, timer: setTimeout(send, DOUBLE_TAP_MS) };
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
