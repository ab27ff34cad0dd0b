import { stat } from 'node:fs/promises';
import { basename } from 'node:path';

import type { Place } from '@/lib/domain/places/place';

import { NONE } from '../../model/schedule';
import { E7, type StreetWays } from '../../model/streets/street-ways';
import { FeedError, unreadable } from '../feed-error';
import { type ImportReport, emptyReport, tally } from '../import-report';
import type { ReadProgress } from '../zip/archive';
import { obstaclesAt } from './access';
import { visitElements } from './pbf-blocks';
import { placeOf } from './place-kinds';
import { type Clip, type Survey, surveyWays } from './survey';

export interface OsmOptions {
  /** The coverage area. Streets are cut at its edge. */
  clip?: Clip;
  onProgress?: (progress: ReadProgress) => void;
}

export interface Osm {
  ways: StreetWays;
  places: Place[];
  report: ImportReport;
}

interface Nodes extends Pick<StreetWays, 'latE7' | 'lonE7' | 'obstacles'> {
  /** 0 for a node that the file lacks, or that lies outside the clip. */
  found: Uint8Array;
  places: Place[];
}

/** How much of the reading the first pass is. */
const SURVEY_SHARE = 0.6;
/** A street is mapped in many ways, and named once in each square of this size. */
const SAME_STREET_DEGREES = 0.01;

async function readNodes(
  path: string,
  { nodeIds, blocksWithNodes }: Survey,
  clip: Clip | undefined,
  onProgress: (share: number) => void,
): Promise<Nodes> {
  const [latE7, lonE7] = [new Int32Array(nodeIds.count), new Int32Array(nodeIds.count)];
  const [obstacles, found] = [new Uint8Array(nodeIds.count), new Uint8Array(nodeIds.count)];
  const places: Place[] = [];
  await visitElements(path, {
    withTags: { node: true, way: false, relation: false },
    wants: (block) => blocksWithNodes.has(block),
    onProgress,
    visit(element) {
      if (element.type !== 'node') return;
      const { id, lat, lon, tags } = element;
      if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180) || clip?.(lat, lon) === false) return;
      const place = tags && placeOf(tags, false);
      if (place) places.push({ ...place, lat, lon });
      const node = nodeIds.indexOf(id);
      if (node === NONE) return;
      latE7[node] = Math.round(lat * E7);
      lonE7[node] = Math.round(lon * E7);
      obstacles[node] = tags ? obstaclesAt(tags) : 0;
      found[node] = 1;
    },
  });
  return { latE7, lonE7, obstacles, found, places };
}

/** Cuts each way where its nodes are missing, so that no street jumps a gap. */
function joinUp(survey: Survey, { latE7, lonE7, obstacles, found }: Nodes): StreetWays {
  const nodes = new Int32Array(survey.nodes.length);
  const firstPoint = [0];
  const rulesOfWay: number[] = [];
  const labelOfWay: number[] = [];
  const firstPiece = new Int32Array(survey.rulesOfWay.length + 1);
  let count = 0;
  survey.rulesOfWay.forEach((rules, way) => {
    const end = survey.firstPoint[way + 1];
    for (let point = survey.firstPoint[way]; point <= end; point++) {
      const node = survey.nodes[point];
      const start = firstPoint[firstPoint.length - 1];
      if (point < end && found[node]) {
        if (count === start || nodes[count - 1] !== node) nodes[count++] = node;
      } else if (count - start < 2) {
        count = start;
      } else {
        firstPoint.push(count);
        rulesOfWay.push(rules);
        labelOfWay.push(survey.labelOfWay[way]);
      }
    }
    firstPiece[way + 1] = rulesOfWay.length;
  });

  const piecesOf = (wayId: number): number[] => {
    const way = survey.wayIds.indexOf(wayId);
    const length = way === NONE ? 0 : firstPiece[way + 1] - firstPiece[way];
    return Array.from({ length }, (_, at) => firstPiece[way] + at);
  };
  const restrictions = survey.restrictions
    .map(({ mode, only, wayIds, viaNodeId }) => {
      const viaNode = viaNodeId === null ? null : survey.nodeIds.indexOf(viaNodeId);
      return { mode, only, ways: wayIds.map(piecesOf), viaNode };
    })
    .filter(({ ways }) => ways.every((pieces) => pieces.length > 0));
  return {
    latE7,
    lonE7,
    obstacles,
    nodes: nodes.subarray(0, count),
    firstPoint: Int32Array.from(firstPoint),
    rulesOfWay: Int32Array.from(rulesOfWay),
    rules: survey.rules,
    labelOfWay: Int32Array.from(labelOfWay),
    names: [...survey.labeller.names.keys()],
    restrictions,
  };
}

function placesOfWays({ places }: Survey, { latE7, lonE7, found }: Nodes): Place[] {
  const distinct = new Map<string, Place>();
  for (const { place, nodes } of places) {
    const known = nodes.filter((node) => found[node]);
    if (known.length === 0) continue;
    const [lat, lon] = [latE7, lonE7].map(
      (values) => known.reduce((sum, at) => sum + values[at], 0) / known.length / E7,
    );
    const square = [lat, lon].map((degrees) => Math.round(degrees / SAME_STREET_DEGREES));
    distinct.set(`${square} ${place.kind} ${place.name}`, { ...place, lat, lon });
  }
  return [...distinct.values()];
}

async function readWays(path: string, options: OsmOptions): Promise<{ ways: StreetWays; places: Place[] }> {
  const { size } = await stat(path).catch((error: unknown) => Promise.reject(unreadable(path, error)));
  const progress = (share: number): void =>
    options.onProgress?.({ file: basename(path), bytesRead: Math.round(share * size), totalBytes: size });
  const survey = await surveyWays(path, options.clip, (share) => progress(share * SURVEY_SHARE));
  const nodes = await readNodes(path, survey, options.clip, (share) =>
    progress(SURVEY_SHARE + share * (1 - SURVEY_SHARE)),
  );
  progress(1);
  return { ways: joinUp(survey, nodes), places: [...nodes.places, ...placesOfWays(survey, nodes)] };
}

/** The streets and named places of an OpenStreetMap PBF extract. A broken or empty one throws a `FeedError`. */
export async function readOsm(path: string, options: OsmOptions = {}): Promise<Osm> {
  const { ways, places } = await readWays(path, options);
  if (ways.rulesOfWay.length === 0) {
    throw new FeedError(path, null, `it has no streets${options.clip ? ' in the coverage area' : ''}`);
  }

  const report = emptyReport();
  const file = basename(path);
  tally(
    report.read,
    file,
    'turn restrictions for cars',
    ways.restrictions.filter(({ mode }) => mode === 'drive').length,
  );
  tally(report.read, file, 'named streets and places', places.length);
  return { ways, places, report };
}
