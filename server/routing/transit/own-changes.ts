import type { ChangeRule } from './request';
import type { Changes, Timetable } from './timetable/timetable';

function changesBy({ nodes }: Timetable, usual: Changes, rule: ChangeRule, isMirrored: boolean): Changes {
  const own = {
    first: new Int32Array(usual.first.length),
    toNode: usual.toNode.slice(),
    seconds: usual.seconds.slice(),
    walkSec: usual.walkSec.slice(),
  };
  let count = 0;
  for (let node = 0; node < nodes.count; node++) {
    for (let change = usual.first[node]; change < usual.first[node + 1]; change++) {
      const [here, there] = [nodes.stop[node], nodes.stop[usual.toNode[change]]];
      const usualSec = usual.walkSec[change];
      const walkSec = isMirrored ? rule.walkSec(there, here, usualSec) : rule.walkSec(here, there, usualSec);
      if (walkSec === Infinity) continue;
      own.toNode[count] = usual.toNode[change];
      own.seconds[count] = usual.seconds[change] - usualSec + walkSec + rule.extraSec;
      own.walkSec[count++] = walkSec;
    }
    own.first[node + 1] = count;
  }
  return own;
}

/** The changes on each side of a timetable. */
export type ChangesBothWays = Record<'forward' | 'mirrored', Changes>;

/** The timetable's changes, as someone with this rule makes them. */
export function ownChanges(timetable: Timetable, rule: ChangeRule): ChangesBothWays {
  return {
    forward: changesBy(timetable, timetable.forward.changes, rule, false),
    mirrored: changesBy(timetable, timetable.mirrored.changes, rule, true),
  };
}
