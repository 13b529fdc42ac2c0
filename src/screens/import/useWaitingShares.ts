import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormats } from '../../hooks/useFormats';
import type { StackRoutes } from '../../navigation/routes';
import { dropFirstShare, useShareStore } from '../../stores/shareStore';
import { routeForText } from './routeForText';

// These hold a plan that is not saved yet, even when nothing has been typed.
const UNSAVED_PLAN_SCREENS = new Set<string>(['Import', 'DebtForm'] satisfies (keyof StackRoutes)[]);

/** Opens the oldest shared text as soon as that interrupts nothing. */
export function useWaitingShares(): void {
  const navigation = useNavigation();
  const formats = useFormats();
  const text = useShareStore(({ waiting, holds }) => (holds === 0 ? waiting[0] : undefined));
  const isBusy = useNavigationState(({ routes }) =>
    routes.some(({ name }) => UNSAVED_PLAN_SCREENS.has(name)),
  );
  useEffect(() => {
    if (text === undefined || isBusy) return;
    const route = routeForText(text, formats, 'push');
    navigation.dispatch(
      typeof route === 'string'
        ? StackActions.push('Paste', { unreadable: route } satisfies StackRoutes['Paste'])
        : route,
    );
    dropFirstShare();
  }, [text, isBusy, navigation, formats]);
}
