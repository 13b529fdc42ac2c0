import type { ReactElement } from 'react';
import { AnswerCard } from '../../../components/Card';
import { Box } from '../../../components/primitives/Box';
import { Chip } from '../../../components/rows/Chip';
import { Fact } from '../../../components/rows/Fact';
import { OVERDUE_CHIP } from '../../../components/rows/looks';
import { Words } from '../../../components/Words';
import { dayOfInstant } from '../../../domain/dates/instant';
import { statementsOf } from '../../../domain/debts/cards';
import { backInterest, requiredMonthlyCents } from '../../../domain/debts/deadlines';
import type { DebtStanding } from '../../../domain/debts/standing';
import type { Debt } from '../../../domain/ledger/records';
import type { MonthBook } from '../../../domain/months/monthBook';
import { scheduleOf } from '../../../domain/schedules/installments';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import { layout } from '../../../theme/metrics';

function ZeroPercentFacts({ book: { ledger, today }, debt }: { book: MonthBook; debt: Debt }): ReactElement {
  const { money } = useFormats();
  const schedule = scheduleOf(ledger, debt.id);
  const interest = backInterest(debt, schedule, today);
  return (
    <>
      {today <= (debt.promoEndDate ?? '') && (
        <Fact label={t('debts.zero.required')} value={money(requiredMonthlyCents(debt, schedule, today))} />
      )}
      <Fact
        label={t('debts.zero.backInterest')}
        value={
          interest
            ? t('debts.zero.atLeast', { amount: money(interest.atLeastCents) })
            : t('debts.zero.unknown')
        }
      />
      <Words variant="small" tone="muted">
        {interest
          ? t('debts.zero.dailyBalance', {
              amount: money(interest.dailyBalanceCents),
              rate: debt.deferredRatePct,
            })
          : t('debts.zero.addRate')}
      </Words>
    </>
  );
}

export function Summary({ book, standing }: { book: MonthBook; standing: DebtStanding }): ReactElement {
  const { money, day } = useFormats();
  const { debt, balanceCents, nextDate, isOverdue } = standing;
  const [statement] = statementsOf(book.ledger, debt.id);
  return (
    <AnswerCard>
      <Box>
        <Words variant="label" tone="muted">
          {t(statement ? 'debts.card.lastBalance' : 'debts.remaining')}
        </Words>
        <Box style={layout.wrap}>
          <Words variant="display">{money(balanceCents)}</Words>
          {isOverdue && <Chip {...OVERDUE_CHIP} />}
          {debt.status !== 'active' && <Chip text={t(`debts.status.${debt.status}`)} />}
        </Box>
      </Box>
      {statement ? (
        <Fact label={t('debts.card.confirmedOn')} value={day(dayOfInstant(statement.confirmedAt))} />
      ) : (
        <Fact label={t('debts.original')} value={money(debt.principalCents)} />
      )}
      {nextDate && (
        <Fact
          label={t(isOverdue ? 'debts.overdueSince' : 'debts.nextPayment')}
          value={day(nextDate)}
          tone={isOverdue ? 'over' : 'text'}
        />
      )}
      {debt.lender && <Fact label={t('reading.fields.lender')} value={debt.lender} />}
      {debt.promoEndDate && debt.status === 'active' && <ZeroPercentFacts book={book} debt={debt} />}
      {debt.notes && <Words selectable>{debt.notes}</Words>}
    </AnswerCard>
  );
}
