import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import { KIND_ICONS, OVERDUE_CHIP } from '../../../components/rows/looks';
import type { Recurring, SavingsGoal } from '../../../domain/ledger/records';
import type { MonthBook } from '../../../domain/months/monthBook';
import { nextUnpaid } from '../../../domain/months/recurringSource';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';

export function RecurringRow({ book, recurring }: { book: MonthBook; recurring: Recurring }): ReactElement {
  const navigation = useNavigation();
  const { money, shortDay } = useFormats();
  const { date, state } = nextUnpaid(book.ledger, recurring, book.today);
  const due = t(state === 'overdue' ? 'debts.wasDue' : 'debts.nextDue', { date: shortDay(date) });
  return (
    <ListRow
      icon={KIND_ICONS[recurring.type]}
      title={recurring.name}
      detail={`${due} · ${t(`recurring.frequencies.${recurring.frequency}`)}`}
      chips={[
        ...(state === 'overdue' ? [OVERDUE_CHIP] : []),
        ...(recurring.countsToLimit ? [] : [{ text: t('common.outsideLimit') }]),
      ]}
      amount={money(recurring.amountCents)}
      onPress={() => navigation.navigate('RecurringForm', { id: recurring.id })}
    />
  );
}

export function GoalRow({ goal }: { goal: SavingsGoal }): ReactElement {
  const navigation = useNavigation();
  const { money } = useFormats();
  return (
    <ListRow
      icon={KIND_ICONS.goal}
      title={goal.name}
      detail={t('recurring.goal.progress', {
        target: money(goal.targetCents),
        monthly: money(goal.monthlyCents),
      })}
      chips={goal.savedCents >= goal.targetCents ? [{ text: t('recurring.goal.reached'), tone: 'fits' }] : []}
      amount={money(goal.savedCents)}
      onPress={() => navigation.navigate('GoalForm', { id: goal.id })}
    />
  );
}
