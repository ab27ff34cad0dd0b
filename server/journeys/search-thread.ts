import { workerData } from 'piscina';

import type { NetworkData } from '../network/build-network';
import { openSnapshot, type Snapshot } from '../network/snapshot';
import type { PlanningContext } from '../planning/context';
import { Planner } from '../planning/planner';
import { BulletinReader } from './bulletin';
import type { PostedTask } from './search-pool';
import { answer, type SearchReply } from './search-task';

const planner = new Planner(openSnapshot(workerData as Snapshot<NetworkData>).planning);
const live = new BulletinReader<PlanningContext['live']>();
const hire = new BulletinReader<PlanningContext['hire']>();

export default function run({ task, context }: PostedTask): SearchReply {
  return answer(task, planner, { ...context, live: live.read(context.live), hire: hire.read(context.hire) });
}
