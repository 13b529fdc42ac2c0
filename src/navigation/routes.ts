import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DebtFields, PlanKind } from '../domain/forms/debtForm';
import type { Confirmation } from '../domain/import/confirmation';
import type { Recurring } from '../domain/ledger/records';

export type TabRoutes = Record<'Dashboard' | 'Calendar' | 'Ledger' | 'Afford' | 'Settings', undefined>;

/** Why a shared text cannot be read at all. */
export type Unreadable = 'tooLong' | 'link' | 'noText';

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  KindPicker: { of: 'debts' | 'recurring' };
  DebtForm: {
    kind: PlanKind;
    debtId?: string;
    fields?: DebtFields;
    sharedText?: string;
    isFromAfford?: boolean;
  };
  DebtDetail: { debtId: string };
  CardForm: { debtId?: string };
  ConfirmBalance: { debtId: string };
  ChangePayment: { installmentId: string };
  RecordAmount: { debtId: string; what: 'payment' | 'refund' };
  RecurringForm: { id?: string; type?: Recurring['type'] };
  GoalForm: { id?: string };
  Paydays: undefined;
  PaydayForm: { id?: string };
  Paste: { unreadable: Unreadable } | undefined;
  Import: { text: string; confirmation: Confirmation };
  Limit: undefined;
  Currency: undefined;
  Backup: undefined;
  Restore: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation gets its types
    interface RootParamList extends StackRoutes {}
  }
}
