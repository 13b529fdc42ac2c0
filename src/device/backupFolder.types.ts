export interface BackupFolder {
  /** False in a browser, where a backup is a download. */
  hasFolders: boolean;
  /** Whether a chosen folder stays open to the app after it quits. */
  keepsAccess: boolean;
  /** The chosen folder's address. Null if the user cancels. */
  choose(current: string | null): Promise<string | null>;
  /** The folder's name, where its address shows one. */
  nameOf(folder: string): string | null;
  /** Whether writing has to wait for the user to `choose` again. This is not a failure. */
  mustChooseAgain(folder: string): boolean;
  /** Adds a new file and reads it back. Throws unless the folder kept every byte. */
  write(folder: string, name: string, bytes: Uint8Array): Promise<void>;
  /** The content of a file that the user picks; null if they cancel. `checkSize` can throw to leave it unread. */
  pickFile(checkSize: (byteCount: number) => void): Promise<Uint8Array | null>;
}
