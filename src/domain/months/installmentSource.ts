import { type Day, monthFromNumber, monthOf } from '../dates/day';
import { groupedBy, remembered } from '../ledger/lists';
import type { Debt, Installment, Ledger } from '../ledger/records';
import { sumCents } from '../money/sums';
import { isArrears, isOpen } from '../schedules/installments';
import type { DueItem, MonthlySource } from './dueItem';

const debtsById = remembered((debts: Debt[]) => new Map(debts.map((debt) => [debt.id, debt])));

export function installmentItem(debt: Debt, installment: Installment, today: Day): DueItem {
  const { id, dueDate, amountCents, status } = installment;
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

  const asItem = (installment: Installment): DueItem =>
    installmentItem(debtsById(ledger.debts).get(installment.debtId)!, installment, today);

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
