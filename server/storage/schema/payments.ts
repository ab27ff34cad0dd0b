// A booking's payments and their ledgers, as they are stored. lib/domain/stored/format.ts has the rule for changing them.

/** Entries are added and move on, and none is ever removed. */
export interface LedgerEntry {
  /** Also its idempotency key. */
  id: string;
  partId: string;
  /** A `credit` promises the traveller money back on a part that still stands. The others move it. */
  kind: 'credit' | 'refund' | 'chargeback' | 'transfer' | 'reversal';
  pence: number;
  /** `owed` until the gateway has it. */
  status: 'owed' | 'pending' | 'made' | 'failed';
  /** The gateway's id for it. */
  ref: string | null;
  /** The transfer that a reversal takes from. */
  transferRef: string | null;
  reason: string | null;
  /** When it came to this status. */
  at: string;
}

/** One card payment to Forthway, for some of a booking's parts. */
export interface Payment {
  id: string;
  gateway: 'stripe' | 'stand-in';
  /** `new` until the gateway has it. */
  status: 'new' | 'open' | 'authorised' | 'captured' | 'released';
  ref: string | null;
  pageUrl: string | null;
  authorisedAt: string | null;
  /** When the gateway last said how it stood, once captured. */
  readAt: string | null;
  shares: { partId: string; pence: number }[];
  entries: LedgerEntry[];
}
