import { createHash } from 'node:crypto';

import { append } from '../../model/groups';
import { NONE } from '../../model/schedule';
import { railwayRoutes } from '../fares/builder';
import type { FaresReading } from '../fares/source-files';
import { note } from '../import-report';
import { childOf, type Document, type Element, findAll, textOf } from './document';
import { type Described, Unusable } from './terms';

/** Without its codespace, such as `noc:` or `atco:`. */
function codeIn(key: string): string {
  return key
    .slice(key.lastIndexOf(':') + 1)
    .trim()
    .toUpperCase();
}

function operatorCode(document: Document, reference: Element): string {
  return textOf(document.resolve(reference), 'PublicCode').toUpperCase() || codeIn(reference.key);
}

/** The operator that a file is about, which some name only in a frame's id or in the request that it answers. */
export function publisherOf(document: Document): string {
  const { root } = document;
  const [frame] = findAll([root], /^CompositeFrame$/);
  const [operator] = findAll([root], /^Operator(Ref)?$/).filter(({ key }) => /^noc:/i.test(key));
  return (
    /^epd:UK:([A-Z0-9]+):/i.exec(frame?.key ?? '')?.[1].toUpperCase() ??
    (operator ? operatorCode(document, operator) : '')
  );
}

/** The parts of a ticket's rules that grant access, or that withhold it. */
export function accessRules({ rules }: Described, isGranted: boolean): (Element | undefined)[] {
  const withholds = (assignment: Element): boolean =>
    /cannot/.test(childOf(assignment, 'TypeOfAccessRightAssignmentRef')?.key ?? '') ||
    textOf(assignment, 'ValidityParameterGroupingType') === 'NOT' ||
    textOf(assignment, 'ValidityParameterAssignmentType') === 'NE';
  return findAll(rules, /^GenericParameterAssignment$/)
    .filter((assignment) => withholds(assignment) !== isGranted)
    .map((assignment) => childOf(assignment, 'validityParameters'));
}

export interface Served {
  routes: number[];
  /** Names the operators and lines, and is the same in each direction's file. */
  lineKey: string;
  /** The ids of the lines, which may tell the directions apart. Empty for a whole operator's ticket. */
  lineIds: string[];
}

/** One timetable's routes and stops, as NeTEx names them: by national operator code, line number and ATCO code. */
export class BusNetwork {
  private readonly routesByOperator = new Map<string, number[]>();
  private readonly stopsByCode = new Map<string, number>();
  private readonly areas = new WeakMap<Element, number>();
  private readonly reported = new Set<string>();

  constructor(private readonly reading: FaresReading) {
    const { schedule, feed } = reading;
    const { routes, agencies, stops } = schedule;
    const isRailway = railwayRoutes(schedule);
    for (const [index, route] of routes.entries()) {
      const { nationalCode, operatorId } = agencies[route.agency];
      if (route.feed === feed && !isRailway[index])
        append(this.routesByOperator, codeIn(nationalCode ?? operatorId), index);
    }
    for (const column of [stops.code, stops.id]) {
      column.forEach(
        (code, stop) => code && stops.feed[stop] === feed && this.stopsByCode.set(code.toUpperCase(), stop),
      );
    }
  }

  /** Says once that the timetable lacks something. */
  lacks(what: string, example: string): void {
    if (this.reported.has(what + example)) return;
    this.reported.add(what + example);
    note(
      this.reading.report.skipped,
      this.reading.label,
      `${what} that the timetable lacks`,
      `${example}`.slice(0, 100),
    );
  }

  routesOf(described: Described): Served {
    const { document, tariff, product } = described;
    const [granted, withheld] = [true, false].map((isGranted) => accessRules(described, isGranted));
    const named = [...granted, ...(tariff?.children ?? []).filter(({ name }) => name.endsWith('Ref'))];
    const groups = document.resolveAll(named, 'GroupOfOperators');
    const references = [
      findAll([...granted, ...groups], /^OperatorRef$/),
      findAll([...named, childOf(product, 'OperatorRef')], /^OperatorRef$/),
    ];
    const codes = (references.find((some) => some.length > 0) ?? []).map((each) => operatorCode(document, each));
    const operators = codes.length > 0 ? [...new Set(codes)] : [publisherOf(document)];

    const linesIn = (roots: (Element | undefined)[]): Element[] =>
      findAll([...roots, ...document.resolveAll(roots, 'GroupOfLines|Network')], /^LineRef$/);
    const lines = linesIn(named);
    if (lines.length === 0 && findAll(named, /^GroupOfLinesRef$/).length > 0)
      throw new Unusable('tickets for lines that are in no file');
    const excluded = linesIn(withheld).flatMap((line) => this.routesOfLine(document, line, operators));
    const routes =
      lines.length > 0
        ? lines.flatMap((line) => this.routesOfLine(document, line, operators))
        : this.routesOfAll(operators);
    const kept = [...new Set(routes)].filter((route) => !excluded.includes(route)).sort((a, b) => a - b);
    return { routes: kept, lineKey: kept.join(), lineIds: [...new Set(lines.map(({ key }) => key))].sort() };
  }

  /** The timetable's stops in a zone, or the one that a stop's reference names. */
  stopsIn(zone: Element): number[] {
    const references = zone.name.includes('StopPoint') ? [zone] : findAll([childOf(zone, 'members')], /StopPointRef$/);
    return references.flatMap(({ key }) => {
      const stop = this.stopsByCode.get(codeIn(key));
      if (stop === undefined) this.lacks('stops', codeIn(key));
      return stop ?? [];
    });
  }

  /** `NONE` for a zone with no stop in the timetable. Files repeat their zones, so equal ones are one area. */
  areaOf(zone: Element): number {
    let area = this.areas.get(zone);
    if (area === undefined) this.areas.set(zone, (area = this.areaOfStops(this.stopsIn(zone))));
    return area;
  }

  areaOfStops(stops: readonly number[]): number {
    if (stops.length === 0) return NONE;
    const { builder, label } = this.reading;
    const area = builder.area(
      label,
      createHash('sha1')
        .update(Int32Array.from(new Set(stops)).sort())
        .digest('base64'),
    );
    for (const stop of stops) builder.putInArea(stop, area);
    return area;
  }

  private routesOfAll(operators: readonly string[]): number[] {
    for (const code of operators)
      if (!this.routesByOperator.has(code)) this.lacks('operators', code || 'none is named');
    return operators.flatMap((code) => this.routesByOperator.get(code) ?? []);
  }

  private routesOfLine(document: Document, reference: Element, operators: readonly string[]): number[] {
    const line = document.resolve(reference);
    const operator = childOf(line, 'OperatorRef');
    const codes = operator ? [operatorCode(document, operator)] : operators;
    const number =
      textOf(line, 'PublicCode') || textOf(line, 'Name') || reference.key.replace(/^(.*:|Line_)|[@_].*$/g, '');
    // A line with a brand is written "332|Nottsbus Connect".
    const names = [number, ...number.split('|')].map((name) => name.trim().toUpperCase());
    const own = this.routesOfAll(codes);
    const { routes } = this.reading.schedule;
    const found = names
      .map((name) => own.filter((route) => routes[route].name.toUpperCase() === name))
      .find((some) => some.length > 0);
    if (!found && own.length > 0) this.lacks('lines', `${codes.join('/')} ${number}`);
    return found ?? [];
  }
}
