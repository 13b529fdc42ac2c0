// The inputs of an even plan, shared by Afford and the Debt form.
import type { ReactElement } from 'react';
import type { DebtFields } from '../../domain/forms/debtForm';
import { INTERVAL_UNITS } from '../../domain/forms/planForm';
import type { FieldSet } from '../../hooks/useForm';
import { t } from '../../locales';
import { layout } from '../../theme/metrics';
import { IconButton } from '../buttons/IconButton';
import { Box } from '../primitives/Box';
import { Choices } from './Choices';
import { AmountField, CountField } from './TextField';

interface Props {
  form: FieldSet<DebtFields>;
}

export function PriceField({ form }: Props): ReactElement {
  const { fields, set } = form;
  const { amountIs } = fields;
  const other = amountIs === 'total' ? 'each' : 'total';
  return (
    <AmountField
      label={t(`afford.amountIs.${amountIs}`)}
      basis={142}
      accessory={
        <IconButton
          icon="swap-horizontal"
          label={t(`afford.switchTo.${other}`)}
          onPress={() => set({ amountIs: other })}
        />
      }
      {...form.field('amount')}
    />
  );
}

export function CountAndInterval({ form }: Props): ReactElement {
  return (
    <>
      <Box style={layout.fields}>
        <CountField label={t('afford.count')} basis={100} {...form.field('count')} />
        <CountField
          label={t('afford.every', { unit: form.fields.unit })}
          basis={100}
          {...form.field('every')}
        />
      </Box>
      <Choices
        label={t('afford.unit')}
        options={INTERVAL_UNITS}
        labelOf={(unit) => t(`afford.units.${unit}`)}
        {...form.field('unit')}
      />
    </>
  );
}
