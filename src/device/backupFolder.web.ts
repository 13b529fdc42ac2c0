import type { BackupFolder } from './backupFolder.types';

const DOWNLOAD_GRACE_MS = 60_000;

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const backupFolder: BackupFolder = {
  hasFolders: false,
  keepsAccess: false,
  choose: () => Promise.resolve('downloads'),
  nameOf: () => null,
  // A download should follow a tap.
  mustChooseAgain: () => true,

  // A page cannot read a download back.
  async write(_folder, name, bytes) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: 'application/json' }));
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  },

  async pickFile(checkSize) {
    const file = await chooseFile();
    if (!file) return null;
    checkSize(file.size);
    return new Uint8Array(await file.arrayBuffer());
  },
};
