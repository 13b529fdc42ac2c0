import { dayInMonth, monthNumber, monthOf } from '../dates/day';
import { statementsOf } from '../debts/cards';
import { debtById } from '../debts/debtById';
import { revised, upserted } from '../ledger/lists';
import { termsWithoutRepeat } from '../schedules/buildSchedule';
import type { Change } from './change';
import { type DebtDetails, newDebt } from './debts';

export interface CardBalance {
  balanceCents: number;
  plannedCents: number;
  alreadyPaid: boolean;
}

export interface CardDraft extends DebtDetails {
  dueDay: number;
  /** Given when the card is added; after that the balance changes by confirming it. */
  balance: CardBalance | null;
}

/** Sets this calendar month's statement, even if the due day has passed. */
export const confirmBalance =
  (cardId: string, { balanceCents, plannedCents, alreadyPaid }: CardBalance): Change =>
  (ledger, { today, now, newId }) => {
    const dueDay = debtById(ledger, cardId)?.dueDay;
    if (!dueDay) throw new RangeError('There is no such card.');
    const month = monthOf(today);
    const old = statementsOf(ledger, cardId).find((statement) => statement.month === month);
    const statement = {
      id: old?.id ?? newId(),
      debtId: cardId,
      month,
      confirmedBalanceCents: balanceCents,
      plannedPaymentCents: plannedCents,
      dueDate: dayInMonth(monthNumber(today), dueDay),
      confirmedAt: now,
      paidAt: alreadyPaid ? (old?.paidAt ?? now) : null,
    };
    return { ...ledger, cardStatements: upserted(ledger.cardStatements, [statement]) };
  };

export const saveCard =
  (id: string, { dueDay, balance, ...details }: CardDraft): Change =>
  (ledger, moment) => {
    const { today } = moment;
    const terms = termsWithoutRepeat('card', balance?.balanceCents ?? 0, today);
    const base = debtById(ledger, id) ?? newDebt(id, terms, details, ledger, moment);
    const dueDate = dayInMonth(monthNumber(today), dueDay);
    const saved = {
      ...ledger,
      debts: upserted(ledger.debts, [{ ...base, ...details, dueDay }]),
      cardStatements: revised(ledger.cardStatements, (row) =>
        row.debtId === id && row.month === monthOf(today) && row.dueDate !== dueDate
          ? { ...row, dueDate }
          : row,
      ),
    };
    return balance ? confirmBalance(id, balance)(saved, moment) : saved;
  };
