import { compareDays, type Day, type Month, monthOf, plusDays } from '../dates/day';
import { dayOfInstant, type Instant } from '../dates/instant';
import { groupedBy, remembered } from '../ledger/lists';
import type { Installment, Ledger } from '../ledger/records';
import { sumCents } from '../money/sums';

export const isOpen = ({ status }: Installment): boolean => status === 'scheduled' || status === 'overdue';

export const openStatus = (dueDate: Day, today: Day): 'overdue' | 'scheduled' =>
  dueDate < today ? 'overdue' : 'scheduled';

export const balanceOf = (installments: Installment[]): number => sumCents(installments.filter(isOpen));

export const asPaid = (
  installment: Installment,
  paidAt: Instant,
  paidBy: 'user' | 'auto' = 'user',
): Installment => ({
  ...installment,
  status: 'paid',
  paidAt,
  paidBy,
  bounced: false,
});

/** Of the payments due in earlier months, those that weigh on this one: still open, or paid during it. */
export function isArrearsIn(month: Month): (installment: Installment) => boolean {
  // Converting an instant is slow, and no time zone moves one by more than a day.
  const earliest = plusDays(`${month}-01`, -1);
  return ({ paidAt, status }) => {
    if (status !== 'paid') return status !== 'skipped';
    return !!paidAt && paidAt >= earliest && monthOf(dayOfInstant(paidAt)) === month;
  };
}

const inDateOrder = (installments: Installment[]): Installment[] =>
  [...installments].sort(
    (a, b) => compareDays(a.dueDate, b.dueDate) || a.position - b.position || +isOpen(a) - +isOpen(b),
  );

export const installmentsByDebt = remembered((installments: Installment[]) =>
  groupedBy(installments, ({ debtId }) => debtId),
);

export const scheduleOf = (ledger: Ledger, debtId: string): Installment[] =>
  inDateOrder(installmentsByDebt(ledger.installments).get(debtId) ?? []);

export const lastPosition = remembered((installments: Installment[]) =>
  installments.reduce((last, { position }) => Math.max(last, position), 0),
);

/** The 4 of "2 of 4". */
export const paymentCount = (ledger: Ledger, debtId: string): number =>
  lastPosition(installmentsByDebt(ledger.installments).get(debtId) ?? []);
