// Stands in for expo-share-intent's hook: it holds one share until it is reset.
import { create } from 'zustand';

const NOTHING = { type: null, text: null, webUrl: null, files: null };

export const shareSheet = create(() => ({ shareIntent: NOTHING }));

export const share = (shareIntent) => shareSheet.setState({ shareIntent: { ...NOTHING, ...shareIntent } });

export const shareText = (text) => share({ type: text.includes('http') ? 'weburl' : 'text', text });

export const useShareIntent = () => ({ ...shareSheet(), resetShareIntent: () => share({}) });
