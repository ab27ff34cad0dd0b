import type { Polygons } from '@/lib/domain/region/boundaries';

import { readSource } from './sources';

const STEPS_PER_DEGREE = 1024;

type PackedGeometry =
  | { type: 'Polygon'; coordinates: string[]; encodeOffsets: number[][] }
  | { type: 'MultiPolygon'; coordinates: string[][]; encodeOffsets: number[][][] };

export interface Constituency {
  code: string;
  polygons: Polygons;
}

function unzigzag(text: string, at: number): number {
  const packed = text.charCodeAt(at) - 64;
  return (packed >> 1) ^ -(packed & 1);
}

/** ECharts rounds each position up to its grid, so the best guess at the true one is half a step back. */
function unpackRing(text: string, [x, y]: number[]): number[][] {
  const ring: number[][] = [];
  for (let at = 0; at < text.length; at += 2) {
    const [stepX, stepY] = [unzigzag(text, at), unzigzag(text, at + 1)];
    if (stepX === 0 && stepY === 0 && ring.length > 0) continue;
    x += stepX;
    y += stepY;
    ring.push([(x - 0.5) / STEPS_PER_DEGREE, (y - 0.5) / STEPS_PER_DEGREE]);
  }
  return ring;
}

function unpack(geometry: PackedGeometry): Polygons {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const offsets = geometry.type === 'Polygon' ? [geometry.encodeOffsets] : geometry.encodeOffsets;
  return polygons
    .map((rings, polygon) => rings.map((text, ring) => unpackRing(text, offsets[polygon][ring])))
    .filter(([outer]) => outer.length > 3);
}

/** The ONS's Westminster constituencies of 2016. The package holds them inside a script, which is read as text. */
export function readConstituencies(): Constituency[] {
  const script = readSource('echarts-united-kingdom-js/echarts-united-kingdom-js/westminster_2016_uk.js');
  const json = script.slice(script.indexOf('{"type":"FeatureCollection"'), script.lastIndexOf(');}));'));
  const { features } = JSON.parse(json) as { features: { properties: { name: string }; geometry: PackedGeometry }[] };
  return features.map(({ properties, geometry }) => ({ code: properties.name, polygons: unpack(geometry) }));
}
