// All that bookings know of taking money. It speaks of sums and ids, never of orders, people or places.

/** `released` took nothing: the page closed unpaid, or the hold on the card was let go. */
export type PaymentStatus = 'open' | 'authorised' | 'captured' | 'released';

/** Money that moves after capture: to the card (`refund`, `chargeback`), to an operator, or back from one. */
export interface Movement {
  kind: 'refund' | 'chargeback' | 'transfer' | 'reversal';
  /** The gateway's own id. */
  ref: string;
  /** The instruction that made it. Null for a dispute, or for what staff did at the gateway itself. */
  entryId: string | null;
  pence: number;
  /** A chargeback is pending while it is disputed, and has failed if the dispute was won. */
  status: 'pending' | 'made' | 'failed';
  reason: string | null;
}

/** A payment's whole state, so that it doesn't matter how often or in what order it is heard. */
export interface PaymentState {
  ref: string;
  status: PaymentStatus;
  /** Still true once the hold has been let go. */
  wasAuthorised: boolean;
  /** While it is open. */
  pageUrl: string | null;
  movements: Movement[];
}

export interface NewPayment {
  id: string;
  bookingId: string;
  reference: string;
  lines: { name: string; pence: number }[];
  returnUrl: string;
}

export type Instruction = { entryId: string; pence: number } & (
  { kind: 'refund' } | { kind: 'transfer'; account: string | null } | { kind: 'reversal'; transferRef: string }
);

/** The instruction was not carried out, for a reason that staff can act on. */
export class GatewayRefusal extends Error {}

/** No usable answer came, so the call may or may not have taken effect. */
export class GatewaySilence extends Error {}

export type GatewayName = 'stripe' | 'stand-in';

/** Every call is safe to repeat, except that a gateway may forget an instruction after a day. So read before `move`. */
export interface Gateway {
  readonly name: GatewayName;
  open(payment: NewPayment): Promise<PaymentState>;
  read(ref: string): Promise<PaymentState>;
  /** Takes all that is authorised. A payment in any other state stays as it is. */
  capture(ref: string): Promise<PaymentState>;
  /** Closes the page, or lets the hold go. A captured payment stays as it is. */
  release(ref: string): Promise<PaymentState>;
  move(ref: string, instruction: Instruction): Promise<Movement>;
}

/** Stripe's least charge in pounds. The stand-in keeps to it too. */
export const LEAST_CHARGE_PENCE = 30;
