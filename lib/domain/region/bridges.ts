import type { LatLon } from '../geo';

export interface Bridge {
  name: string;
  /** Always in the region. */
  from: LatLon;
  to: LatLon;
  /** How much of the deck, counted from `from`, is in the region. */
  insideShare: number;
}

function bridge(name: string, from: [number, number], to: [number, number], insideShare = 1): Bridge {
  return { name, from: { lat: from[0], lon: from[1] }, to: { lat: to[0], lon: to[1] }, insideShare };
}

/** The long crossings, shore to shore. Their ends are model-labelled, and good to about 100 m. */
export const BRIDGES: readonly Bridge[] = [
  bridge('Forth Bridge', [55.9895, -3.384], [56.0105, -3.3928]),
  bridge('Forth Road Bridge', [55.9895, -3.4036], [56.0135, -3.4048]),
  bridge('Queensferry Crossing', [55.9915, -3.4215], [56.0155, -3.4062]),
  bridge('Kincardine Bridge', [56.0615, -3.7345], [56.0683, -3.7212]),
  bridge('Clackmannanshire Bridge', [56.0645, -3.7415], [56.0775, -3.7312]),
  bridge('Tay Road Bridge', [56.4448, -2.9325], [56.4595, -2.9655], 0.5),
  bridge('Tay Bridge', [56.4228, -2.9785], [56.4525, -2.9985], 0.5),
];
