export const STREET_MODES = ['walk', 'cycle', 'drive'] as const;
export type StreetMode = (typeof STREET_MODES)[number];
