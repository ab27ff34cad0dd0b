import { ANY_AREA, type Clause, type DateBand } from '../../model/fares';
import { append } from '../../model/groups';
import { NONE } from '../../model/schedule';
import { EVERY_DAY, inHours, MONDAY_TO_FRIDAY, starting } from '../fares/times';
import type { Locations } from './locations';
import type { RailReading } from './railway';
import { type FixedRecord, readRecords } from './records';

const WAYS = ['O', 'R'] as const;
type Way = (typeof WAYS)[number];

/** The conditions of one restriction code. Each list is empty where there is none. */
export interface Restriction {
  bars: number[];
  backBars: number[];
  /** The times when a railcard's minimum fare applies, out and back. */
  minimums: number[];
  backMinimums: number[];
  allowsChanges: boolean;
  /** The railway's own words for the way out. It may give none. */
  words: string;
}

/** Where a railcard is barred, or has a restriction of its own. A blank stands for any. */
interface RailcardLimit {
  ticketCode: string;
  routeCode: string;
  originCrs: string;
  restrictionCode: string;
  isBan: boolean;
}

export interface Restrictions {
  /** Null for a code that the feed lacks. */
  of(code: string): Restriction | null;
  railcardLimits: Map<string, RailcardLimit[]>;
  /** The conditions under which a ticket is not sold on a route. */
  daysOff(ticketCode: string, routeCode: string): number[];
}

interface TimeRecord {
  /** Of its own dates and operators. */
  key: string;
  way: Way;
  startSec: number;
  endSec: number;
  event: string;
  crs: string;
  isMinimumFare: boolean;
}

/** The restrictions file (RST). Keys begin with C or F, for the current set or the one to come, and then the code. */
class RestrictionFile {
  /** The first day of the set to come. */
  futureDay = Infinity;
  readonly headers = new Map<
    string,
    { listsValidTrains: Record<Way, boolean> } & Pick<Restriction, 'allowsChanges' | 'words'>
  >();
  readonly times = new Map<string, TimeRecord[]>();
  readonly trains = new Map<string, { key: string; way: Way; trainId: string }[]>();
  readonly bands = new Map<string, DateBand[]>();
  readonly operators = new Map<string, string[]>();
  readonly railcardLimits = new Map<string, RailcardLimit[]>();
  readonly daysOff = new Map<string, { set: string; routeCode: string; band: DateBand }[]>();

  add(record: FixedRecord): void {
    record.checkIsRefresh();
    const [type, key] = [record.text(1, 2), record.text(3, 3)];
    const wayAt = (at: number): Way => record.choice(at, 'OR', 'outward or return marker') as Way;
    if (type === 'RD' && key.startsWith('F')) this.futureDay = record.day(4, 'start date');
    else if (type === 'RH') {
      const listsValidTrains = { O: record.letter(136) === 'P', R: record.letter(137) === 'P' };
      const allowsChanges = record.choice(138, 'YN', 'change marker') === 'Y';
      this.headers.set(key, { listsValidTrains, allowsChanges, words: record.text(36, 50) });
    } else if (type === 'TR') {
      append(this.times, key, {
        key: record.text(3, 8),
        way: wayAt(10),
        startSec: secondsAt(record, 11),
        endSec: secondsAt(record, 15) + 60,
        event: record.choice(19, 'ADV', 'arrival or departure marker'),
        crs: record.text(20, 3),
        isMinimumFare: record.letter(25) === 'Y',
      });
    } else if (type === 'SR')
      append(this.trains, key, { key: record.text(3, 10), way: wayAt(12), trainId: record.text(6, 6) });
    else if (type === 'HD') append(this.bands, key, bandAt(record, 6));
    else if (type === 'TD') append(this.bands, record.text(3, 8), bandAt(record, 11));
    else if (type === 'SD') append(this.bands, record.text(3, 10), bandAt(record, 13));
    else if (type === 'TT') append(this.operators, record.text(3, 8), record.text(11, 2));
    else if (type === 'CA' && record.letter(7) === 'I') {
      append(this.daysOff, record.text(4, 3), { set: key[0], routeCode: record.text(8, 5), band: bandAt(record, 14) });
    } else if (type === 'RR') {
      append(this.railcardLimits, record.text(4, 3), {
        ticketCode: record.text(11, 3),
        routeCode: record.text(14, 5),
        originCrs: record.text(19, 3),
        restrictionCode: record.text(22, 2),
        isBan: record.letter(24) === 'Y',
      });
    }
  }

