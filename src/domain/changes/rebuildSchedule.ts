import { dayOfInstant } from '../dates/instant';
import { groupedBy } from '../ledger/lists';
import type { Debt, Installment } from '../ledger/records';
import { sumCents } from '../money/sums';
import { followsTerms, type Payment } from '../schedules/buildSchedule';
import { asPaid } from '../schedules/installments';
import type { Moment } from './change';
import { paidOnTime } from './marks';

/** Installments for these payments, with the paid marks of the old schedule kept by position. */
export function rebuildSchedule(
  debtId: string,
  payments: Payment[],
  old: Installment[],
  { today, newId }: Moment,
): Installment[] {
  const oldByPosition = groupedBy(old, ({ position }) => position);
  return payments.flatMap((payment, index) => {
    const position = index + 1;
    const parts = oldByPosition.get(position) ?? [];
    const paid = parts.filter(({ status }) => status === 'paid');
    const fresh: Installment = {
      id: newId(),
      debtId,
      position,
      ...payment,
      status: 'scheduled',
      paidAt: null,
      paidBy: null,
      paidAheadOf: null,
      bounced: payment.dueDate <= today && parts.some(({ bounced }) => bounced),
    };
    const mark = paid.at(-1);
    if (!mark?.paidAt) return [fresh];

    // Part of a payment must not come back as all of it.
    const stillOwedCents = payment.amountCents - sumCents(paid);
    if (paid.length < parts.length && stillOwedCents > 0)
      return [...paid, { ...fresh, amountCents: stillOwedCents }];

    if (mark.paidAheadOf && payment.dueDate > mark.dueDate) {
      return [asPaid({ ...fresh, dueDate: mark.dueDate, paidAheadOf: payment.dueDate }, mark.paidAt)];
    }
    const staysOnTime = dayOfInstant(mark.paidAt) === mark.dueDate && payment.dueDate < mark.dueDate;
    return [{ ...(staysOnTime ? paidOnTime(fresh) : asPaid(fresh, mark.paidAt)), paidBy: mark.paidBy }];
  });
}

export interface RebuildLosses {
  /** Paid payments that the new schedule has no place for. */
  paidPayments: number;
  /** Moved, changed, skipped, refunded or listed payments. */
  corrections: boolean;
}

export function rebuildLosses(debt: Debt, old: Installment[], newCount: number): RebuildLosses {
  return {
    paidPayments: old.filter(({ status, position }) => status === 'paid' && position > newCount).length,
    corrections: old.some(({ status }) => status === 'skipped') || !followsTerms(old, debt),
  };
}
