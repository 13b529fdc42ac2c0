import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Choices } from '../../components/forms/Choices';
import { DateField } from '../../components/forms/DateField';
import { FormFrame } from '../../components/forms/FormFrame';
import { AmountField } from '../../components/forms/TextField';
import { Words } from '../../components/Words';
import { deleteRecord, saveRecord } from '../../domain/changes/records';
import { type PaydayFields, readPaydayForm } from '../../domain/forms/recordForms';
import { PAYDAY_FREQUENCIES } from '../../domain/ledger/records';
import { useBook } from '../../hooks/useBook';
import { useForm } from '../../hooks/useForm';
import { useFormats } from '../../hooks/useFormats';
import { useRecordId } from '../../hooks/useRecordId';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { applyChange } from '../../stores/ledgerStore';

export function PaydayFormScreen({ route: { params } }: ScreenProps<'PaydayForm'>): ReactElement {
  const { typedMoney, today } = useFormats();
  const id = useRecordId(params.id);
  const payday = useBook().ledger.paydays.find((saved) => saved.id === params.id);
  const form = useForm(
    (): PaydayFields => ({
      id,
      firstDate: payday?.firstDate ?? today,
      frequency: payday?.frequency ?? 'fortnightly',
      amount: typedMoney(payday?.amountCents),
    }),
    readPaydayForm,
  );
  return (
    <FormFrame
      title={t('daily.markers.payday')}
      form={form}
      onSave={(value) => applyChange(saveRecord('paydays', value))}
      deletion={
        payday && { name: t('recurring.paydays.this'), run: () => applyChange(deleteRecord('paydays', id)) }
      }
    >
      <Card>
        <DateField label={t('recurring.paydays.date')} {...form.field('firstDate')} />
        <Choices
          label={t('recurring.frequency')}
          options={PAYDAY_FREQUENCIES}
          labelOf={(name) => t(`recurring.frequencies.${name}`)}
          {...form.field('frequency')}
        />
        <Words variant="small" tone="muted">
          {t('recurring.paydays.twiceAMonth')}
        </Words>
        <AmountField label={t('recurring.paydays.amount')} {...form.field('amount')} />
      </Card>
    </FormFrame>
  );
}
