export type Authentication = 'success' | 'cancel' | 'notEnrolled' | 'needsPhone';

export interface ScreenLock {
  /** Asks for the phone's face, fingerprint, PIN, pattern or passcode. */
  authenticate(prompt: string): Promise<Authentication>;
  hideFromAppSwitcher(isHidden: boolean): Promise<void>;
  /** Closes the phone's own dialogs, which the lock screen cannot cover. */
  closeDialogs(): Promise<void>;
}
