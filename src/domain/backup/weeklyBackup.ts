import { type Day, daysBetween } from '../dates/day';
import { dayOfInstant, type Instant } from '../dates/instant';
import type { Settings } from '../ledger/records';

const DAYS_BETWEEN_BACKUPS = 7;

export function isBackupDue({ backupOn, lastBackupAt }: Settings, today: Day): boolean {
  if (!backupOn || !lastBackupAt) return backupOn;
  const days = daysBetween(dayOfInstant(lastBackupAt), today);
  // A backup dated by a wrong clock must not put off all later ones. Flying west goes back a day at most.
  return days >= DAYS_BETWEEN_BACKUPS || days < -1;
}

/** To the millisecond, so that no backup takes the name of another. */
export const backupFileName = (now: Instant): string =>
  `pay-later-backup-${now.slice(0, 10)}-${now.slice(11, 23).replace(/\D/g, '')}.json`;
