import { create } from 'zustand';

interface ShareState {
  /** Shared texts not yet shown, oldest first. They are only ever in memory. A picture or file is an empty text. */
  waiting: string[];
  /** How many screens hold work that a share must not interrupt. */
  holds: number;
}

export const useShareStore = create<ShareState>(() => ({ waiting: [], holds: 0 }));

export const receiveShare = (text: string): void =>
  useShareStore.setState(({ waiting }) => ({ waiting: [...waiting, text] }));

export const dropFirstShare = (): void =>
  useShareStore.setState(({ waiting }) => ({ waiting: waiting.slice(1) }));

/** Makes shares wait until the returned function is called. */
export function holdShares(): () => void {
  useShareStore.setState(({ holds }) => ({ holds: holds + 1 }));
  return () => useShareStore.setState(({ holds }) => ({ holds: holds - 1 }));
}
