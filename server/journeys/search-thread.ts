import { workerData } from 'piscina';

import { Planner } from '../planning/planner';
import type { PlanningData } from '../planning/planning-data';
import type { PlanningContext } from '../planning/request';
import { openSnapshot, type Snapshot } from '../snapshot';
import type { PostedTask } from './search-pool';
import { answer, type SearchReply } from './search-task';
import { SharedValueReader } from './shared-value';

const planner = new Planner(openSnapshot(workerData as Snapshot<{ planning: PlanningData }>).planning);
const live = new SharedValueReader<PlanningContext['live']>();
const hire = new SharedValueReader<PlanningContext['hire']>();

export default function run({ task, context }: PostedTask): SearchReply {
  return answer(task, planner, { ...context, live: live.read(context.live), hire: hire.read(context.hire) });
}
