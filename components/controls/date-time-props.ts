export interface DateTimeProps {
  /** Epoch milliseconds, shown in the network's zone. */
  initialMs: number;
  minMs: number;
  maxMs: number;
  /** With it, only a day is asked for. */
  dayLabel?: string;
  /** NaN while what is typed is incomplete. */
  onChange: (ms: number) => void;
}
