export const STREET_MODES = ['walk', 'cycle', 'drive'] as const;
export type StreetMode = (typeof STREET_MODES)[number];

export function byMode<Value>(valueFor: (mode: StreetMode) => Value): Record<StreetMode, Value> {
  return { walk: valueFor('walk'), cycle: valueFor('cycle'), drive: valueFor('drive') };
}
