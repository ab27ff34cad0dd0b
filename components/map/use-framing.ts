import { useEffect, useEffectEvent, useRef } from 'react';

import { distanceM, type LatLon } from '@/lib/domain/geo';

import { frameAround, framedMarkers, frameOf, holds } from './framing';
import type { Frame, MapProps } from './map-props';

/** A position drifts by this much between fixes. */
const SAME_PLACE_M = 100;

export interface Camera {
  show(frame: Frame): void;
}

interface Framing {
  onMoved: (view: Frame, byTraveller: boolean) => void;
  onResized: () => void;
}

/** Keeps the content in view, but leaves a map that the traveller has moved alone until a new marker is out of sight. */
export function useFraming(props: MapProps, camera: Camera | null): Framing {
  const chosenView = useRef<Frame | null>(null);
  const shown = useRef<LatLon[]>([]);
  const frame = frameOf(props);
  const markers = framedMarkers(props);

  const onContentChange = useEffectEvent(() => {
    const view = chosenView.current;
    const added = markers.filter((at) => !shown.current.some((old) => distanceM(old, at) < SAME_PLACE_M));
    shown.current = markers;
    if (view && props.fit === 'region' && added.every((at) => holds(view, at))) return;
    chosenView.current = null;
    camera?.show(frame);
  });
  const content = JSON.stringify([frame, props.fit === 'region' && markers]);
  useEffect(() => onContentChange(), [camera, content]);

  const onCloseUp = useEffectEvent((points: readonly LatLon[]) => {
    chosenView.current = frameAround(points);
    camera?.show(chosenView.current);
  });
  const { closeUp } = props;
  useEffect(() => closeUp && onCloseUp(closeUp), [closeUp]);

  return {
    onMoved: (view, byTraveller) => {
      if (byTraveller || chosenView.current) chosenView.current = view;
      props.onView?.(view);
    },
    onResized: () => (chosenView.current ? undefined : camera?.show(frame)),
  };
}
