import { workerData } from 'piscina';

import { PostedLiveReader } from '../live/overlay/search-live';
import { Planner } from '../planning/planner';
import type { PlanningData } from '../planning/planning-data';
import type { PlanningContext } from '../planning/request';
import { SharedValueReader } from '../shared-value';
import { openSnapshot, type Snapshot } from '../snapshot';
import type { PostedTask } from './search-pool';
import { answer, type SearchReply } from './search-task';

const { planning } = openSnapshot(workerData as Snapshot<{ planning: PlanningData }>);
const planner = new Planner(planning);
const posted = new PostedLiveReader(planning.timetable.schedule);
const hire = new SharedValueReader<PlanningContext['hire']>();

export default function run({ task, context }: PostedTask): SearchReply {
  const { live, timetable } = posted.read(context.live);
  return answer(task, planner.on(timetable), { ...context, live, hire: hire.read(context.hire) });
}
