// What one record's schema cannot say: the rest of the database's constraints, and what the domain assumes.
import { type Day, monthOf } from '../dates/day';
import { type Debt, LIST_NAMES, type ListName } from '../ledger/records';
import { EARLIEST_DAY, LATEST_DAY } from '../limits';
import { UNSTORABLE } from '../ledger/rules';
import { maxAmountCents } from '../money/currencies';
import { termsProblem } from '../schedules/buildSchedule';
import type { BackupData } from './backupData';
import { type BackupProblem, BackupRefusal } from './refusal';

const FREE_TEXT_FIELDS = ['id', 'name', 'lender', 'notes'];

/** A test that passes each key the first time only. */
function firstSighting(): (key: string) => boolean {
  const seen = new Set<string>();
  return (key) => !seen.has(key) && Boolean(seen.add(key));
}

const isInRange = (day: Day): boolean => day >= EARLIEST_DAY && day <= LATEST_DAY;

function hasUsableDeadline(debt: Debt): boolean {
  if (debt.kind !== 'deferred_interest') return !debt.promoEndDate || debt.promoEndDate > debt.startDate;
  const problem = termsProblem(debt);
  return problem !== 'deadlineNotAfterStart' && problem !== 'deadlineTooFar';
}

export function checkRecords(data: BackupData): void {
  function every<Name extends ListName>(
    list: Name,
    field: string,
    holds: (row: BackupData[Name][number]) => boolean,
    problem: BackupProblem = 'badValue',
  ): void {
    const index = data[list].findIndex((row) => !holds(row));
    if (index >= 0) throw new BackupRefusal(problem, `data.${list}[${index}].${field}`);
  }

  const { currency, monthlyLimitCents } = data.settings;
  every('debts', 'currency', (debt) => debt.currency === currency, 'mixedCurrency');

  const maxCents = maxAmountCents(currency);
  if ((monthlyLimitCents ?? 0) > maxCents)
    throw new BackupRefusal('badValue', 'data.settings.monthlyLimitCents');
  for (const list of LIST_NAMES) {
    const isNew = firstSighting();
    every(list, 'id', ({ id }) => isNew(id));
    for (const field of Object.keys(data[list][0] ?? {})) {
      const valueIn = (row: object): unknown => (row as Record<string, unknown>)[field];
      if (field.endsWith('Cents')) every(list, field, (row) => Number(valueIn(row)) <= maxCents);
      if (FREE_TEXT_FIELDS.includes(field))
        every(list, field, (row) => `${valueIn(row)}`.search(UNSTORABLE) < 0);
    }
  }

  const idsOf = (rows: { id: string }[]): Set<string> => new Set(rows.map(({ id }) => id));
  const cards = idsOf(data.debts.filter(({ kind }) => kind === 'card'));
  const plans = idsOf(data.debts.filter(({ kind }) => kind !== 'card'));
  const bills = idsOf(data.recurring);
  every('installments', 'debtId', ({ debtId }) => plans.has(debtId), 'missingParent');
  every('cardStatements', 'debtId', ({ debtId }) => cards.has(debtId), 'missingParent');
  every('recurringPayments', 'recurringId', ({ recurringId }) => bills.has(recurringId), 'missingParent');

  const scheduled = new Set(data.installments.map(({ debtId }) => debtId));
  every('debts', 'paymentCount', ({ id, kind }) => kind === 'card' || scheduled.has(id));
  every('debts', 'principalCents', ({ kind, principalCents }) => kind === 'card' || principalCents > 0);
  every('debts', 'dueDay', ({ kind, dueDay }) => kind !== 'card' || dueDay !== null);
  every('debts', 'promoEndDate', hasUsableDeadline);
  every('installments', 'paidAt', ({ status, paidAt }) => (status === 'paid') === (paidAt !== null));

  const isNewStatement = firstSighting();
  every('cardStatements', 'month', ({ month, debtId }) => isNewStatement(month + debtId));
  every('cardStatements', 'dueDate', ({ month, dueDate }) => monthOf(dueDate) === month);
  const isNewMark = firstSighting();
  every('recurringPayments', 'dueDate', ({ dueDate, recurringId }) => isNewMark(dueDate + recurringId));
  every('recurring', 'nextDate', ({ nextDate }) => isInRange(nextDate));
  every('paydays', 'firstDate', ({ firstDate }) => isInRange(firstDate));
}
