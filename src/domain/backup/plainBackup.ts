import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import * as z from 'zod/mini';
import type { Instant } from '../dates/instant';
import type { Ledger } from '../ledger/records';
import { instantRule } from '../ledger/rules';
import { type BackupData, backupDataOf, backupDataSchema, DATA_KEYS } from './backupData';
import { checkRecords } from './checkRecords';
import { closeEnvelope, shaped } from './envelope';
import { BackupRefusal } from './refusal';

export interface Backup {
  createdAt: Instant;
  data: BackupData;
}

const plainSchema = z.object({
  createdAt: instantRule,
  data: backupDataSchema,
  sha256: z.optional(z.string()),
});

const SORTED_KEYS = [...new Set(['createdAt', 'data', ...DATA_KEYS])].sort();

/** Over sorted keys and no spacing, so that a changed digit shows and a change of layout does not. */
const checksumOf = (backup: Backup): string =>
  bytesToHex(sha256(new TextEncoder().encode(JSON.stringify(backup, SORTED_KEYS))));

export function writePlainBackup(ledger: Ledger, createdAt: Instant): Uint8Array {
  const data = backupDataOf(ledger);
  return closeEnvelope({ createdAt, sha256: checksumOf({ createdAt, data }), data });
}

/** Takes what `openEnvelope` gives. What it returns can be stored as it is. */
export function readPlainBackup(file: object): Backup {
  const { sha256: checksum, ...backup } = shaped(plainSchema, file);
  checkRecords(backup.data);
  if (checksum !== undefined && checksum !== checksumOf(backup)) throw new BackupRefusal('altered');
  return backup;
}
