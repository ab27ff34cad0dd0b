import { append } from '../../model/groups';
import { NONE } from '../../model/schedule';
import { FeedError } from '../feed-error';
import { note, tally } from '../import-report';
import type { RailReading } from './railway';
import { codeOf, InForce, readRecords } from './records';

/** Of two fares, the one whose ends are named more exactly overrides the other. */
export const RANKS = { cluster: 0, group: 2, station: 3 };

export interface Station {
  crs: string;
  /** Its National Location Code, and that of the group that its fares are mostly set for. */
  nlc: string;
  group: string;
  name: string;
}

/** One end of a flow, as far as it holds stations of the timetable. A cluster's members come and go. */
export interface FlowEnd {
  area: number;
  rank: number;
  firstDay: number;
  lastDay: number;
}

export interface Locations {
  /** All that the feed has, whether or not the timetable does. */
  stations: Station[];
  /** By the `codeOf` a location or cluster. */
  ends: Map<number, FlowEnd[]>;
  /** The groups that fares are set for, and the stations that are in none. */
  stages: Set<number>;
  /** `NONE` for a station that the timetable lacks. */
  areaOfCrs(crs: string): number;
}

/** Reads the locations (LOC) and station clusters (FSC), and puts each stop in the areas that its fares are set for. */
export async function readLocations(reading: RailReading): Promise<Locations> {
  const { files, railway, builder, schedule, report, label, firstDay } = reading;
  const inForce = new InForce<Station>(firstDay);
  const groupsOfCrs = new Map<string, string[]>();
  await readRecords(files.get('LOC'), (record) => {
    record.checkIsRefresh();
    if (record.letter(1) === 'M' && record.day(9, 'end date') >= firstDay) {
      append(groupsOfCrs, record.text(24, 3), record.text(4, 4));
    }
    if (record.letter(1) !== 'L') return;
    const [nlc, crs, lastDay] = [record.text(36, 4), record.text(56, 3), record.day(9, 'end date')];
    if (crs && nlc)
      inForce.add(nlc, lastDay, { crs, nlc, group: record.text(69, 4) || nlc, name: record.text(40, 16) });
  });

  const ends = new Map<number, FlowEnd[]>();
  const stopsOfNlc = new Map<string, number[]>();
  const place = (code: string, stops: readonly number[], terms: Partial<FlowEnd>): number => {
    const end = { rank: RANKS.cluster, firstDay: -Infinity, lastDay: Infinity, ...terms };
    const area = builder.area(label, code, `${end.firstDay} ${end.lastDay}`);
    if (!ends.get(codeOf(code))?.some((known) => known.area === area)) append(ends, codeOf(code), { ...end, area });
    for (const stop of stops) builder.putInArea(stop, area);
    return area;
  };
  const stations = inForce.values();
  const stages = new Set<number>();
  const areas = new Map<string, number>();
  for (const { crs, nlc, group } of stations) {
    const stops = railway.stopsByCode.get(crs);
    if (!stops) continue;
    for (const code of new Set([nlc, group, ...(groupsOfCrs.get(crs) ?? [])])) {
      const area = place(code, stops, { rank: code === nlc ? RANKS.station : RANKS.group });
      if (code === nlc) areas.set(crs, area);
      if (code === group) stages.add(area);
      for (const stop of stops) append(stopsOfNlc, code, stop);
    }
  }

  await readRecords(files.get('FSC'), (record) => {
    record.checkIsRefresh();
    const [lastDay, start] = [record.day(9, 'end date'), record.day(17, 'start date')];
    const stops = stopsOfNlc.get(record.text(5, 4));
    if (!stops || lastDay < firstDay) return;
    place(record.text(1, 4), stops, { firstDay: start > firstDay ? start : -Infinity, lastDay });
  });

  const file = files.get('LOC')?.name ?? label;
  if (areas.size === 0) {
    const cause = "none of its stations is in the timetable, whose stop_code or stop_id must be a station's CRS code";
    throw new FeedError(file, null, cause);
  }
  tally(report.read, file, 'stations of the timetable', areas.size);
  const unknown = [...railway.stopsByCode].flatMap(([crs, [stop]]) => (areas.has(crs) ? [] : stop));
  for (const stop of [...unknown, ...railway.stopsWithNoCode]) {
    note(report.skipped, file, 'stations that it lacks, whose fares are unknown', schedule.stops.name[stop]);
  }
  return { stations, ends, stages, areaOfCrs: (crs) => areas.get(crs) ?? NONE };
}
