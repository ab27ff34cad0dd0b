import { append } from '../../model/groups';
import { NONE } from '../../model/schedule';
import type { TableFile } from '../csv/table-file';
import { railwayRoutes } from '../fares/builder';
import type { FaresReading } from '../fares/source-files';

/** The short names by which the feed's routes speak of operators, with their two-letter codes. */
const OPERATOR_CODES: Record<string, string> = {
  AVANTI: 'VT',
  AVANTIWC: 'VT',
  AWC: 'VT',
  CROSSCNTRY: 'XC',
  CROSSCOUNTRY: 'XC',
  GRANDCTRL: 'GC',
  LNER: 'GR',
  LUMO: 'LD',
  NORTHERN: 'NT',
  SCOTRAIL: 'SR',
  TPE: 'TP',
};

/** A train's unique id, with which the national timetable begins its `trip_id`. */
const TRAIN_ID = /^[A-Z]\d{5}(?!\d)/;

const lettersOf = (name: string): string => name.toUpperCase().replace(/[^A-Z]/g, '');

interface Operator {
  id: string;
  name: string;
  code: string | null;
}

export interface RailReading extends FaresReading {
  /** By extension, in capitals. */
  files: Map<string, TableFile>;
  railway: Railway;
  /** Nothing that ends before this day matters. */
  firstDay: number;
}

/** One timetable's trains, as the fares feed names them and their stations and operators. */
export class Railway {
  readonly routes: number[];
  /** The stops that trains call at, by their station's three-letter CRS code. */
  readonly stopsByCode = new Map<string, number[]>();
  readonly stopsWithNoCode: number[] = [];
  readonly tripsByTrainId = new Map<string, number[]>();
  readonly operators: Operator[];

  constructor({ schedule, feed }: FaresReading) {
    const { routes, trips, calls, stops, agencies } = schedule;
    const isOurs = railwayRoutes(schedule).map((isRailway, route) => isRailway && routes[route].feed === feed);
    this.routes = [...routes.keys()].filter((route) => isOurs[route]);
    this.operators = [...new Set(this.routes.map((route) => agencies[routes[route].agency]))].map((agency) => {
      const codes = [agency.nationalCode ?? '', agency.operatorId.slice(agency.operatorId.indexOf(':') + 1)];
      const code = codes.map((each) => /^=?([A-Z]{2})$/.exec(each)?.[1]).find(Boolean) ?? null;
      return { id: agency.operatorId, name: agency.name, code: code ?? OPERATOR_CODES[lettersOf(agency.name)] ?? null };
    });

    const called = new Set<number>();
    for (let trip = 0; trip < trips.count; trip++) {
      if (!isOurs[trips.route[trip]]) continue;
      const trainId = TRAIN_ID.exec(trips.id[trip])?.[0];
      if (trainId) append(this.tripsByTrainId, trainId, trip);
      for (let call = 0; call < trips.callCount[trip]; call++) called.add(calls.stop[trips.firstCall[trip] + call]);
    }
    for (const stop of called) {
      const own = [stop, stops.parent[stop]].filter((each) => each !== NONE);
      const code = own.flatMap((each) => [stops.code[each], stops.id[each]]).find((each) => /^[A-Z]{3}$/i.test(each));
      if (code) append(this.stopsByCode, code.toUpperCase(), stop);
      else this.stopsWithNoCode.push(stop);
    }
  }

  /** Those that may have one of some codes, so an operator with none is among them. */
  operatorsThatMayBe(codes: readonly string[]): string[] {
    return this.operators.filter(({ code }) => code === null || codes.includes(code)).map(({ id }) => id);
  }

  operatorsNamed(name: string): Operator[] {
    const letters = lettersOf(name);
    const wanted = OPERATOR_CODES[letters] ?? letters;
    return this.operators.filter(
      (operator) => operator.code === wanted || (letters.length > 3 && lettersOf(operator.name).startsWith(letters)),
    );
  }
}
