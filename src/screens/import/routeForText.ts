import { StackActions, type StackActionType } from '@react-navigation/native';
import type { FormContext } from '../../domain/forms/fieldReader';
import { readConfirmation } from '../../domain/import/readConfirmation';
import type { StackRoutes, Unreadable } from '../../navigation/routes';

const BARE_LINK = /^(?:https?:\/\/|www\.)\S+$/i;

/** The screen that a shared or pasted text leads to, or why it leads to none. */
export function routeForText(
  text: string,
  context: FormContext,
  how: 'push' | 'replace',
): StackActionType | Unreadable {
  const confirmation = readConfirmation(text, context);
  if (confirmation.refused) return confirmation.refused;
  if (text.trim() === '') return 'noText';
  if (BARE_LINK.test(text.trim())) return 'link';
  return Object.keys(confirmation).length > 0
    ? StackActions[how]('Import', { text, confirmation } satisfies StackRoutes['Import'])
    : StackActions[how]('DebtForm', { kind: 'bnpl', sharedText: text } satisfies StackRoutes['DebtForm']);
}
