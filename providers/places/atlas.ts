import { focusManager, queryOptions, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';

import { fetchBoundaries } from '@/lib/api/region';
import { boundariesFile } from '@/lib/device/kept-files';
import type { MapBase } from '@/lib/domain/map-base';
import type { Atlas } from '@/lib/domain/region/atlas';
import { packBoundaries, unpackBoundaries } from '@/lib/domain/region/packing';

import { useOnline } from '../server/connection';
import { PUBLIC, queryClient, refresh } from '../server/query-client';
import { useServiceInfo } from '../server/service';
import { loadGeography } from './load-geography';

const PATIENCE_MS = 4000;

/** On the server's boundaries as last fetched, or else the bundled ones. */
const atlasQuery = queryOptions({
  queryKey: [PUBLIC, 'atlas'],
  staleTime: Infinity,
  structuralSharing: false,
  async queryFn() {
    const { atlasOf } = await loadGeography();
    const copy = boundariesFile.read();
    return { atlas: atlasOf(copy ? unpackBoundaries(copy.packed) : undefined), etag: copy?.etag };
  },
});

/** Replaces the atlas when the server's boundaries have changed. */
const boundariesQuery = queryOptions({
  queryKey: [PUBLIC, 'boundaries'],
  refetchOnMount: false,
  async queryFn() {
    const fetched = await fetchBoundaries((await queryClient.query(atlasQuery)).etag);
    if (!fetched) return null;
    const { boundaries, etag } = fetched;
    queryClient.setQueryData(atlasQuery.queryKey, { atlas: (await loadGeography()).atlasOf(boundaries), etag });
    if (!boundariesFile.write({ etag, packed: packBoundaries(boundaries) })) boundariesFile.clear();
    return null;
  },
});

/** Null if the web app can't fetch even the bundled boundaries. */
export async function loadAtlas(): Promise<Atlas | null> {
  return (await queryClient.query(atlasQuery).catch(() => null))?.atlas ?? null;
}

/** Waits a little for boundaries that are on their way, for a decision that the server must agree with. */
export async function settledAtlas(): Promise<Atlas | null> {
  if (queryClient.isFetching(boundariesQuery)) {
    await Promise.race([refresh(boundariesQuery), new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
  }
  return loadAtlas();
}

export function useAtlas(): Atlas | null {
  useQuery({ ...boundariesQuery, notifyOnChangeProps: [] });
  return useQuery(atlasQuery).data?.atlas ?? null;
}

export function useMapBase(): MapBase {
  const atlas = useAtlas();
  const { mapStyleUrl: styleUrl = null, tiles = null } = useServiceInfo() ?? {};
  const online = useOnline();
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const inSight = useIsFocused() && inForeground;
  return useMemo(() => ({ atlas, styleUrl, tiles, online, inSight }), [atlas, styleUrl, tiles, online, inSight]);
}
