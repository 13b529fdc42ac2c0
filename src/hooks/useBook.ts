import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { MonthBook } from '../domain/months/monthBook';
import { useLedgerStore } from '../stores/ledgerStore';

const currentBook = (): MonthBook => useLedgerStore.getState().book;

/** The ledger and its months. A screen that is out of sight skips changes and catches up when it returns. */
export function useBook(): MonthBook {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        useLedgerStore.subscribe(() => navigation.isFocused() && notify()),
        navigation.addListener('focus', notify),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, currentBook);
}
