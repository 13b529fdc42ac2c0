import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import { clearPurchase, purchaseOn, useAffordStore } from '../../../stores/affordStore';

export function ClearButton(): ReactElement | false {
  const hasPrice = useDeferredValue(useAffordStore(({ fields }) => fields.amount !== ''));
  return hasPrice && <IconButton icon="eraser" label={t('afford.clear')} onPress={clearPurchase} />;
}

export function SaveAsDebtButton(): ReactElement {
  const navigation = useNavigation();
  const { today } = useFormats();

  function openForm(): void {
    const fields = purchaseOn(useAffordStore.getState(), today);
    navigation.navigate('DebtForm', { kind: fields.kind, fields, isFromAfford: true });
  }

  return <PillButton label={t('afford.saveAsDebt')} onPress={openForm} />;
}
