import type { Clause, Validity } from '../../model/fares';
import { append } from '../../model/groups';
import { NONE } from '../../model/schedule';
import type { Locations, Station } from './locations';
import type { RailReading } from './railway';
import { InForce, readRecords } from './records';

const ANY_ROUTE = '00000';
const NO_LIMIT = /^(ANY PERMITTED|\.?)$/;
const ONE_OPERATOR = /^(?:(.+) ONLY|ONLY (.+))$/;
const BY_WAY_OF = /^(?<not>NOT )?(?:VIA )?(?<place>.+)$/;
/** Words about operators, which a route's list of stations leaves out. */
const ABOUT_OPERATORS = /&|\bONLY?\b|\bCONN|\bEXCL|\bAP\b/;

/** What a route code allows. It holds on the way back too. */
interface RouteRule extends Validity {
  terms: string[];
}

interface Passing {
  stations: Station[];
  isExcluded: boolean;
}

/** Sixteen letters seldom hold a name, so it may be a town's, a CRS code, or short of some letters, as MTHR is. */
function stationsNamed(all: readonly Station[], name: string): Station[] {
  const shortened = new RegExp(`^${[...name.replace(/[^A-Z]/g, '')].join('[A-Z]*')}[A-Z]*$`);
  const exact = all.filter((station) => station.name === name || station.crs === name);
  const inTown = all.filter((station) => station.name.startsWith(`${name} `));
  const alike = all.filter((station) => shortened.test(station.name));
  return exact.length > 0 ? exact : inTown.length > 0 ? inTown : alike.length === 1 ? alike : [];
}

/** Null where it cannot be judged. */
function passingRule(reading: RailReading, locations: Locations, passings: readonly Passing[]): RouteRule | null {
  const { builder, railway, schedule } = reading;
  const { stops } = schedule;
  const rule: RouteRule = { needs: [], bars: [], terms: [] };
  for (const { stations, isExcluded } of passings) {
    const known = stations.filter(({ crs }) => locations.areaOfCrs(crs) !== NONE);
    if (known.length === 0) return null;
    const called = known.map(({ crs }) => railway.stopsByCode.get(crs)?.[0] ?? NONE);
    const clauses: Clause[] = known.map(({ crs }) => ({ kind: 'calls_in', area: locations.areaOfCrs(crs) }));
    // A timetable does not say where a train runs without calling, so doubt counts against the ticket either way.
    if (isExcluded)
      for (const stop of called) clauses.push({ kind: 'may_pass', lat: stops.lat[stop], lon: stops.lon[stop] });
    (isExcluded ? rule.bars : rule.needs).push(builder.addCondition(clauses));
    const names = called.map((stop) => stops.name[stops.parent[stop] === NONE ? stop : stops.parent[stop]]);
    rule.terms.push(`${isExcluded ? 'Not' : 'Only'} by way of ${names.join(' or ')}.`);
  }
  return rule;
}

function operatorRule({ builder, railway }: RailReading, name: string): RouteRule | null {
  const named = railway.operatorsNamed(name);
  if (named.length === 0) return null;
  const operatorIds = railway.operators.filter((operator) => !named.includes(operator)).map(({ id }) => id);
  const terms = [`Only on ${named.map((operator) => operator.name).join(' or ')} trains.`];
  return { needs: [], bars: [builder.addCondition([{ kind: 'operator', operatorIds }])], terms };
}

export interface RouteCodes {
  /** Null for a route that cannot be judged on this timetable. */
  ruleOf(code: string): RouteRule | null;
  describe(code: string): string;
}

/** Reads the routes (RTE). One that lists no stations has only its description to say what it allows. */
export async function readRouteCodes(reading: RailReading, locations: Locations): Promise<RouteCodes> {
  const descriptions = new InForce<string>(reading.firstDay);
  const listed = new Map<string, { nlc: string; crs: string; isExcluded: boolean }[]>();
  await readRecords(reading.files.get('RTE'), (record) => {
    record.checkIsRefresh();
    const [code, lastDay] = [record.text(2, 5), record.day(7, 'end date')];
    if (record.choice(1, 'RL', 'record type') === 'R')
      descriptions.add(code, lastDay, record.text(31, 16).toUpperCase());
    else if (lastDay >= reading.firstDay) {
      const isExcluded = record.choice(25, 'IE', 'include or exclude marker') === 'E';
      append(listed, code, { nlc: record.text(18, 4), crs: record.text(22, 3), isExcluded });
    }
  });

  const judge = (code: string): RouteRule | null => {
    const description = descriptions.get(code)?.replace(/^[+*] ?/, '') ?? (code === ANY_ROUTE ? '' : null);
    if (description === null) return null;
    const passings = (listed.get(code) ?? []).map(({ nlc, crs, isExcluded }) => {
      const isMeant = (station: Station): boolean => station.crs === crs || [station.nlc, station.group].includes(nlc);
      return { stations: locations.stations.filter(isMeant), isExcluded };
    });
    const operator = ONE_OPERATOR.exec(description);
    if (!operator && ABOUT_OPERATORS.test(description)) return null;
    if (!operator && passings.length === 0 && !NO_LIMIT.test(description)) {
      const { not, place = '' } = BY_WAY_OF.exec(description)?.groups ?? {};
      passings.push({ stations: stationsNamed(locations.stations, place), isExcluded: Boolean(not) });
    }
    const rule = passingRule(reading, locations, passings);
    if (!operator || !rule) return rule;
    const only = operatorRule(reading, operator[1] ?? operator[2]);
    return only && { needs: rule.needs, bars: [...rule.bars, ...only.bars], terms: [...rule.terms, ...only.terms] };
  };
  const rules = new Map<string, RouteRule | null>();
  return {
    ruleOf: (code) => (rules.has(code) ? rules : rules.set(code, judge(code))).get(code) ?? null,
    describe: (code) => descriptions.get(code) ?? code,
  };
}
