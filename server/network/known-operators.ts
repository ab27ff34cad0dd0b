import type { KnownOperator } from '../operators/hosted/firms';
import type { PlanningData } from '../planning/planning-data';

/** Everyone who runs a service in the network, by `operatorId`. */
export function knownOperators({ timetable, flex, services }: PlanningData): Map<string, KnownOperator> {
  const known = new Map<string, KnownOperator>();
  for (const { operatorId, name } of timetable.schedule.agencies) known.set(operatorId, { name, hasPickups: false });
  for (const { id, name } of services.hire) known.set(id, { name, hasPickups: false });
  const onDemand = flex.flatMap(({ trips }) => trips.map(({ operator }) => operator));
  for (const { id, name } of [...services.taxis, ...onDemand]) known.set(id, { name, hasPickups: true });
  return known;
}
