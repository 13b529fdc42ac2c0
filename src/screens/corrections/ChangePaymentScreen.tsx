import { type ReactElement, useState } from 'react';
import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/Card';
import { DateField } from '../../components/forms/DateField';
import { FormFrame } from '../../components/forms/FormFrame';
import { AmountField } from '../../components/forms/TextField';
import { Box } from '../../components/primitives/Box';
import { Words } from '../../components/Words';
import { changePayment, skipPayment } from '../../domain/changes/corrections';
import { readPaymentForm } from '../../domain/forms/amountForms';
import { useForm } from '../../hooks/useForm';
import { useFormats } from '../../hooks/useFormats';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { applyUndoably, currentLedger } from '../../stores/ledgerStore';
import { layout } from '../../theme/metrics';

export function ChangePaymentScreen({ route: { params } }: ScreenProps<'ChangePayment'>): ReactElement {
  const { typedMoney } = useFormats();
  const id = params.installmentId;
  const [payment] = useState(() => currentLedger().installments.find((row) => row.id === id)!);
  const form = useForm(
    () => ({ amount: typedMoney(payment.amountCents), dueDate: payment.dueDate }),
    readPaymentForm,
  );
  return (
    <FormFrame
      title={t('debts.change.title', { position: payment.position })}
      form={form}
      onSave={(changed) => applyUndoably(changePayment(id, changed), t('debts.change.done'))}
    >
      <Card>
        <Box style={layout.fields}>
          <AmountField label={t('common.amount')} basis={140} {...form.field('amount')} />
          <DateField label={t('debts.form.dueDate')} basis={140} {...form.field('dueDate')} />
        </Box>
        <Words variant="small" tone="muted">
          {t('debts.change.hint')}
        </Words>
      </Card>
      <PillButton
        label={t('debts.change.skip')}
        look="plain"
        onPress={() => void form.finish(() => applyUndoably(skipPayment(id), t('debts.change.skipped')))}
      />
    </FormFrame>
  );
}
