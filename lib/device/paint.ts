/** Settles once the browser has painted. React may run an effect before that, so heavy downloads wait here. */
export function nextPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
