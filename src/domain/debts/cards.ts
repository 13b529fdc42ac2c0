import { compareDays, type Day, daysBetween, monthOf } from '../dates/day';
import { dayOfInstant } from '../dates/instant';
import { groupedBy, remembered } from '../ledger/lists';
import type { CardStatement, Debt, Ledger } from '../ledger/records';

const DAYS_A_CONFIRMATION_LASTS = 30;

const statementsByCard = remembered((statements: CardStatement[]) =>
  groupedBy(
    [...statements].sort((a, b) => compareDays(b.month, a.month)),
    ({ debtId }) => debtId,
  ),
);

/** Newest first. */
export const statementsOf = (ledger: Ledger, cardId: string): CardStatement[] =>
  statementsByCard(ledger.cardStatements).get(cardId) ?? [];

export interface StaleCard {
  card: Debt;
  daysSinceConfirmed: number;
}

/** Open cards whose balance is over 30 days old, or that have none for this month. */
export function staleCards(ledger: Ledger, today: Day): StaleCard[] {
  return ledger.debts
    .filter(({ kind, status }) => kind === 'card' && status === 'active')
    .flatMap((card) => {
      const [latest] = statementsOf(ledger, card.id);
      const daysSinceConfirmed = daysBetween(dayOfInstant(latest?.confirmedAt ?? card.createdAt), today);
      const isCurrent =
        latest && latest.month >= monthOf(today) && daysSinceConfirmed <= DAYS_A_CONFIRMATION_LASTS;
      return isCurrent ? [] : [{ card, daysSinceConfirmed }];
    });
}
