// The two actions that replace every record. Each asks first, and gives false if nothing was changed.
import { REGION_CURRENCY } from '../device/region';
import { type BackupData, restoreData } from '../domain/backup/backupData';
import type { Backup } from '../domain/backup/plainBackup';
import type { Change } from '../domain/changes/change';
import { emptyLedger } from '../domain/ledger/emptyLedger';
import { t } from '../locales';
import { instantText } from '../locales/instantText';
import { clearPurchase } from './affordStore';
import { currentLedger, replaceLedger } from './ledgerStore';
import { mayEndLock } from './lockStore';
import { showNotice } from './noticeStore';
import { confirm } from './questionStore';

async function replaceWith(change: Change, text: string): Promise<boolean> {
  if (!(await replaceLedger(change))) return false;
  clearPurchase();
  showNotice({ text });
  return true;
}

const contentsOf = ({ debts, recurring, savingsGoals, paydays }: BackupData): string =>
  t('safety.restore.contents', {
    debts: t('safety.restore.debts', { count: debts.length }),
    others: t('safety.restore.others', { count: recurring.length + savingsGoals.length + paydays.length }),
  });

export async function restoreAfterAsking({ createdAt, data }: Backup): Promise<boolean> {
  const question = t('safety.restore.question', {
    when: instantText(createdAt),
    currency: data.settings.currency,
    incoming: contentsOf(data),
    current: contentsOf(currentLedger()),
    returnObjects: true,
  });
  return (
    (await confirm({ ...question, isDestructive: true })) &&
    replaceWith(restoreData(data), t('safety.restore.done'))
  );
}

/** The settings go too, which ends the lock and cancels the reminders. */
export const eraseAfterAsking = async (): Promise<boolean> =>
  (await confirm({ ...t('safety.erase.question', { returnObjects: true }), isDestructive: true })) &&
  (await mayEndLock('erase')) &&
  replaceWith(() => emptyLedger(REGION_CURRENCY), t('safety.erase.done'));
