export function BackupNotice(): null {
  return null;
}
