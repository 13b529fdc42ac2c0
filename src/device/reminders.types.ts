export interface ReminderItem {
  at: Date;
  title: string;
  body: string;
}

export type ReminderPermission = 'granted' | 'denied' | 'needsPhone';

export interface Reminder {
  /** Adds to what is scheduled. */
  schedule(items: ReminderItem[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** The phone's own question is shown only with `ask`. */
  permission(options?: { ask: boolean }): Promise<ReminderPermission>;
}
