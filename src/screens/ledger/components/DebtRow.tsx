import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { ChipProps } from '../../../components/rows/Chip';
import { ListRow } from '../../../components/rows/ListRow';
import { deadlineText, KIND_ICONS, OVERDUE_CHIP, urgencyChip } from '../../../components/rows/looks';
import { deadlineFor } from '../../../domain/debts/deadlines';
import type { DebtStanding } from '../../../domain/debts/standing';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';

export const DebtRow = memo(function DebtRow({
  debt,
  balanceCents,
  nextDate,
  isOverdue,
}: DebtStanding): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const { money, shortDay, today } = formats;
  const deadline = deadlineFor(debt, balanceCents, today);

  const chips: ChipProps[] = isOverdue ? [OVERDUE_CHIP] : [];
  if (debt.status !== 'active')
    chips.push({
      text: t(`debts.status.${debt.status}`),
      tone: debt.status === 'paid_off' ? 'fits' : 'muted',
    });
  if (deadline) chips.push({ ...urgencyChip(deadline), text: deadlineText(deadline, formats) });
  const due = nextDate && t(isOverdue ? 'debts.wasDue' : 'debts.nextDue', { date: shortDay(nextDate) });

  return (
    <ListRow
      icon={KIND_ICONS[debt.kind]}
      title={debt.name}
      detail={[due, debt.lender !== debt.name && debt.lender].filter(Boolean).join(' · ')}
      chips={chips}
      amount={money(balanceCents)}
      onPress={() => navigation.navigate('DebtDetail', { debtId: debt.id })}
    />
  );
});
