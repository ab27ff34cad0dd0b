import { normalizeIP } from '@fastify/rate-limit';

import { httpRefusal } from './http/api';
import { busy } from './refusal';

/** Several seconds' work. Past it, a quick refusal is kinder than a long wait for one. */
const LONGEST_QUEUE = 200;
/** Under the app's own 15 seconds, so that the traveller hears why. */
const LONGEST_WAIT_MS = 10_000;

interface TurnRules {
  atOnce: number;
  /** For one address. */
  eachAtOnce: number;
  /** Whether one address's queue has a limit, which a load test turns off. */
  limitsRate: boolean;
}

interface Caller {
  waiting: Set<() => void>;
  working: number;
}

/**
 * A fair queue for slow work: network addresses take turns, so that a flood from one costs each of the others a single
 * turn. One address's work is begun in the order that it came.
 */
export class Turns {
  /** In the order of their next turns. */
  private readonly callers = new Map<string, Caller>();
  private working = 0;

  constructor(private readonly rules: TurnRules) {}

  async take<Result>(ip: string, work: () => Promise<Result>): Promise<Result> {
    // An IPv6 caller has a whole /64 to choose from.
    const address = normalizeIP(ip);
    const caller = this.callers.get(address) ?? { waiting: new Set(), working: 0 };
    if (this.rules.limitsRate && caller.waiting.size >= LONGEST_QUEUE) throw httpRefusal(429);
    if (!this.callers.has(address) && this.callers.size >= LONGEST_QUEUE * this.rules.atOnce) throw busy();
    this.callers.set(address, caller);
    await this.turnOf(address, caller);
    try {
      return await work();
    } finally {
      caller.working--;
      this.working--;
      this.sendToBack(address, caller);
      this.giveTurns();
    }
  }

  private turnOf(address: string, caller: Caller): Promise<void> {
    return new Promise((resolve, reject) => {
      const patience = setTimeout(() => {
        caller.waiting.delete(begin);
        if (caller.waiting.size + caller.working === 0) this.callers.delete(address);
        reject(busy());
      }, LONGEST_WAIT_MS);
      const begin = (): void => {
        clearTimeout(patience);
        resolve();
      };
      caller.waiting.add(begin);
      this.giveTurns();
    });
  }

  private giveTurns(): void {
    // A caller that is sent to the back is met again in this same loop.
    for (const [address, caller] of this.callers) {
      if (this.working === this.rules.atOnce) return;
      const [begin] = caller.waiting;
      if (!begin || caller.working === this.rules.eachAtOnce) continue;
      caller.waiting.delete(begin);
      caller.working++;
      this.working++;
      this.sendToBack(address, caller);
      begin();
    }
  }

  private sendToBack(address: string, caller: Caller): void {
    this.callers.delete(address);
    if (caller.waiting.size + caller.working > 0) this.callers.set(address, caller);
  }
}
