import type { Reminder } from './reminders.types';

/** A closed page can be woken only by a push server, so a browser is never given anything to schedule. */
export const reminder: Reminder = {
  schedule: () => Promise.reject(new Error('Reminders need the phone app.')),
  cancelAll: () => Promise.resolve(),
  permission: () => Promise.resolve('needsPhone'),
};
