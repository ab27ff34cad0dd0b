import { Fragment, type ReactElement } from 'react';

/**
 * Keys a map's children, given in layers, so that none is ever inserted before another: a layer whose members change is
 * added afresh, with all that follow it. Android's map overwrites the child at the place of an insertion, and Apple's
 * stacks overlays in the order that they came. So put first the layers that change least.
 */
export function appendOnly(layers: readonly (readonly ReactElement[])[]): ReactElement[] {
  const members = layers.map((layer) => layer.map(({ key }) => key));
  return layers.map((layer, at) => <Fragment key={JSON.stringify(members.slice(0, at + 1))}>{layer}</Fragment>);
}
