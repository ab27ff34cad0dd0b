import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import { fetchBoundaries } from '@/lib/api/region';
import { kept } from '@/lib/device/kept';
import { watchForeground } from '@/lib/device/network';
import type { Atlas, MapBase } from '@/lib/domain/region/atlas';
import { packBoundaries, packedBoundariesSchema, unpackBoundaries } from '@/lib/domain/region/packing';

import { onReconnect, useOnline } from './connection';
import { loadGeography } from './load-geography';
import { useService } from './service';

const PATIENCE_MS = 4000;

const keptBoundaries = kept('boundaries', z.object({ etag: z.string().optional(), packed: packedBoundariesSchema }));

const useStore = create<{ atlas: Atlas | null; etag?: string }>(() => ({ atlas: null }));

let refreshing: Promise<void> | null = null;

async function adoptServerBoundaries(): Promise<void> {
  const fetched = await fetchBoundaries(useStore.getState().etag);
  if (!fetched) return;
  const { atlasOf } = await loadGeography();
  const { boundaries, etag } = fetched;
  useStore.setState({ atlas: atlasOf(boundaries), etag });
  if (!keptBoundaries.write({ etag, packed: packBoundaries(boundaries) })) keptBoundaries.clear();
}

/** Never rejects: the boundaries that the app has stand. */
function refreshBoundaries(): void {
  refreshing ??= adoptServerBoundaries()
    .catch(() => undefined)
    .finally(() => (refreshing = null));
}

/** On the server's boundaries as last fetched, or else the bundled ones. Null if the web app can't fetch even those. */
export async function loadAtlas(): Promise<Atlas | null> {
  const geography = await loadGeography().catch(() => null);
  if (geography && !useStore.getState().atlas) {
    const copy = keptBoundaries.read();
    useStore.setState({ atlas: geography.atlasOf(copy ? unpackBoundaries(copy.packed) : undefined), etag: copy?.etag });
    refreshBoundaries();
  }
  return useStore.getState().atlas;
}

/** Waits a little for boundaries that are on their way, for a decision that the server must agree with. */
export async function settledAtlas(): Promise<Atlas | null> {
  await Promise.race([refreshing, new Promise((resolve) => setTimeout(resolve, refreshing ? PATIENCE_MS : 0))]);
  return useStore.getState().atlas;
}

function renew(): void {
  if (useStore.getState().atlas) refreshBoundaries();
  else void loadAtlas();
}

onReconnect(renew);
watchForeground(renew);

export function useAtlas(): Atlas | null {
  useEffect(() => void loadAtlas(), []);
  return useStore((state) => state.atlas);
}

export function useMapBase(): MapBase {
  const atlas = useAtlas();
  const styleUrl = useService((state) => state.info?.mapStyleUrl ?? null);
  const online = useOnline();
  return useMemo(() => ({ atlas, styleUrl, online }), [atlas, styleUrl, online]);
}
