import type { ScreenLock } from './lock.types';

/** A browser has neither the phone's screen lock nor its app switcher. */
export const screenLock: ScreenLock = {
  authenticate: () => Promise.resolve('needsPhone'),
  hideFromAppSwitcher: () => Promise.resolve(),
  closeDialogs: () => Promise.resolve(),
};
