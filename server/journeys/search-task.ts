import type { Leg, UnsignedOption } from '@/lib/domain/journey/journey';
import type { OutlookRequest } from '@/lib/domain/journey/outlook';
import type { JourneyQuery, OpenRequest } from '@/lib/domain/journey/query';

import type { Planner } from '../planning/planner';
import type { PlanningContext } from '../planning/request';
import { Refusal } from '../refusal';
import { type Sales, withSales } from './sales';
import { signedJson } from './signature';

export type SearchTask =
  | (({ query: JourneyQuery } | { open: OpenRequest }) & { signingKey: string; sales?: Sales })
  | { outlook: OutlookRequest };

/** A finished HTTP reply, so that the main thread has only to send it. */
export interface SearchReply {
  status: number;
  json: string;
  /** Of a search: each mode and operator among its results. */
  offered?: Pick<Leg, 'mode' | 'operatorId'>[];
}

export function answer(task: SearchTask, planner: Planner, context: PlanningContext): SearchReply {
  try {
    if ('outlook' in task) return { status: 200, json: JSON.stringify(planner.outlook(task.outlook, context)) };
    const signed = (option: UnsignedOption): string =>
      signedJson(task.sales ? withSales(option, task.sales) : option, task.signingKey);
    if ('open' in task) return { status: 200, json: signed(planner.open(task.open, context)) };
    const options = planner.search(task.query, context);
    const legs = options.flatMap((option) => option.legs);
    const offered = new Map(legs.map(({ mode, operatorId }) => [`${mode} ${operatorId}`, { mode, operatorId }]));
    return { status: 200, json: `[${options.map(signed).join(',')}]`, offered: [...offered.values()] };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, json: JSON.stringify(error.body) };
  }
}
