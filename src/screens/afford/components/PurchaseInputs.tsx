import { memo, type ReactElement, useState } from 'react';
import { PillButton } from '../../../components/buttons/PillButton';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/forms/DateField';
import { CountAndInterval, PriceField } from '../../../components/forms/PlanInputs';
import { NoteLine } from '../../../components/messages/NoteLine';
import { Box } from '../../../components/primitives/Box';
import {
  PRESET_NAMES,
  type PresetName,
  presetOf,
  withFirstDate,
  withPreset,
} from '../../../domain/forms/affordForm';
import type { DebtFields } from '../../../domain/forms/debtForm';
import type { FieldSet } from '../../../hooks/useForm';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import { revisePurchase } from '../../../stores/affordStore';
import { layout } from '../../../theme/metrics';

interface Props {
  form: FieldSet<DebtFields>;
  /** The plan is tested as its list of payments, not as an even split. */
  isListed: boolean;
}

const Presets = memo(function Presets({ chosen }: { chosen: PresetName | undefined }): ReactElement[] {
  const { today } = useFormats();
  return PRESET_NAMES.map((name) => (
    <PillButton
      key={name}
      role="radio"
      aria-checked={name === chosen}
      label={t(`afford.presets.${name}`)}
      look={name === chosen ? 'main' : 'plain'}
      isCompact
      grows
      onPress={() => revisePurchase((fields) => withPreset(fields, name, today), today)}
    />
  ));
});

export function PurchaseInputs({ form, isListed }: Props): ReactElement {
  const formats = useFormats();
  const { fields } = form;
  const [wantsCustom, setWantsCustom] = useState(false);
  const isZeroPercent = fields.kind === 'deferred_interest';
  const isUneven = isListed || isZeroPercent;
  const preset = isUneven ? undefined : presetOf(fields, formats.today);
  const dateError = form.field('firstDate').error;
  const isCustom = !preset && !isUneven;
  const isEditing =
    !isZeroPercent && (wantsCustom || !!form.field('count').error || !!form.field('every').error);
  const customLabel = t(fields.every === '1' ? `afford.custom.${fields.unit}` : 'afford.custom.other', {
    payments: fields.count,
    every: fields.every,
    unit: fields.unit,
  });

  return (
    <Card>
      <Box style={layout.fields}>
        <PriceField form={form} />
        <DateField
          label={t('afford.firstPayment')}
          basis={114}
          earliest={formats.today}
          value={fields.firstDate}
          error={dateError}
          onChange={(day) => revisePurchase((current) => withFirstDate(current, day, formats), formats.today)}
        />
      </Box>
      <Box style={layout.wrap}>
        <Presets chosen={preset} />
        {!isZeroPercent && (
          <PillButton
            aria-expanded={isEditing}
            label={isCustom ? customLabel : t('afford.presets.other')}
            icon="pencil"
            look={isCustom ? 'main' : 'plain'}
            isCompact
            grows
            onPress={() => setWantsCustom(!isEditing)}
          />
        )}
      </Box>
      {isEditing && <CountAndInterval form={form} />}
      {isUneven && (
        <NoteLine
          icon="format-list-numbered"
          tone="muted"
          text={t(isZeroPercent ? 'afford.zeroPercentNote' : 'afford.listedNote')}
        />
      )}
    </Card>
  );
}
