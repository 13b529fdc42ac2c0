import { monthOf } from '../dates/day';
import { upserted } from '../ledger/lists';
import type { Installment } from '../ledger/records';
import type { Payment } from '../schedules/buildSchedule';
import { asPaid, isOpen, scheduleOf } from '../schedules/installments';
import type { Change } from './change';
import { reviseInstallment } from './marks';

export const changePayment = (id: string, { dueDate, amountCents }: Payment): Change =>
  reviseInstallment(id, (row, { today }) => ({
    ...row,
    dueDate,
    amountCents,
    // A bounced payment that is moved ahead is a retry, which auto-pay takes again.
    bounced: row.bounced && dueDate <= today,
  }));

export const skipPayment = (id: string): Change =>
  reviseInstallment(id, (row) => (isOpen(row) ? { ...row, status: 'skipped' } : row));

/** Shares an amount among open payments in the order given, and returns the rows that this changes. */
function spread(
  open: Installment[],
  amountCents: number,
  cover: (row: Installment, cents: number) => Installment[],
): Installment[] {
  let leftCents = amountCents;
  const changed = open.flatMap((row) => {
    const cents = Math.min(leftCents, row.amountCents);
    leftCents -= cents;
    return cents > 0 ? cover(row, cents) : [];
  });
  if (leftCents > 0) throw new RangeError('The amount is more than the balance.');
  return changed;
}

/** Covers open payments earliest first. What it covers from later months is dated today, which frees them. */
export const recordPayment =
  (debtId: string, amountCents: number): Change =>
  (ledger, { today, now, newId }) => {
    const changed = spread(scheduleOf(ledger, debtId).filter(isOpen), amountCents, (row, cents) => {
      const ahead = monthOf(row.dueDate) > monthOf(today) && { dueDate: today, paidAheadOf: row.dueDate };
      const paid = asPaid({ ...row, ...ahead, amountCents: cents }, now);
      if (cents === row.amountCents) return [paid];
      return [
        { ...paid, id: newId() },
        { ...row, amountCents: row.amountCents - cents },
      ];
    });
    return { ...ledger, installments: upserted(ledger.installments, changed) };
  };

/** Comes off the last open payment first; one refunded whole is skipped. */
export const recordRefund =
  (debtId: string, amountCents: number): Change =>
  (ledger) => {
    const changed = spread(scheduleOf(ledger, debtId).filter(isOpen).reverse(), amountCents, (row, cents) => [
      cents === row.amountCents
        ? { ...row, status: 'skipped' }
        : { ...row, amountCents: row.amountCents - cents },
    ]);
    return { ...ledger, installments: upserted(ledger.installments, changed) };
  };
