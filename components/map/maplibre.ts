import type * as MapLibre from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

import { nextPaint } from '@/lib/device/paint';

/** The web build serves MapLibre's files as they are published, since its worker fails under Metro. */
const FOLDER = '/maplibre';

let styleSheet: Promise<unknown> | undefined;

function loadStyleSheet(): Promise<unknown> {
  const link = Object.assign(document.createElement('link'), { rel: 'stylesheet', href: `${FOLDER}/maplibre-gl.css` });
  document.head.append(link);
  return new Promise((resolve) => (link.onload = link.onerror = resolve));
}

async function loadMapLibre(): Promise<typeof MapLibre> {
  await nextPaint();
  styleSheet ??= loadStyleSheet();
  const address = `${FOLDER}/maplibre-gl.mjs`;
  const [library] = await Promise.all([import(/* @metro-ignore */ address) as Promise<typeof MapLibre>, styleSheet]);
  library.setWorkerUrl(`${FOLDER}/maplibre-gl-worker.mjs`);
  return library;
}

/** Null while MapLibre loads. `failed` without WebGL, or with no connection and no kept copy. */
export function useMapLibre(
  container: RefObject<HTMLDivElement | null>,
  label: string,
  onFailed?: () => void,
): MapLibre.Map | 'failed' | null {
  const [map, setMap] = useState<MapLibre.Map | 'failed' | null>(null);
  const labelNow = useEffectEvent(() => label);
  const fail = useEffectEvent(() => {
    setMap('failed');
    onFailed?.();
  });
  useEffect(() => {
    let made: MapLibre.Map | undefined;
    loadMapLibre()
      .then(({ AttributionControl, Map }) => {
        if (!container.current) return;
        made = new Map({
          container: container.current,
          locale: { 'Map.Title': labelNow() },
          attributionControl: false,
          minZoom: 3,
          maxZoom: 17,
          dragRotate: false,
          touchPitch: false,
          renderWorldCopies: false,
        });
        made.addControl(new AttributionControl({ compact: true }), 'top-left');
        made.touchZoomRotate.disableRotation();
        made.keyboard.disableRotation();
        setMap(made);
      })
      .catch(() => fail());
    return () => made?.remove();
  }, [container]);
  return map;
}

/** The tile server's style. Null until it has loaded, or if it fails: the map is whole without it. */
export function useTileStyle(url: string | null): MapLibre.StyleSpecification | null {
  const [style, setStyle] = useState<MapLibre.StyleSpecification | null>(null);
  useEffect(() => {
    if (!url) return;
    const abort = new AbortController();
    fetch(url, { signal: abort.signal })
      .then((response) => response.json())
      .then((fetched: MapLibre.StyleSpecification) => setStyle(Array.isArray(fetched.layers) ? fetched : null))
      .catch(() => undefined);
    return () => abort.abort();
  }, [url]);
  return url ? style : null;
}
