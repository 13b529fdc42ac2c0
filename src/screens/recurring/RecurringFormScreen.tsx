import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Choices } from '../../components/forms/Choices';
import { DateField } from '../../components/forms/DateField';
import { FormFrame } from '../../components/forms/FormFrame';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { AmountField, TextField } from '../../components/forms/TextField';
import { Box } from '../../components/primitives/Box';
import { deleteRecord, saveRecord } from '../../domain/changes/records';
import { readRecurringForm, type RecurringFields } from '../../domain/forms/recordForms';
import { RECURRING_FREQUENCIES } from '../../domain/ledger/records';
import { useBook } from '../../hooks/useBook';
import { useForm } from '../../hooks/useForm';
import { useFormats } from '../../hooks/useFormats';
import { useRecordId } from '../../hooks/useRecordId';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { applyChange } from '../../stores/ledgerStore';
import { layout } from '../../theme/metrics';
import { OverdueDates } from './OverdueDates';

export function RecurringFormScreen({ route: { params } }: ScreenProps<'RecurringForm'>): ReactElement {
  const book = useBook();
  const { typedMoney } = useFormats();
  const id = useRecordId(params.id);
  const saved = book.ledger.recurring.find((item) => item.id === params.id);
  const form = useForm(
    (): RecurringFields =>
      saved
        ? { ...saved, amount: typedMoney(saved.amountCents) }
        : {
            id,
            type: params.type ?? 'bill',
            name: '',
            amount: '',
            frequency: 'monthly',
            nextDate: book.today,
            countsToLimit: true,
          },
    readRecurringForm,
  );
  return (
    <FormFrame
      title={t(`debts.kinds.${form.fields.type}.name`)}
      form={form}
      onSave={(item) => applyChange(saveRecord('recurring', item))}
      deletion={saved && { name: saved.name, run: () => applyChange(deleteRecord('recurring', id)) }}
    >
      <Card>
        <TextField label={t('common.name')} {...form.field('name')} />
        <Box style={layout.fields}>
          <AmountField label={t('common.amount')} basis={140} {...form.field('amount')} />
          <DateField label={t('recurring.firstDate')} basis={140} {...form.field('nextDate')} />
        </Box>
        <Choices
          label={t('recurring.frequency')}
          options={RECURRING_FREQUENCIES}
          labelOf={(name) => t(`recurring.frequencies.${name}`)}
          {...form.field('frequency')}
        />
        <SwitchRow
          label={t('recurring.countsToLimit')}
          hint={t('recurring.countsToLimitHint')}
          {...form.field('countsToLimit')}
        />
      </Card>
      {saved && <OverdueDates book={book} bill={saved} />}
    </FormFrame>
  );
}
