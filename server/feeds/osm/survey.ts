import type { WayRules } from '../../model/streets/street-ways';
import { IdIndex, hashOfId } from './id-index';
import { type OsmWay, visitElements } from './pbf-blocks';
import { type Unplaced, placeOf } from './place-kinds';
import { type MappedRestriction, restrictionsOf } from './restrictions';
import { WayLabeller } from './way-labels';
import { wayRulesOf } from './way-rules';

export type Clip = (lat: number, lon: number) => boolean;

/** What a file's ways and relations say. Nodes are numbered by `nodeIds`, and have no positions yet. */
export interface Survey {
  nodeIds: IdIndex;
  wayIds: IdIndex;
  /** A way's nodes are `nodes[firstPoint[way]]` up to `nodes[firstPoint[way + 1]]`. */
  firstPoint: number[];
  nodes: number[];
  rulesOfWay: number[];
  rules: WayRules[];
  labelOfWay: number[];
  labeller: WayLabeller;
  restrictions: MappedRestriction[];
  /** Each lies at the mean of its nodes. */
  places: { place: Unplaced; nodes: number[] }[];
  blocksWithNodes: Set<number>;
}

const FILTER_BITS_LOG2 = 28;
const NODES_PER_AREA = 6;

/** Which nodes lie inside the clip, in 32 MB for a file of any size. It may say yes of one that does not. */
class InsideFilter {
  private readonly bits = new Uint8Array(2 ** (FILTER_BITS_LOG2 - 3));

  add(id: number): void {
    const bit = hashOfId(id) >>> (32 - FILTER_BITS_LOG2);
    this.bits[bit >>> 3] |= 1 << (bit & 7);
  }

  mayHold(id: number): boolean {
    const bit = hashOfId(id) >>> (32 - FILTER_BITS_LOG2);
    return (this.bits[bit >>> 3] & (1 << (bit & 7))) !== 0;
  }
}

/** The first of two passes. Ways that lie outside `clip` are dropped as they go by. */
export async function surveyWays(
  path: string,
  clip: Clip | undefined,
  onProgress: (share: number) => void,
): Promise<Survey> {
  const survey: Survey = {
    nodeIds: new IdIndex(),
    wayIds: new IdIndex(),
    firstPoint: [0],
    nodes: [],
    rulesOfWay: [],
    rules: [],
    labelOfWay: [],
    labeller: new WayLabeller(),
    restrictions: [],
    places: [],
    blocksWithNodes: new Set(),
  };
  const inside = clip && new InsideFilter();
  const rulesByKey = new Map<string, number>();

  // Some exports put ways before nodes, and then nothing is known to be outside yet.
  const isOutside = (refs: number[]): boolean =>
    inside !== undefined &&
    survey.blocksWithNodes.size > 0 &&
    !refs.some((id, at) => at > 0 && inside.mayHold(id) && inside.mayHold(refs[at - 1]));

  const addWay = ({ id, refs, tags }: OsmWay): void => {
    if (!tags || refs.length < 2 || isOutside(refs)) return;
    const rules = wayRulesOf(tags);
    const place = placeOf(tags, rules !== null && tags.highway !== undefined);
    if (place) {
      const stride = Math.ceil(refs.length / NODES_PER_AREA);
      const sample = rules ? [refs[refs.length >> 1]] : refs.filter((_, at) => at > 0 && at % stride === 0);
      survey.places.push({ place, nodes: sample.map((ref) => survey.nodeIds.add(ref)) });
    }
    if (!rules || survey.wayIds.add(id) < survey.rulesOfWay.length) return;
    const key = JSON.stringify(rules);
    const index = rulesByKey.get(key) ?? survey.rules.push(rules) - 1;
    rulesByKey.set(key, index);
    survey.rulesOfWay.push(index);
    survey.labelOfWay.push(survey.labeller.labelOf(tags));
    for (const ref of refs) survey.nodes.push(survey.nodeIds.add(ref));
    survey.firstPoint.push(survey.nodes.length);
  };

  await visitElements(path, {
    withTags: { node: false, way: true, relation: true },
    onProgress,
    visit(element, block) {
      if (element.type === 'way') return addWay(element);
      if (element.type === 'relation') return void survey.restrictions.push(...restrictionsOf(element));
      survey.blocksWithNodes.add(block);
      if (clip?.(element.lat, element.lon)) inside?.add(element.id);
    },
  });
  return survey;
}
