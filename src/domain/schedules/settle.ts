import type { Day } from '../dates/day';
import { instantOnDay } from '../dates/instant';
import { revised } from '../ledger/lists';
import type { Debt, Installment, Ledger } from '../ledger/records';
import { asPaid, isOpen, openStatus } from './installments';

/** The ledger as it stands on a day: auto-pay caught up, overdue flagged, finished debts closed. */
export function settle(ledger: Ledger, today: Day): Ledger {
  const autoPayStarts = new Map<string, Day>();
  for (const { id, autoPay, autoPaySince, status } of ledger.debts) {
    if (autoPay && autoPaySince && status !== 'archived') autoPayStarts.set(id, autoPaySince);
  }

  const stillOwed = new Set<string>();
  const installments = revised(ledger.installments, (installment): Installment => {
    if (!isOpen(installment)) return installment;
    const { debtId, dueDate } = installment;
    const autoPayStart = dueDate <= today && !installment.bounced && autoPayStarts.get(debtId);
    if (autoPayStart && dueDate >= autoPayStart) return asPaid(installment, instantOnDay(dueDate), 'auto');
    stillOwed.add(debtId);
    const status = openStatus(dueDate, today);
    return status === installment.status ? installment : { ...installment, status };
  });

  const debts = revised(ledger.debts, (debt): Debt => {
    if (debt.kind === 'card' || debt.status === 'archived') return debt;
    const status = stillOwed.has(debt.id) ? 'active' : 'paid_off';
    return status === debt.status ? debt : { ...debt, status };
  });

  return installments === ledger.installments && debts === ledger.debts
    ? ledger
    : { ...ledger, installments, debts };
}
