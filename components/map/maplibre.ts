import type * as MapLibre from 'maplibre-gl';
import { useEffect, useState } from 'react';

/** The web build serves MapLibre's files as they are published, since its worker fails under Metro. */
const FOLDER = '/maplibre';

let styleSheet: Promise<unknown> | undefined;

function loadStyleSheet(): Promise<unknown> {
  const link = Object.assign(document.createElement('link'), { rel: 'stylesheet', href: `${FOLDER}/maplibre-gl.css` });
  document.head.append(link);
  return new Promise((resolve) => (link.onload = link.onerror = resolve));
}

export async function loadMapLibre(): Promise<typeof MapLibre> {
  styleSheet ??= loadStyleSheet();
  const address = `${FOLDER}/maplibre-gl.mjs`;
  const [library] = await Promise.all([import(/* @metro-ignore */ address) as Promise<typeof MapLibre>, styleSheet]);
  library.setWorkerUrl(`${FOLDER}/maplibre-gl-worker.mjs`);
  return library;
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
