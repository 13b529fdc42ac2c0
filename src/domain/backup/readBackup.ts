import { type EncryptedBackup, readEncryptedBackup } from './encryptedBackup';
import { openEnvelope } from './envelope';
import { type Backup, readPlainBackup } from './plainBackup';

/** A backup that is ready to restore, or one that waits for its passphrase. Throws a `BackupRefusal`. */
export function readBackup(bytes: Uint8Array): Backup | EncryptedBackup {
  const file = openEnvelope(bytes);
  return 'encryption' in file ? readEncryptedBackup(file) : readPlainBackup(file);
}
