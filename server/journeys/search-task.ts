import type { Leg, UnsignedOption } from '@/lib/domain/journey/journey';
import type { OutlookRequest } from '@/lib/domain/journey/outlook';
import type { JourneyQuery, OpenRequest } from '@/lib/domain/journey/query';
import type { ChoicesRequest, OpenOuting, OutingQuery } from '@/lib/domain/outing/outing';

import type { UnsignedOuting } from '../planning/outings/outings';
import type { Planner } from '../planning/planner';
import type { PlanningContext } from '../planning/request';
import { Refusal } from '../refusal';
import { type Sales, withSales } from './sales';
import { signedJson } from './signature';

type ForSigning =
  | { query: JourneyQuery }
  | { open: OpenRequest }
  | { outings: OutingQuery }
  | { outing: OpenOuting }
  | { choices: ChoicesRequest };

export type SearchTask = (ForSigning & { signingKey: string; sales?: Sales }) | { outlook: OutlookRequest };

/** A finished HTTP reply, so that the main thread has only to send it. */
export interface SearchReply {
  status: number;
  json: string;
  /** Of a search: each mode and operator among its results. */
  offered?: Pick<Leg, 'mode' | 'operatorId'>[];
}

function offeredIn(options: readonly UnsignedOption[]): SearchReply['offered'] {
  const legs = options.flatMap((option) => option.legs);
  return [...new Map(legs.map(({ mode, operatorId }) => [`${mode} ${operatorId}`, { mode, operatorId }])).values()];
}

export function answer(task: SearchTask, planner: Planner, context: PlanningContext): SearchReply {
  try {
    if ('outlook' in task) return { status: 200, json: JSON.stringify(planner.outlook(task.outlook, context)) };
    const signed = (option: UnsignedOption): string =>
      signedJson(task.sales ? withSales(option, task.sales) : option, task.signingKey);
    const signedOuting = ({ out, back, ...rest }: UnsignedOuting): string =>
      `{"out":${signed(out)},"back":${signed(back)},${JSON.stringify(rest).slice(1)}`;

    if ('open' in task) return { status: 200, json: signed(planner.open(task.open, context)) };
    if ('outing' in task) return { status: 200, json: signedOuting(planner.outings(context).open(task.outing)) };
    if ('choices' in task) {
      const choices = planner.outings(context).choices(task.choices);
      const each = choices.map(
        ({ journey, price }) => `{"journey":${signed(journey)},"price":${JSON.stringify(price)}}`,
      );
      return { status: 200, json: `[${each.join(',')}]` };
    }
    if ('outings' in task) {
      const outings = planner.outings(context).search(task.outings);
      const offered = offeredIn(outings.flatMap(({ out, back }) => [out, back]));
      return { status: 200, json: `[${outings.map(signedOuting).join(',')}]`, offered };
    }
    const options = planner.search(task.query, context);
    return { status: 200, json: `[${options.map(signed).join(',')}]`, offered: offeredIn(options) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, json: JSON.stringify(error.body) };
  }
}
