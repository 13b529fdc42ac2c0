import type { ReactElement, ReactNode } from 'react';
import type { DetailFields } from '../../domain/forms/debtForm';
import type { FieldSet } from '../../hooks/useForm';
import { t } from '../../locales';
import { Card } from '../Card';
import { TextField } from './TextField';

interface Props {
  form: Pick<FieldSet<DetailFields>, 'field'>;
  children?: ReactNode;
}

/** A debt's optional lender and notes. */
export function DetailInputs({ form, children }: Props): ReactElement {
  return (
    <Card>
      <TextField label={t('debts.form.lender')} autoCapitalize="words" {...form.field('lender')} />
      <TextField label={t('debts.form.notes')} multiline {...form.field('notes')} />
      {children}
    </Card>
  );
}
