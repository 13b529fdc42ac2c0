import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { t } from '../../locales';
import { PillButton } from './PillButton';

export function SetLimitButton({ isCompact }: { isCompact?: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <PillButton
      label={t('afford.setLimit')}
      isCompact={isCompact}
      onPress={() => navigation.navigate('Limit')}
    />
  );
}
