import { type ReactElement, useCallback, useState } from 'react';
import { Card } from '../../components/Card';
import { FormFrame } from '../../components/forms/FormFrame';
import { AmountField } from '../../components/forms/TextField';
import { Fact } from '../../components/rows/Fact';
import { recordPayment, recordRefund } from '../../domain/changes/corrections';
import { type AmountFields, readAmountUpTo } from '../../domain/forms/amountForms';
import type { FormContext } from '../../domain/forms/fieldReader';
import { balanceOf, scheduleOf } from '../../domain/schedules/installments';
import { useForm } from '../../hooks/useForm';
import { useFormats } from '../../hooks/useFormats';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { applyUndoably, currentLedger } from '../../stores/ledgerStore';

const CHANGES = { payment: recordPayment, refund: recordRefund };

export function RecordAmountScreen({ route }: ScreenProps<'RecordAmount'>): ReactElement {
  const { debtId, what } = route.params;
  const { money } = useFormats();
  const [balanceCents] = useState(() => balanceOf(scheduleOf(currentLedger(), debtId)));
  const read = useCallback(
    (fields: AmountFields, context: FormContext) => readAmountUpTo(balanceCents, fields, context),
    [balanceCents],
  );
  const form = useForm(() => ({ amount: '' }), read);
  return (
    <FormFrame
      title={t(`debts.record.${what}.title`)}
      form={form}
      onSave={(cents) =>
        applyUndoably(CHANGES[what](debtId, cents), t(`debts.record.${what}.done`, { amount: money(cents) }))
      }
    >
      <Card>
        <Fact label={t('debts.remaining')} value={money(balanceCents)} />
        <AmountField
          label={t('common.amount')}
          hint={t(`debts.record.${what}.hint`)}
          autoFocus
          {...form.field('amount')}
        />
      </Card>
    </FormFrame>
  );
}