  /** A band, kept to the days on which its set is in force. */
  within(set: string, band: DateBand): DateBand {
    return set === 'F' ? { ...band, firstDay: this.futureDay } : { ...band, lastDay: this.futureDay - 1 };
  }
}

function secondsAt(record: FixedRecord, at: number): number {
  const time = record.number(at, 4, 'time');
  if (time > 2400 || time % 100 > 59) throw record.invalid(at, 4, 'time', 'a time of day');
  return Math.floor(time / 100) * 3600 + (time % 100) * 60;
}

function bandAt(record: FixedRecord, at: number): DateBand {
  let weekdays = 0;
  for (let day = 0; day < 7; day++) if (record.choice(at + 8 + day, 'YN', 'day marker') === 'Y') weekdays |= 1 << day;
  const [fromMonthDay, toMonthDay] = [record.number(at, 4, 'first date'), record.number(at + 4, 4, 'last date')];
  return { ...EVERY_DAY, fromMonthDay, toMonthDay, weekdays };
}

function restrictionOf(
  reading: RailReading,
  locations: Locations,
  file: RestrictionFile,
  code: string,
): Restriction | null {
  const { railway, builder } = reading;
  const sets = ['C', 'F'].filter((set) => file.headers.has(set + code));
  if (sets.length === 0) return null;

  function clausesOf(set: string, way: Way, isMinimumFare: boolean): Clause[] {
    const daysOf = (key: string): DateBand[] => {
      const bands = file.bands.get(key) ?? file.bands.get(set + code) ?? [MONDAY_TO_FRIDAY];
      return sets.length === 1 ? bands : bands.map((band) => file.within(set, band));
    };
    const times = (file.times.get(set + code) ?? []).filter((time) => time.way === way);
    const clauses = times.flatMap((time): Clause[] => {
      const area = time.crs === '' ? ANY_AREA : locations.areaOfCrs(time.crs);
      if (area === NONE || time.isMinimumFare !== isMinimumFare) return [];
      const ends = time.crs === '' ? (['start', 'end'] as const) : (['boarding', 'alighting'] as const);
      const codes = file.operators.get(time.key);
      const operatorIds = codes ? railway.operatorsThatMayBe(codes) : null;
      const clause = starting(daysOf(time.key), { at: ends[time.event === 'A' ? 1 : 0], area, operatorIds });
      return inHours(clause, time.startSec, time.endSec);
    });

    const trains = (file.trains.get(set + code) ?? []).filter((train) => train.way === way);
    if (isMinimumFare || trains.length === 0) return clauses;
    // Trains that are let off a restriction are not followed up, so a ticket that is good on them alone is not offered.
    if (file.headers.get(set + code)?.listsValidTrains[way])
      return times.length > 0 ? clauses : [starting([EVERY_DAY])];
    return clauses.concat(
      trains.flatMap(({ key, trainId }): Clause[] => {
        if (railway.tripsByTrainId.size === 0) return [starting(daysOf(key))];
        const trips = railway.tripsByTrainId.get(trainId);
        return trips ? [{ kind: 'trip', trips: new Set(trips), days: daysOf(key) }] : [];
      }),
    );
  }

  const [bars, backBars, minimums, backMinimums] = [false, true].flatMap((isMinimumFare) =>
    WAYS.map((way) => {
      const clauses = sets.flatMap((set) => clausesOf(set, way, isMinimumFare));
      return clauses.length === 0 ? [] : [builder.addCondition(clauses)];
    }),
  );
  const allowsChanges = sets.every((set) => file.headers.get(set + code)?.allowsChanges);
  return {
    bars,
    backBars,
    minimums,
    backMinimums,
    allowsChanges,
    words: file.headers.get(sets[0] + code)?.words ?? '',
  };
}

export async function readRestrictions(reading: RailReading, locations: Locations): Promise<Restrictions> {
  const file = new RestrictionFile();
  await readRecords(reading.files.get('RST'), (record) => file.add(record));
  const none = { bars: [], backBars: [], minimums: [], backMinimums: [], allowsChanges: true, words: '' };
  const known = new Map<string, Restriction | null>([['', none]]);
  return {
    of: (code) =>
      (known.has(code) ? known : known.set(code, restrictionOf(reading, locations, file, code))).get(code) ?? null,
    railcardLimits: file.railcardLimits,
    daysOff(ticketCode, routeCode) {
      const own = (file.daysOff.get(ticketCode) ?? []).filter((days) => ['', routeCode].includes(days.routeCode));
      const bands = own.map(({ set, band }) => file.within(set, band));
      return bands.length === 0 ? [] : [reading.builder.addCondition([starting(bands)])];
    },
  };
}
