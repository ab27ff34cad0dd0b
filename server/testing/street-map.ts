import { join } from 'node:path';

import { type LatLon, METRES_PER_DEGREE, distanceM, metresPerDegreeOfLongitude } from '@/lib/domain/geo';

import type { Tags } from '../feeds/osm/pbf-blocks';
import { readStreets } from '../network/read-streets';
import type { StreetMode } from '../model/streets/street-mode';
import { buildStreetData } from '../routing/streets/street-data';
import type { StreetRoute } from '../routing/streets/street-route';
import { StreetRouter } from '../routing/streets/street-router';
import { type OsmElement, encodeOsm } from './osm-pbf';
import { scratchFolder } from './scratch-folder';

const CORNER = { lat: 55.6, lon: -2.8 };
const ROW_M = 200;
/** Letters are drawn four columns apart, so blocks are square. */
const COLUMN_M = ROW_M / 4;

function tagsOf(text: string): Tags {
  return Object.fromEntries(text.split(', ').map((pair) => pair.split('=')));
}

/**
 * A map drawn as letters. A feature's key is a node (`B`), a way (`ABC`) or a turn restriction (`AB B BE`), and its
 * value is the tags: `highway=primary, oneway=yes`.
 */
export class StreetMap {
  readonly points: Record<string, LatLon> = {};
  readonly elements: OsmElement[];

  constructor(drawing: string, features: Record<string, string>) {
    drawing.split('\n').forEach((line, row) => {
      for (const { 0: letter, index } of line.matchAll(/\S/g)) {
        this.points[letter] = {
          lat: CORNER.lat - (row * ROW_M) / METRES_PER_DEGREE,
          lon: CORNER.lon + (index * COLUMN_M) / metresPerDegreeOfLongitude(CORNER.lat),
        };
      }
    });
    const keys = Object.keys(features);
    // Beyond 2³², as real ones are.
    const idOf = (key: string): number => (key.length === 1 ? 2 ** 33 + key.charCodeAt(0) : keys.indexOf(key) + 1);
    const nodes = Object.entries(this.points).map(([letter, point]): OsmElement => {
      return { type: 'node', id: idOf(letter), ...point, tags: features[letter] ? tagsOf(features[letter]) : {} };
    });
    const others = keys
      .filter((key) => key.length > 1)
      .map((key): OsmElement => {
        const common = { id: idOf(key), tags: tagsOf(features[key]) };
        if (!key.includes(' ')) return { ...common, type: 'way', refs: [...key].map(idOf) };
        const members = key.split(' ').map((member, at, all) => ({
          type: member.length === 1 ? ('node' as const) : ('way' as const),
          ref: idOf(member),
          role: at === 0 ? 'from' : at === all.length - 1 ? 'to' : 'via',
        }));
        return { ...common, type: 'relation', tags: { type: 'restriction', ...common.tags }, members };
      });
    this.elements = [...nodes, ...others];
  }

  /** Writes it as a PBF file that lasts until the test ends. */
  file(elements = this.elements): string {
    return join(scratchFolder({ 'map.osm.pbf': Buffer.concat([...encodeOsm(elements)]) }), 'map.osm.pbf');
  }

  async load(...[path = this.file(), options]: Partial<Parameters<typeof readStreets>>): Promise<LoadedMap> {
    const router = new StreetRouter(buildStreetData(null, (await readStreets(path, options)).graph));
    const route: LoadedMap['route'] = (mode, [from, to]) => router.route(mode, this.points[from], this.points[to]);
    return { router, route, via: (mode, ends) => this.spell(route(mode, ends)) };
  }

  private spell(route: StreetRoute | null): string {
    if (!route || route.estimated) return route ? 'estimate' : 'none';
    const letters = Object.keys(this.points);
    const passed = route
      .path()
      .map(([lat, lon]) => letters.find((letter) => distanceM(this.points[letter], { lat, lon }) < 1) ?? '');
    return passed.join('').replace(/(.)\1+/g, '$1');
  }
}

interface LoadedMap {
  router: StreetRouter;
  /** Between two letters: `route('walk', 'AF')`. */
  route(mode: StreetMode, ends: string): StreetRoute | null;
  /** The letters that the route passes, or "estimate", or "none". */
  via(mode: StreetMode, ends: string): string;
}
