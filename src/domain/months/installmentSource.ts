import { type Day, monthFromNumber, monthOf } from '../dates/day';
import { debtById } from '../debts/debtById';
import { groupedBy } from '../ledger/lists';
import type { Installment, Ledger } from '../ledger/records';
import { sumCents } from '../money/sums';
import { isArrears, isOpen, paymentCount } from '../schedules/installments';
import type { DueItem, MonthlySource } from './dueItem';

export function installmentItem(
  ledger: Ledger,
  installment: Installment,
  today: Day,
): Extract<DueItem, { source: 'installment' }> {
  const { id, debtId, dueDate, amountCents, status } = installment;
  const debt = debtById(ledger, debtId)!;
  return {
    source: 'installment',
    key: id,
    name: debt.name,
    date: dueDate,
    amountCents,
    state: status === 'paid' ? 'paid' : dueDate < today ? 'overdue' : 'open',
    countsToLimit: true,
    debt,
    installment,
    count: paymentCount(ledger, debtId),
  };
}

export interface InstallmentSource extends MonthlySource {
  arrearsCents: number;
  arrears(): DueItem[];
}

export function installmentSource(ledger: Ledger, today: Day): InstallmentSource {
  const archived = new Set(ledger.debts.filter(({ status }) => status === 'archived').map(({ id }) => id));
  // A skipped payment counts nowhere, and an archived debt keeps only what was paid.
  const counted = ledger.installments.filter(
    ({ status, debtId }) => status === 'paid' || (status !== 'skipped' && !archived.has(debtId)),
  );
  const byMonth = groupedBy(counted, ({ dueDate }) => dueDate.slice(0, 7));
  const dueIn = (month: number): Installment[] => byMonth.get(monthFromNumber(month)) ?? [];

  const thisMonth = monthOf(today);
  const arrears: Installment[] = [];
  byMonth.forEach((installments, month) => {
    if (month < thisMonth)
      arrears.push(...installments.filter((installment) => isArrears(installment, today)));
  });

  const asItem = (installment: Installment): DueItem => installmentItem(ledger, installment, today);

  return {
    centsIn: (month) => sumCents(dueIn(month)),
    itemsIn: (month) => dueIn(month).map(asItem),
    overdue: () =>
      [...arrears, ...(byMonth.get(thisMonth) ?? [])]
        .filter((installment) => installment.dueDate < today && isOpen(installment))
        .map(asItem),
    arrearsCents: sumCents(arrears),
    arrears: () => arrears.map(asItem),
  };
}
