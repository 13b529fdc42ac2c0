import { useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useReducer, useSyncExternalStore } from 'react';
import type { MonthBook } from '../domain/months/monthBook';
import { useLedgerStore } from '../stores/ledgerStore';

// After the screen in front, and its snackbar, have shown the change.
const CATCH_UP_MS = 300;

const currentBook = (): MonthBook => useLedgerStore.getState().book;

/** The ledger and its months. A screen out of sight follows in the background, or at once when it returns. */
export function useBook(): MonthBook {
  const navigation = useNavigation();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function follow(): void {
        clearTimeout(timer);
        if (navigation.isFocused()) notify();
        // Unlike `notify`, a transition gives way to a tap.
        else timer = setTimeout(() => startTransition(redraw), CATCH_UP_MS);
      }
      const stops = [
        useLedgerStore.subscribe(follow),
        navigation.addListener('focus', follow),
        () => clearTimeout(timer),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, currentBook);
}
