import { expect, it } from 'vitest';

import { seededRandom } from '@/bench/row';

import { allParts, audit } from '../testing/bookings/audit';
import { Rig } from '../testing/bookings/rig';
import { Simulation } from '../testing/bookings/simulation';

const BOOKINGS = Number(process.env.SIMULATED_BOOKINGS ?? 20);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const WAVE = 20;
/** What happens depends on the order of concurrent steps, so a run that has missed one of these goes on until it has. */
const MUST_HAPPEN = [
  'ended confirmed',
  'restart',
  'callback lost',
  'call unanswered',
  'kind: mixed',
  'pence transferred',
  'last rescue made',
  'a rescue failed halfway',
  ...(BOOKINGS >= 500 ? ['own-checkout order trimmed', 'rebooked after a whole cancellation'] : []),
];
const MOST_BOOKINGS = BOOKINGS + 10 * WAVE;

it(
  `keeps money and tickets right over ${BOOKINGS} troubled bookings`,
  { timeout: MOST_BOOKINGS * 10_000 },
  async () => {
    const rig = await Rig.start();
    const simulation = new Simulation(rig, seededRandom(SEED));
    const count = simulation.count.bind(simulation);
    let ownCheckoutParts = 0;
    const unseen = (): string[] => MUST_HAPPEN.filter((what) => !simulation.tally[what]);
    for (let done = 0; done < (unseen().length > 0 ? MOST_BOOKINGS : BOOKINGS); done += WAVE) {
      const wave = await simulation.wave(WAVE);
      for (const attempt of wave) {
        const booking = await audit(rig, attempt, wave, count).catch(async (error: Error) => {
          throw new Error(await rig.desk.answer({ command: 'booking', reference: attempt.acknowledgedIds[0] }), {
            cause: error,
          });
        });
        const [{ status, rescue }, parts] = [booking, allParts(booking)];
        if (rescue) count(`last rescue ${rescue.status}`);
        const undone = booking.formerParts.filter((part) => part.status === 'failed');
        if (undone.length > 0) count('a rescue failed halfway');
        if (undone.some(({ paidPence }) => paidPence > 0)) count('a rescue failed once it was paid for');
        const own = parts.filter(({ paidTo }) => paidTo === 'operator').length;
        count(`ended ${status}`);
        count(`kind: ${own === parts.length ? 'own checkout' : own > 0 ? 'mixed' : 'hosted'}`);
        ownCheckoutParts += own;
      }
      expect(await rig.desk.answer({ command: 'owed' })).toBe('Nothing is owed.');
      rig.mails.length = 0;
    }
    expect(await rig.instance.standIns.orders(), 'orders that belong to no booking').toHaveLength(ownCheckoutParts);
    await rig.stop();

    if (process.env.SIMULATED_BOOKINGS) console.table(Object.fromEntries(Object.entries(simulation.tally).sort()));
    expect(unseen()).toEqual([]);
  },
);
