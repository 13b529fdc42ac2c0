import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { installmentChips } from '../../../components/rows/dueItemText';
import { ListRow } from '../../../components/rows/ListRow';
import { PaidToggle, RowAction } from '../../../components/rows/PaidToggle';
import { reopenPayment } from '../../../domain/changes/marks';
import type { Installment } from '../../../domain/ledger/records';
import { installmentItem } from '../../../domain/months/installmentSource';
import type { MonthBook } from '../../../domain/months/monthBook';
import { isOpen } from '../../../domain/schedules/installments';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import { applyChange } from '../../../stores/ledgerStore';

export function ScheduleRow({
  book,
  installment,
}: {
  book: MonthBook;
  installment: Installment;
}): ReactElement {
  const navigation = useNavigation();
  const { money, weekday, shortDay } = useFormats();
  const { id, position, dueDate, amountCents, status } = installment;
  const item = installmentItem(book.ledger, installment, book.today);
  const row = {
    title: weekday(dueDate),
    detail: t('common.position', { position, total: item.count }),
    amount: money(amountCents),
  };

  if (item.debt.status === 'archived')
    return <ListRow {...row} chips={isOpen(installment) ? [] : installmentChips(installment, book.today)} />;
  return (
    <ListRow
      {...row}
      chips={installmentChips(installment, book.today)}
      onPress={
        isOpen(installment) ? () => navigation.navigate('ChangePayment', { installmentId: id }) : undefined
      }
      action={
        status === 'skipped' ? (
          <RowAction
            icon="restore"
            label={t('debts.change.restore')}
            subject={shortDay(dueDate)}
            onPress={() => void applyChange(reopenPayment(id))}
          />
        ) : (
          <PaidToggle item={item} />
        )
      }
    />
  );
}
