import type { Preferences } from '@/lib/domain/journey/preferences';

import { Allowed } from '../../model/schedule';
import { WALK_KMH } from '../../model/streets/speeds';
import { footpathSec } from '../../routing/streets/footpaths';
import type { ChangeRule } from '../../routing/transit/request';
import type { PlanningData } from '../planning-data';
import { MINUTE_SEC } from '../time';

const KMH = { slow: 3.2, normal: WALK_KMH, fast: 6 };
const MOST_KEPT = 32;

/** How someone with these preferences gets about on foot. */
export interface Walker {
  streets: 'walk' | 'step_free';
  /** Their time for a walk, over the usual. */
  pace: number;
  /** Absent for those who change as the timetable assumes. */
  changeRule?: ChangeRule;
  canUse(stop: number): boolean;
}

function walkerFor({ timetable, footpaths }: PlanningData, preferences: Preferences): Walker {
  const { stepFree, maxWalkMin, walkSpeed, extraChangeMin } = preferences;
  const pace = WALK_KMH / KMH[walkSpeed ?? 'normal'];
  const canUse = (stop: number): boolean => !stepFree || timetable.schedule.stops.wheelchair[stop] !== Allowed.no;
  const walkSec: ChangeRule['walkSec'] = (from, to, usualSec) => {
    // A change with no footpath is inside a station, or is the feed's own. Nothing is known of its steps.
    const plainSec = stepFree ? footpathSec(footpaths.walk, from, to) : Infinity;
    const detourSec = plainSec < Infinity ? Math.max(0, footpathSec(footpaths.step_free, from, to) - plainSec) : 0;
    const seconds = Math.ceil((usualSec + detourSec) * pace);
    return canUse(from) && canUse(to) && seconds <= MINUTE_SEC * (maxWalkMin ?? Infinity) ? seconds : Infinity;
  };
  const isUsual = !stepFree && !maxWalkMin && pace === 1 && !extraChangeMin;
  const changeRule = isUsual ? undefined : { walkSec, extraSec: MINUTE_SEC * (extraChangeMin ?? 0) };
  return { streets: stepFree ? 'step_free' : 'walk', pace, changeRule, canUse };
}

/** Gives like preferences the same walker, as the router keeps its changes by identity. */
export class Walkers {
  private readonly kept = new Map<string, Walker>();

  constructor(private readonly data: PlanningData) {}

  of(preferences: Preferences): Walker {
    const key = [
      preferences.stepFree,
      preferences.maxWalkMin,
      preferences.walkSpeed,
      preferences.extraChangeMin,
    ].join();
    if (this.kept.size > MOST_KEPT) this.kept.clear();
    const walker = this.kept.get(key) ?? walkerFor(this.data, preferences);
    this.kept.set(key, walker);
    return walker;
  }
}
