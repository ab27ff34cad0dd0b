import type { OutlookRequest } from '@/lib/domain/journey/outlook';
import type { JourneyQuery, OpenRequest } from '@/lib/domain/journey/query';

import type { Planner } from '../planning/planner';
import type { PlanningContext } from '../planning/request';
import { Refusal } from '../refusal';
import { signedJson } from './signature';

export type SearchTask =
  { query: JourneyQuery; signingKey: string } | { open: OpenRequest; signingKey: string } | { outlook: OutlookRequest };

/** A finished HTTP reply, so that the main thread has only to send it. */
export interface SearchReply {
  status: number;
  json: string;
}

export function answer(task: SearchTask, planner: Planner, context: PlanningContext): SearchReply {
  try {
    if ('outlook' in task) return { status: 200, json: JSON.stringify(planner.outlook(task.outlook, context)) };
    if ('open' in task) return { status: 200, json: signedJson(planner.open(task.open, context), task.signingKey) };
    const options = planner.search(task.query, context).map((option) => signedJson(option, task.signingKey));
    return { status: 200, json: `[${options.join(',')}]` };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, json: JSON.stringify(error.body) };
  }
}
