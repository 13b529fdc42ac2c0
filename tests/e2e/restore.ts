import { writePlainBackup } from '../../src/domain/backup/plainBackup';

/** On the Restore screen: picks a file with these bytes. */
export async function chooseBackup(app, bytes) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(/^Choose (a backup|another) file$/);
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(bytes) };
  await (await chooser).setFiles(file);
}

/** Loads a whole ledger into an onboarded app that is showing its tabs, and ends on the Dashboard. */
export async function restoreLedger(app, ledger) {
  await app.tap('Settings');
  await app.tap(/^Restore a backup,/);
  await chooseBackup(app, writePlainBackup(ledger, '2027-01-06T08:00:00.000+00:00'));
  await app.tap('Replace all data');
  await app.sees('Backup restored');
  await app.tap('OK');
}
