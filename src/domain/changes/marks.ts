import { type Day, monthOf } from '../dates/day';
import { instantOnDay } from '../dates/instant';
import { revised, revisedById } from '../ledger/lists';
import type { Installment, Recurring } from '../ledger/records';
import type { DueItem } from '../months/dueItem';
import { recurringSource } from '../months/recurringSource';
import { asPaid, isOpen } from '../schedules/installments';
import type { Change, Moment } from './change';

export const reviseInstallment =
  (id: string, revise: (installment: Installment, moment: Moment) => Installment): Change =>
  (ledger, moment) => ({
    ...ledger,
    installments: revisedById(ledger.installments, id, (row) => revise(row, moment)),
  });

export const paidOnTime = (installment: Installment): Installment =>
  asPaid(installment, instantOnDay(installment.dueDate));

const paidIfPast = (installment: Installment, today: Day): Installment =>
  isOpen(installment) && installment.dueDate < today ? paidOnTime(installment) : installment;

/** A payment from an earlier month weighs on this one only if it was paid now, so the user has to say. */
export const needsPaidDate = (item: DueItem, today: Day): boolean =>
  item.source === 'installment' && monthOf(item.date) < monthOf(today);

/** Estimates, subscriptions and goals have no paid mark. */
export function canBeMarked(item: DueItem): boolean {
  if (item.source === 'card') return item.statement !== null;
  return item.source === 'installment' || (item.source === 'recurring' && item.recurring.type === 'bill');
}

const markStatement =
  (id: string, isPaid: boolean): Change =>
  (ledger, { now }) => ({
    ...ledger,
    cardStatements: revisedById(ledger.cardStatements, id, (row) => ({
      ...row,
      paidAt: isPaid ? now : null,
    })),
  });

const markBillDates =
  (recurringId: string, dates: Day[]): Change =>
  (ledger, { now, newId }) => {
    const marked = new Set(
      ledger.recurringPayments
        .filter((mark) => mark.recurringId === recurringId)
        .map(({ dueDate }) => dueDate),
    );
    const marks = dates
      .filter((date) => !marked.has(date))
      .map((dueDate) => ({ id: newId(), recurringId, dueDate, paidAt: now }));
    return { ...ledger, recurringPayments: ledger.recurringPayments.concat(marks) };
  };

export function markPaid(item: DueItem, when: 'today' | 'onTime' = 'today'): Change {
  if (item.source === 'installment') {
    return reviseInstallment(item.installment.id, (row, { now }) => {
      if (!isOpen(row)) return row;
      return when === 'onTime' ? paidOnTime(row) : asPaid(row, now);
    });
  }
  if (item.source === 'card' && item.statement) return markStatement(item.statement.id, true);
  if (item.source === 'recurring') return markBillDates(item.recurring.id, [item.date]);
  throw new RangeError('This item has no paid mark.');
}

/** Makes a paid or skipped payment owed again. */
export const reopenPayment = (id: string): Change =>
  reviseInstallment(id, (row, { today }) => {
    const dueDate = row.paidAheadOf ?? row.dueDate;
    return {
      ...row,
      dueDate,
      status: 'scheduled',
      paidAt: null,
      paidBy: null,
      paidAheadOf: null,
      bounced: dueDate <= today,
    };
  });

export function unmarkPaid(item: DueItem): Change {
  if (item.source === 'installment') return reopenPayment(item.installment.id);
  if (item.source === 'card' && item.statement) return markStatement(item.statement.id, false);
  if (item.source !== 'recurring') throw new RangeError('This item has no paid mark.');
  return (ledger) => ({
    ...ledger,
    recurringPayments: ledger.recurringPayments.filter(
      ({ recurringId, dueDate }) => recurringId !== item.recurring.id || dueDate !== item.date,
    ),
  });
}

export const markPastPaymentsPaid =
  (debtId: string): Change =>
  (ledger, { today }) => ({
    ...ledger,
    installments: revised(ledger.installments, (row) =>
      row.debtId === debtId ? paidIfPast(row, today) : row,
    ),
  });

export const markPastBillDatesPaid =
  (bill: Recurring): Change =>
  (ledger, moment) => {
    const overdue = recurringSource(ledger, bill, moment.today).overdue();
    return markBillDates(
      bill.id,
      overdue.map(({ date }) => date),
    )(ledger, moment);
  };
