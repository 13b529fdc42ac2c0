import { create } from 'zustand';

export interface Notice {
  text: string;
  isError?: boolean;
  undo?: () => void;
}

/** The snackbar's message. */
export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

export const showNotice = (notice: Notice): void => useNoticeStore.setState({ notice });

export const dismissNotice = (): void => useNoticeStore.setState({ notice: null });
