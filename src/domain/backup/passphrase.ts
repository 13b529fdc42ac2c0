export const MIN_PASSPHRASE_LENGTH = 8;

export interface PassphraseErrors {
  passphrase?: 'tooShort';
  repeated?: 'differs';
}

/** Spaces count, at the ends too: a passphrase is never trimmed. */
export function newPassphraseErrors(passphrase: string, repeated: string): PassphraseErrors | null {
  const normalised = passphrase.normalize('NFKC');
  if ([...normalised].length < MIN_PASSPHRASE_LENGTH) return { passphrase: 'tooShort' };
  return repeated.normalize('NFKC') === normalised ? null : { repeated: 'differs' };
}
