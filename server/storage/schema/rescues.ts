// A booking's rescues, as they are stored. They hold ids and sums alone, and so outlive the account.

/** An old part, or some legs of it, that a rescue gives up. */
export interface Surrender {
  partId: string;
  isWhole: boolean;
  /** What that is worth. Null if its operator won't take it back. */
  refundPence: number | null;
}

/** One try at putting a booking's journey right. Nothing that the booking had is touched until it is `made`. */
export interface Rescue {
  /** The request's idempotency key. */
  key: string;
  status: 'pending' | 'made' | 'failed';
  startedAt: string;
  /** What it buys, and how much of each price is carried over from the surrenders. */
  buys: { partId: string; carriedPence: number }[];
  /** For the rest of what is paid to Forthway. */
  paymentId: string | null;
  surrenders: Surrender[];
  /** The parts of which no leg is left in the journey. */
  replaces: string[];
}

export interface CancelRequest {
  refundPence: number;
  requestedAt: string;
  /** A rescue gave it up, or the ticket that covered it has gone. */
  cause?: 'disruption' | 'unpaid';
  /** It came after departure, so the booking stays confirmed even with no part left. */
  keepsBooking?: boolean;
}
