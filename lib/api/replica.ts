import { ApiFailure } from './failure';

/**
 * The app's copy of a record on the server. A change shows at once, laid over what the server last confirmed,
 * so a failed one is rolled back without undoing any other. Calls go one at a time, so no reply overtakes another.
 */
export class Replica<T> {
  private guesses: ((value: T) => T)[] = [];
  private queue: Promise<unknown> = Promise.resolve();
  private generation = 0;

  constructor(
    private confirmed: T,
    private readonly publish: (shown: T) => void,
  ) {}

  /** Starts afresh, as for another traveller. Calls still under way are dropped. */
  reset(value: T): void {
    this.generation += 1;
    this.confirmed = value;
    this.guesses = [];
    this.queue = Promise.resolve();
    this.show();
  }

  /** `call` resolves to the record as the server then has it. `guess` is shown until it settles. */
  async sync(call: (confirmed: T) => Promise<T>, guess: (value: T) => T = (value) => value): Promise<void> {
    const { generation } = this;
    const checkCurrent = (): void => {
      if (generation !== this.generation) throw new ApiFailure('cancelled');
    };
    const turn = this.queue.then(async () => {
      try {
        checkCurrent();
        const value = await call(this.confirmed);
        checkCurrent();
        this.confirmed = value;
      } finally {
        this.guesses = this.guesses.filter((other) => other !== guess);
        this.show();
      }
    });
    this.queue = turn.catch(() => undefined);
    this.guesses.push(guess);
    this.show();
    return turn;
  }

  private show(): void {
    this.publish(this.guesses.reduce((value, guess) => guess(value), this.confirmed));
  }
}
