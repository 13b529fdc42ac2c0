import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { installmentChips } from '../../../components/rows/dueItemText';
import { isSameItemRow } from '../../../components/rows/isSameItemRow';
import { ListRow } from '../../../components/rows/ListRow';
import { PaidToggle, RowAction } from '../../../components/rows/PaidToggle';
import { reopenPayment } from '../../../domain/changes/marks';
import type { InstallmentItem } from '../../../domain/months/dueItem';
import { isOpen } from '../../../domain/schedules/installments';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import { applyChange } from '../../../stores/ledgerStore';

interface Props {
  item: InstallmentItem;
}

export const ScheduleRow = memo(function ScheduleRow({ item }: Props): ReactElement {
  const navigation = useNavigation();
  const { money, weekday, shortDay, today } = useFormats();
  const { installment } = item;
  const { id, position, dueDate, amountCents, status } = installment;
  const row = {
    title: weekday(dueDate),
    detail: t('common.position', { position, total: item.count }),
    amount: money(amountCents),
  };

  if (item.debt.status === 'archived')
    return <ListRow {...row} chips={isOpen(installment) ? [] : installmentChips(installment, today)} />;
  return (
    <ListRow
      {...row}
      chips={installmentChips(installment, today)}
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
}, isSameItemRow);
