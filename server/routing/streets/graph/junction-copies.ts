import { type Ban, type OpenStreets, stepsAfter } from './turn-bans';

/** A step again, with a copy of a junction at one end or both. */
export interface Variant {
  step: number;
  from: number;
  to: number;
}

/**
 * Copies a junction for each way of arriving that is the start of a ban, as the Aho-Corasick automaton has a state for
 * each prefix of its words. A variant that leaves an original junction replaces its step. Bans that would leave no way
 * out of a junction are mapping slips, and are ignored there.
 */
export function copyJunctions(bans: Ban[], streets: OpenStreets, newJunction: () => number): Variant[] {
  const { tail } = streets.edges;
  const banned = new Set(bans.map(String));
  const copies = new Map<string, { junction: number; steps: number[] }>();
  for (const ban of bans) {
    for (let length = 1; length < ban.length; length++) {
      const steps = ban.slice(0, length);
      if (!copies.has(String(steps))) copies.set(String(steps), { junction: newJunction(), steps });
    }
  }

  return [...copies.values()].flatMap(({ junction, steps }) => {
    /** What has been driven, once `step` is added: all of it first, and the step alone last. */
    const endings = (step: number): string[] => [...steps, step].map((_, at, all) => String(all.slice(at)));
    const exits = stepsAfter(streets, steps[steps.length - 1]);
    const allowed = exits.filter((step) => !endings(step).some((ending) => banned.has(ending)));
    const onward = (allowed.length > 0 ? allowed : exits).map((step) => {
      const copy = endings(step).flatMap((ending) => copies.get(ending) ?? []);
      return { step, from: junction, to: copy.at(0)?.junction ?? tail[step ^ 1] };
    });
    return steps.length === 1 ? [{ step: steps[0], from: tail[steps[0]], to: junction }, ...onward] : onward;
  });
}
