import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { NextFrame } from '../../../components/NextFrame';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import { clearPurchase, purchaseOn, useAffordStore } from '../../../stores/affordStore';

export function ClearButton(): ReactElement {
  const hasPrice = useAffordStore(({ fields }) => fields.amount !== '');
  return (
    <NextFrame>
      {hasPrice && <IconButton icon="eraser" label={t('afford.clear')} onPress={clearPurchase} />}
    </NextFrame>
  );
}

export function SaveAsDebtButton(): ReactElement {
  const navigation = useNavigation();
  const { today } = useFormats();

  function openForm(): void {
    const fields = purchaseOn(useAffordStore.getState(), today);
    navigation.navigate('DebtForm', { kind: fields.kind, fields, isFromAfford: true });
  }

  return (
    <NextFrame>
      <PillButton label={t('afford.saveAsDebt')} onPress={openForm} />
    </NextFrame>
  );
}
