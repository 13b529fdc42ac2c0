import type { ReactElement } from 'react';
import { DateField } from '../../../components/forms/DateField';
import { CountAndInterval, PriceField } from '../../../components/forms/PlanInputs';
import { AmountField, TextField } from '../../../components/forms/TextField';
import { Box } from '../../../components/primitives/Box';
import { type DebtFields, isEvenKind } from '../../../domain/forms/debtForm';
import type { FieldSet } from '../../../hooks/useForm';
import { t } from '../../../locales';
import { layout } from '../../../theme/metrics';

/** The fields that differ by kind of debt. */
export function TermInputs({ form }: { form: FieldSet<DebtFields> }): ReactElement {
  const { kind } = form.fields;
  return (
    <>
      <Box style={layout.fields}>
        {isEvenKind(kind) ? (
          <PriceField form={form} />
        ) : (
          <AmountField label={t('afford.amountIs.total')} basis={142} {...form.field('amount')} />
        )}
        <DateField
          label={t(kind === 'one_time_bill' ? 'debts.form.dueDate' : 'afford.firstPayment')}
          basis={114}
          {...form.field('firstDate')}
        />
      </Box>
      {isEvenKind(kind) && <CountAndInterval form={form} />}
      {kind === 'deferred_interest' && (
        <Box style={layout.fields}>
          <DateField label={t('debts.form.deadline')} basis={142} {...form.field('promoEndDate')} />
          <TextField
            label={t('debts.form.rate')}
            hint={t('debts.form.rateHint')}
            basis={142}
            inputMode="decimal"
            {...form.field('rate')}
          />
        </Box>
      )}
    </>
  );
}
