import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { distanceM } from '@/lib/domain/geo';
import type { AreaFeature, Lines, Polygons, Shape } from '@/lib/domain/region/boundaries';
import { COUNCIL_AREAS } from '@/lib/domain/region/council-area';

import { type Constituency, readConstituencies } from './constituencies';
import { cuts } from './cuts';
import { mapshaper, WORK_FOLDER } from './sources';

/** By the last two digits of each constituency's code. A cut overrides this for its part. */
const CONSTITUENCIES_OF: Record<string, number[]> = {
  'City of Edinburgh': [22, 23, 24, 25, 26],
  'East Lothian': [20],
  Falkirk: [28],
  Fife: [17, 36, 41, 49],
  Midlothian: [45],
  'Scottish Borders': [8],
  'West Lothian': [43, 44],
};

const CENTRE = { lat: 55.8, lon: -3.1 };
/** Takes in Glasgow, Perth, Dundee, Carlisle and Newcastle. */
const NEAR_M = 150_000;
/** Away from the region, an island with fewer corners than this is too small to draw. */
const LEAST_FAR_ISLAND = 400;

function feature(properties: object, coordinates: Polygons): object {
  return { type: 'Feature', properties, geometry: { type: 'MultiPolygon', coordinates } };
}

function isNear([lon, lat]: number[]): boolean {
  return distanceM(CENTRE, { lat, lon }) < NEAR_M;
}

function constituencyFeature({ code, polygons }: Constituency): object {
  const council = Object.keys(CONSTITUENCIES_OF).find((name) =>
    CONSTITUENCIES_OF[name].some((number) => code === `S${14_000_000 + number}`),
  );
  const least = Math.min(LEAST_FAR_ISLAND, Math.max(...polygons.map(([outer]) => outer.length)));
  const drawn = polygons.filter(([outer]) => outer.length >= least || isNear(outer[0]));
  const near = polygons.every(([outer]) => isNear(outer[0]));
  return feature({ code, part: council ?? (near ? 'near' : 'far') }, drawn);
}

function write(name: string, features: object[]): void {
  writeFileSync(join(WORK_FOLDER, name), JSON.stringify({ type: 'FeatureCollection', features }));
}

/** The shapes of one of mapshaper's outputs, by the part of the country that each is. */
function read(name: string): Map<string, Shape> {
  const { features } = JSON.parse(readFileSync(join(WORK_FOLDER, name), 'utf8')) as {
    features: { properties: { part: string }; geometry: Shape | { type: 'Polygon'; coordinates: number[][][] } }[];
  };
  return new Map(
    features.map(({ properties, geometry }) => [
      properties.part,
      {
        type: 'MultiPolygon',
        coordinates: geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
      },
    ]),
  );
}

function readLines(...names: string[]): Lines {
  type Geometry = Lines | { type: 'LineString'; coordinates: number[][] };
  const geometries = names.flatMap(
    (name) => (JSON.parse(readFileSync(join(WORK_FOLDER, name), 'utf8')) as { geometries: Geometry[] }).geometries,
  );
  return {
    type: 'MultiLineString',
    coordinates: geometries.flatMap((line) => (line.type === 'LineString' ? [line.coordinates] : line.coordinates)),
  };
}

function shapeOf(shapes: Map<string, Shape>, part: string): Shape {
  const shape = shapes.get(part);
  if (!shape) throw new Error(`The sources gave no shape for ${part}.`);
  return shape;
}

/** Everything is cut and simplified in one topology, so neighbours share their edges exactly. */
export function buildOutlines(): { areas: AreaFeature[]; land: Shape; waters: Shape; otherShores: Lines; cuts: Lines } {
  const britain = readConstituencies().filter(({ code }) => !code.startsWith('N'));
  write('britain.json', britain.map(constituencyFeature));
  write(
    'cuts.json',
    cuts().map(({ ring, constituency, council }) => feature({ constituency, council }, [[ring]])),
  );

  // The source is rounded to a grid of about 100 m. Smoothing takes out the staircase.
  mapshaper(`
    -i britain.json cuts.json combine-files -clean target=britain gap-width=0
    -union target=britain,cuts name=parts -filter !!code -each part=code==constituency?council:part
    -dissolve part gap-width=0 -smooth 50m no-corners no-prefilter
    -simplify dp variable interval={far:900,near:70}[part]||8 -clean gap-width=400m -filter-slivers min-area=6000 sliver-control=0
    -clean gap-width=400m
    -o parts.json precision=0.00001 format=geojson`);
  mapshaper(`-i parts.json -each part='land' -dissolve part gap-width=0 -o land.json format=geojson`);

  // An official file may leave out any dock or tidal river, so the waters take in the region's interior.
  // They keep well back from its land borders, but for a strip of shore, as no two surveys agree on a coast.
  mapshaper(`
    -i parts.json land.json combine-files
    -filter target=parts part=='near' + name=neighbours -buffer 30m
    -filter target=parts part!='near'&&part!='far' + name=reach -dissolve -buffer 2500m
    -erase source=land + name=shore -buffer 150m
    -filter target=parts part=='near' + name=borderland -buffer 4000m -erase source=shore
    -erase target=reach source=borderland -erase source=neighbours
    -each part='waters' -dissolve part -simplify dp interval=20 -filter-slivers min-area=10000
    -o waters.json precision=0.0001 format=geojson`);

  // A shore can be the nearer one only within twice the reach of the tidal sands.
  mapshaper(`
    -i parts.json land.json combine-files
    -filter target=parts part!='near'&&part!='far' + name=region -dissolve
    -buffer target=region 3500m + name=reach -buffer target=region 5m + name=own
    -lines target=land -clip source=reach -erase source=own -simplify dp interval=20
    -o other-shores.json precision=0.0001 format=geojson drop-table`);
  const cutFiles = cuts().map(({ constituency }) => {
    mapshaper(`
      -i britain.json cuts.json combine-files -filter target=britain code=='${constituency}'
      -filter target=cuts constituency=='${constituency}' -lines -clip source=britain
      -o ${constituency}.json precision=0.0001 format=geojson drop-table`);
    return `${constituency}.json`;
  });

  const parts = read('parts.json');
  return {
    areas: COUNCIL_AREAS.map((area) => ({ type: 'Feature', properties: area, geometry: shapeOf(parts, area.name) })),
    land: shapeOf(read('land.json'), 'land'),
    waters: shapeOf(read('waters.json'), 'waters'),
    otherShores: readLines('other-shores.json'),
    cuts: readLines(...cutFiles),
  };
}
