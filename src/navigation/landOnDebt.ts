import { CommonActions, type NavigationAction, type NavigationState } from '@react-navigation/native';

/** Closes the screens that led to a new debt and shows it, with the tabs beneath. */
export const landOnDebt =
  (debtId: string) =>
  (state: NavigationState): NavigationAction =>
    CommonActions.reset({
      ...state,
      index: 1,
      routes: [state.routes[0]!, { name: 'DebtDetail', params: { debtId } }],
    } as NavigationState);
