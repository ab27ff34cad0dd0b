import { csvOf } from '../../pages/csv';
import { clockTime, dayOf, momentOf } from '../../pages/words';
import { routeWords, statusWords } from './job-words';
import type { HostedOrders, Span } from './orders';
import { ridesOf } from './rules';

/** What has become of the money for one order. */
export interface Takings {
  paidPence: number;
  /** Refunded or charged back, or owed to the traveller. */
  givenBackPence: number;
  transferredPence: number;
}
export type TakingsOf = (orderIds: string[]) => Promise<Map<string, Takings>>;

const HEADINGS = [
  'Date',
  'Time',
  'Reference',
  'Journey',
  'Status',
  'Paid by card (£)',
  'Given back (£)',
  'Sent to you (£)',
  'Still to send (£)',
  'Paid to the driver (£)',
];

/** `month` is like 2027-06. */
export function monthSpan(month: string): Span {
  return { from: momentOf(`${month}-01`), until: momentOf(`${month}-01`, { monthsOn: 1 }) };
}

/** Every order that was booked, in the month of its first ride. Journeys are blank once they have been erased. */
export async function statementOf(
  orders: HostedOrders,
  takingsOf: TakingsOf,
  firmId: string,
  month: string,
): Promise<string> {
  const span = monthSpan(month);
  const booked = (await orders.ofFirm(firmId, span)).flatMap((order) =>
    order.committedAt && order.firstAt && order.firstAt >= span.from ? { ...order, firstAt: order.firstAt } : [],
  );
  const takings = await takingsOf(booked.map(({ id }) => id));

  const totals = [0, 0, 0, 0, 0];
  const rows = booked.map((order) => {
    const { paidPence = 0, givenBackPence = 0, transferredPence = 0 } = takings.get(order.id) ?? {};
    const toDriverPence = order.status === 'committed' && order.hold?.paidInVehicle ? order.hold.totalPence : 0;
    const sums = [
      paidPence,
      givenBackPence,
      transferredPence,
      paidPence - givenBackPence - transferredPence,
      toDriverPence,
    ];
    sums.forEach((pence, column) => (totals[column] += pence));
    const journey = ridesOf(order).map((ride) => routeWords(order, ride));
    const about = [
      dayOf(order.firstAt),
      clockTime(order.firstAt),
      order.reference ?? '',
      journey.join('; '),
      statusWords(order),
    ];
    return [...about, ...sums.map((pence) => pence / 100)];
  });
  return csvOf(HEADINGS, [...rows, ['Total', '', '', '', '', ...totals.map((pence) => pence / 100)]]);
}
