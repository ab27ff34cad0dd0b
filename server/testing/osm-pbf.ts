import { deflateSync } from 'node:zlib';

import { PbfWriter } from 'pbf';

import type { OsmNode, OsmRelation, OsmWay } from '../feeds/osm/pbf-blocks';

export type OsmElement = OsmNode | OsmWay | OsmRelation;

const ELEMENTS_PER_BLOCK = 8000;
const MEMBER_TYPES = ['node', 'way', 'relation'];

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function deltas(values: number[]): number[] {
  return values.map((value, at) => value - (values[at - 1] ?? 0));
}

function framed(type: string, content: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content, { level: 1 }));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

/** The elements are all of one type. */
function dataBlock(elements: OsmElement[]): Buffer {
  const strings = new Map([['', 0]]);
  const indexOf = (text = ''): number => strings.get(text) ?? strings.set(text, strings.size).size - 1;

  const denseNodes = (nodes: OsmNode[]): Uint8Array =>
    message((pbf) => {
      pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
      pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
      pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
      const tags = nodes.flatMap((node) => [
        ...Object.entries(node.tags ?? {})
          .flat()
          .map(indexOf),
        0,
      ]);
      pbf.writePackedVarint(10, tags);
    });
  const wayOrRelation = (element: OsmWay | OsmRelation): Uint8Array =>
    message((pbf) => {
      pbf.writeVarintField(1, element.id);
      pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(indexOf));
      pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(indexOf));
      if (element.type === 'way') return pbf.writePackedSVarint(8, deltas(element.refs));
      const [roles, refs, types] = [
        element.members.map(({ role }) => indexOf(role)),
        element.members.map(({ ref }) => ref),
        element.members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
      ];
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, deltas(refs));
      pbf.writePackedVarint(10, types);
    });

  const group = message((pbf) => {
    const nodes = elements.filter((element) => element.type === 'node');
    if (nodes.length > 0) pbf.writeBytesField(2, denseNodes(nodes));
    for (const element of elements) {
      if (element.type !== 'node') pbf.writeBytesField(element.type === 'way' ? 3 : 4, wayOrRelation(element));
    }
  });
  const table = message((pbf) => strings.forEach((_, text) => pbf.writeStringField(1, text)));
  const block = message((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
  return framed('OSMData', block);
}

/** The bytes of an OpenStreetMap PBF file, a block at a time, with the elements in the order given. */
export function* encodeOsm(elements: Iterable<OsmElement>): Generator<Buffer> {
  const features = ['OsmSchema-V0.6', 'DenseNodes'];
  const header = message((pbf) => features.forEach((feature) => pbf.writeStringField(4, feature)));
  yield framed('OSMHeader', header);
  let block: OsmElement[] = [];
  for (const element of elements) {
    if (block.length === ELEMENTS_PER_BLOCK || (block.length > 0 && block[0].type !== element.type)) {
      yield dataBlock(block);
      block = [];
    }
    block.push(element);
  }
  if (block.length > 0) yield dataBlock(block);
}
