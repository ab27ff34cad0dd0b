import type { TypedAhead } from './type-ahead';

const NOTHING: TypedAhead = { text: '', entered: false };
let held = NOTHING;

function hold(event: KeyboardEvent): void {
  const { key } = event;
  // The traveller has gone elsewhere, or the field never came.
  if (key === 'Tab' || key === 'Escape' || event.target instanceof HTMLInputElement) return void takeKeys();
  if (event.ctrlKey || event.metaKey) return;
  if (key === 'Enter') held = { ...held, entered: held.text !== '' };
  else if (key === 'Backspace') held = { text: held.text.slice(0, -1), entered: false };
  else if (key.length === 1) held = { text: held.text + key, entered: false };
  else return;
  event.preventDefault();
  event.stopPropagation();
}

/** Keeps the keys from here on for the next screen's field, as that screen takes time to fetch and draw. */
export function holdKeys(first = ''): void {
  held = { text: first, entered: false };
  addEventListener('keydown', hold, true);
}

export function takeKeys(): TypedAhead {
  const typed = held;
  held = NOTHING;
  removeEventListener('keydown', hold, true);
  return typed;
}
