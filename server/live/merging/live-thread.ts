import { workerData } from 'piscina';

import { MAX_MESSAGE_BYTES } from '../../feeds/live/unpacked';
import { readSource } from '../../feeds/source';
import { DAY_SEC } from '../../model/service-day';
import { layOut } from '../../routing/transit/runs/runs-cache';
import { SharedValueWriter } from '../../shared-value';
import { openSnapshot } from '../../snapshot';
import { Overlay } from '../overlay/overlay';
import type { SearchData } from '../overlay/search-live';
import { type Delivery, Merger } from './merger';
import type { Order, Published, ThreadData } from './merger-thread';

/** Enough for a journey that is under way, and for any search that starts within a day. */
const LAID_OUT_SEC = { before: DAY_SEC / 4, after: 2.5 * DAY_SEC };

const { timetable, footpaths } = openSnapshot(workerData as ThreadData).planning;
const merger = new Merger(timetable.schedule, footpaths.walk);
const writer = new SharedValueWriter<SearchData>();

function publish(now: number): Published {
  const state = merger.state(now);
  const current = merger.extended ?? timetable;
  const overlay = new Overlay(current.schedule, timetable.schedule.trips.count, state.overlay, now);
  const laidOut = layOut(current, overlay, now - LAID_OUT_SEC.before, now + LAID_OUT_SEC.after);
  return { ...state, forSearches: writer.write({ overlay: state.overlay, laidOut, laidOutAt: now }) };
}

async function fetchAndRead({ location, now, ...from }: Order): Promise<string | undefined> {
  const askedAt = performance.now();
  const bytes = await readSource(location, MAX_MESSAGE_BYTES);
  return merger.read({ ...from, bytes, now: now + Math.floor((performance.now() - askedAt) / 1000) });
}

export default function run(task: Order | Delivery | number): Promise<string | undefined> | Published {
  if (typeof task === 'number') return publish(task);
  return 'location' in task ? fetchAndRead(task) : merger.read(task);
}
