import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import type { TabRoutes } from './routes';

const PRELOAD_ORDER: (keyof TabRoutes)[] = ['Afford', 'Ledger', 'Calendar', 'Settings'];
const PAUSE_MS = 400;

/** Draws the other tabs one by one once the first is showing, so that a first visit is as quick as a second. */
export function usePreloadedTabs(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    const timers = PRELOAD_ORDER.map((name, index) =>
      setTimeout(() => navigation.preload(name), (index + 1) * PAUSE_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);
}
