import { type Day, type Month, monthFromNumber, monthNumber, monthOf } from '../dates/day';
import { debtById } from '../debts/debtById';

import type { Installment, Ledger } from '../ledger/records';
import { sumCents } from '../money/sums';
import { isArrearsIn, isOpen, paymentCount } from '../schedules/installments';
import type { DueItem, InstallmentItem, MonthlySource } from './dueItem';

export function installmentItem(ledger: Ledger, installment: Installment, today: Day): InstallmentItem {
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

interface Tally {
  cents: number;
  installments: Installment[];
}

const emptyTally = (): Tally => ({ cents: 0, installments: [] });

/** The one pass over every installment, which is most of an Afford answer's time: hence the plain loop. */
function tallyMonths({ debts, installments }: Ledger): Record<Month, Tally> {
  const archived = new Set(debts.filter(({ status }) => status === 'archived').map(({ id }) => id));
  const hasArchived = archived.size > 0;
  const byMonth: Record<Month, Tally> = {};
  // Many payments share a day, and a look-up costs less than cutting the month out of each.
  const byDay = new Map<Day, Tally>();
  for (let index = 0; index < installments.length; index++) {
    const installment = installments[index]!;
    const { status, dueDate } = installment;
    // A skipped payment counts nowhere, and an archived debt keeps only what was paid.
    if (status === 'skipped' || (hasArchived && status !== 'paid' && archived.has(installment.debtId)))
      continue;
    let tally = byDay.get(dueDate);
    if (!tally) byDay.set(dueDate, (tally = byMonth[monthOf(dueDate)] ??= emptyTally()));
    tally.cents += installment.amountCents;
    tally.installments.push(installment);
  }
  return byMonth;
}

export function installmentSource(ledger: Ledger, today: Day): InstallmentSource {
  const byMonth = tallyMonths(ledger);
  const tallyOf = (month: number): Tally => byMonth[monthFromNumber(month)] ?? emptyTally();
  const thisMonth = monthOf(today);
  const arrears = Object.entries(byMonth).flatMap(([month, { installments }]) =>
    month < thisMonth ? installments.filter(isArrearsIn(thisMonth)) : [],
  );
  const asItem = (installment: Installment): DueItem => installmentItem(ledger, installment, today);

  return {
    centsIn: (month) => tallyOf(month).cents,
    itemsIn: (month) => tallyOf(month).installments.map(asItem),
    overdue: () =>
      arrears
        .concat(tallyOf(monthNumber(today)).installments)
        .filter((installment) => installment.dueDate < today && isOpen(installment))
        .map(asItem),
    arrearsCents: sumCents(arrears),
    arrears: () => arrears.map(asItem),
  };
}
