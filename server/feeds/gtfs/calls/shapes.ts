import { note, tally } from '../../import-report';
import type { Reading, Run, Shape } from '../feed';
import { isRealPosition } from '../stop-positions';
import { readExtraRows } from '../tables';
import { SequencedRows } from './sequenced-rows';

/** Reads the shapes that the runs follow, and no others. */
export async function readShapes(reading: Reading, runs: readonly Run[]): Promise<Map<string, Shape>> {
  const { archive, report } = reading;
  const file = archive.nameOf('shapes.txt');
  const ids = [...new Set(runs.map((run) => run.shapeId))].filter((id) => id !== '');
  const shapes = new Map<string, Shape>();
  if (ids.length === 0) return shapes;

  const groups = new Map(ids.map((id, group) => [id, group]));
  const point = new Int32Array(2);
  const rows = new SequencedRows(file, ids.length, point.length);
  await readExtraRows(reading, 'shapes.txt', (table) => {
    const id = table.column('shape_id');
    const latColumn = table.column('shape_pt_lat');
    const lonColumn = table.column('shape_pt_lon');
    const sequence = table.column('shape_pt_sequence');
    const groupOfRow = id.cached(() => groups.get(id.required()));
    return () => {
      const group = groupOfRow();
      if (group === undefined) return;
      const lat = latColumn.number();
      const lon = lonColumn.number();
      if (!isRealPosition(lat, lon)) return note(report.skipped, file, 'points with no usable position', id.text());
      point[0] = Math.round(lat * 1e6);
      point[1] = Math.round(lon * 1e6);
      rows.add(group, sequence.integer(), point);
    };
  });

  ids.forEach((id, group) => {
    const { values: shape } = rows.inSequence(group);
    if (shape.length > point.length) shapes.set(id, shape);
    else note(report.mended, file, 'missing shapes, by drawing from stop to stop', id);
  });
  tally(report.read, file, 'shapes', shapes.size);
  return shapes;
}
