import type { Rescue, Surrender } from '../../storage/schema/rescues';
import { addEntry } from '../money/balancing';
import { type Account, accountsOf, isDisputed, keptPence, sumOf } from '../money/ledger';
import { type BookingRecord, partOf } from '../record/record';

// A new ticket is paid for first from the ones that it replaces. That money stays in the payment that brought it, and
// only its share changes hands, so no payment's total ever changes and no penny belongs to two parts.

/** What a surrender can put towards new tickets, and the accounts that hold it. Nothing moves during a dispute. */
function fundsOf(booking: BookingRecord, { partId, refundPence }: Surrender): { account: Account; pence: number }[] {
  let leftPence = refundPence ?? 0;
  const accounts = accountsOf(booking, partOf(booking, partId));
  const inTurn = accounts.sort((a, b) => Number(isDisputed(a.payment)) - Number(isDisputed(b.payment)));
  return inTurn.map((account) => {
    const pence = Math.min(leftPence, keptPence(booking, account));
    leftPence -= pence;
    return { account, pence };
  });
}

export function carriablePence(booking: BookingRecord, surrenders: Surrender[]): number {
  const funds = surrenders.flatMap((surrender) => fundsOf(booking, surrender));
  return sumOf(funds, ({ account, pence }) => (isDisputed(account.payment) ? 0 : pence));
}

export function isFunded(booking: BookingRecord, { buys, surrenders }: Rescue): boolean {
  return carriablePence(booking, surrenders) >= sumOf(buys, ({ carriedPence }) => carriedPence);
}

function addToShare({ payment }: Account, partId: string, pence: number): void {
  const share = payment.shares.find((each) => each.partId === partId);
  if (share) share.pence += pence;
  else payment.shares.push({ partId, pence });
}

/** What is left over goes back to the card: when its part closes, or as a credit on a part that stands. */
export function carryOver(booking: BookingRecord, { buys, surrenders }: Rescue, now: Date): void {
  const wants = buys.map((buy) => ({ ...buy }));
  for (const surrender of surrenders) {
    for (const fund of fundsOf(booking, surrender)) {
      const { account } = fund;
      for (const want of isDisputed(account.payment) ? [] : wants) {
        const pence = Math.min(fund.pence, want.carriedPence);
        if (pence === 0) continue;
        addToShare(account, surrender.partId, -pence);
        addToShare(account, want.partId, pence);
        fund.pence -= pence;
        want.carriedPence -= pence;
      }
      if (surrender.isWhole || fund.pence === 0) continue;
      addEntry(account, { kind: 'credit', pence: fund.pence, status: 'made', reason: 'a ride was given up' }, now);
    }
  }
}
