export const DIMENSIONS = ['day', 'mode', 'operator', 'area'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export interface ReportRequest {
  from: string;
  to: string;
  /** Without it, the text has a table for each dimension, and the CSV has one for all four. */
  by?: Dimension[];
  csv?: boolean;
}

export interface Act {
  reference: string;
  /** The member of staff. */
  by: string;
}

export interface RefundRequest extends Act {
  reason: string;
  /** By default, all that can be. */
  pence?: number;
  operator?: string;
  /** A refund that can't reach the card has been paid, say, by bank transfer. */
  paidAnotherWay?: boolean;
}

/** What staff can ask for. It is plain data, so that a running server can answer for the command line. */
export type StaffRequest =
  | { command: 'booking'; reference: string }
  | ({ command: 'refund' } & RefundRequest)
  | ({ command: 'resend' } & Act)
  | ({ command: 'report' } & ReportRequest)
  | { command: 'owed' };
