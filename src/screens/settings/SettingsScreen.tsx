import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/ScreenFrame';
import { t } from '../../locales';
import { MoneySection } from './components/MoneySection';

export function SettingsScreen(): ReactElement {
  return (
    <ScreenFrame title={t('common.tabs.Settings')}>
      <MoneySection />
    </ScreenFrame>
  );
}
