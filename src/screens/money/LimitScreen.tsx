import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { FormFrame } from '../../components/forms/FormFrame';
import { AmountField } from '../../components/forms/TextField';
import { updateSettings } from '../../domain/changes/settings';
import { readLimitForm } from '../../domain/forms/amountForms';
import { useForm } from '../../hooks/useForm';
import { useFormats } from '../../hooks/useFormats';
import { t } from '../../locales';
import { applyChange, currentLedger } from '../../stores/ledgerStore';

export function LimitScreen(): ReactElement {
  const { typedMoney } = useFormats();
  const form = useForm(
    () => ({ amount: typedMoney(currentLedger().settings.monthlyLimitCents) }),
    readLimitForm,
  );
  return (
    <FormFrame
      title={t('common.limit.label')}
      form={form}
      onSave={(limit) => applyChange(updateSettings(limit))}
    >
      <Card>
        <AmountField
          label={t('common.limit.label')}
          hint={t('common.limit.hint')}
          autoFocus
          {...form.field('amount')}
        />
      </Card>
    </FormFrame>
  );
}
