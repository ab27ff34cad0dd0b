import { afterAll, beforeEach } from 'vitest';

import type { OperatorSettings } from '../../operators/settings';
import { type Message, Rig } from './rig';

/** One rig for a file of tests, with its faults mended before each. */
export async function sharedRig(operators?: OperatorSettings[]): Promise<Rig> {
  const rig = await Rig.start(operators);
  beforeEach(async () => {
    rig.wire = rig.deliver;
    rig.risePence = 0;
    rig.instance.standIns.faults.clear();
    await rig.pass();
  });
  afterAll(() => rig.stop());
  return rig;
}

/** Takes matching messages off the wire, tells their sender that they arrived, and gives them to the test. */
export function divert(rig: Rig, matches: (message: Message) => boolean): Message[] {
  const taken: Message[] = [];
  rig.wire = async (message) => {
    if (!matches(message)) return rig.deliver(message);
    taken.push(message);
    return new Response(null, { status: 204 });
  };
  return taken;
}

/** Matching calls time out, either before they arrive or after they have taken effect. */
export function timeOut(rig: Rig, lost: 'request' | 'reply', matches: (message: Message) => boolean): void {
  rig.wire = async (message) => {
    if (!matches(message)) return rig.deliver(message);
    if (lost === 'reply') await rig.deliver(message);
    throw new Error('timed out');
  };
}
