import { basename } from 'node:path';

import { tally } from '../feeds/import-report';
import { type Osm, type OsmOptions, readOsm } from '../feeds/osm/read-osm';
import { STREET_MODES } from '../model/streets/street-mode';
import { buildStreetGraph } from '../routing/streets/graph/build-graph';
import type { StreetGraph } from '../routing/streets/graph/street-graph';

export type Streets = Omit<Osm, 'ways'> & { graph: StreetGraph };

/** An extract's streets as a graph to search, with how much of it joins up in the report. */
export async function readStreets(path: string, options?: OsmOptions): Promise<Streets> {
  const { ways, places, report } = await readOsm(path, options);
  const graph = buildStreetGraph(ways);
  for (const mode of STREET_MODES) {
    const { edges, component } = graph.modes[mode];
    const metres = component.reduce((sum, id, edge) => sum + (id > 0 ? edges.lengthM[edge] : 0), 0);
    tally(report.read, basename(path), `kilometres of connected streets to ${mode} on`, Math.round(metres / 1000));
  }
  return { graph, places, report };
}
