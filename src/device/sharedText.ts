import { File, Paths } from 'expo-file-system';
import { type ShareIntentFile, useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent, useRef } from 'react';

// iOS reports one share twice: when its link arrives and when the app turns active.
const REPEAT_WINDOW_MS = 2_000;

/** The share library copies pictures and files into the app's folders. Any other path is the user's original. */
function deleteCopies(files: ShareIntentFile[]): void {
  const ownFolders = [Paths.cache, ...Object.values(Paths.appleSharedContainers)];
  const asPath = (uri: string): string => uri.replace(/^file:\/\/(\/private)?/, '');
  for (const { path } of files) {
    if (!ownFolders.some(({ uri }) => asPath(path).startsWith(asPath(uri)))) continue;
    const copy = new File(path);
    if (copy.exists) copy.delete();
  }
}

/** Reports each text shared into the app, on a cold start or while it runs. A picture or file is an empty text. */
export function useSharedText(onShare: (text: string) => void): void {
  // The lock prompt makes the app inactive, which would otherwise clear the share.
  const { shareIntent, resetShareIntent } = useShareIntent({ resetOnBackground: false });
  const last = useRef({ text: '', at: 0 });

  const take = useEffectEvent(() => {
    // Text with a link in it arrives as type "weburl".
    const text = shareIntent.text ?? '';
    if (text !== last.current.text || Date.now() - last.current.at > REPEAT_WINDOW_MS) onShare(text);
    last.current = { text, at: Date.now() };
    // iOS keeps the text in app-group storage until this call.
    resetShareIntent();
    if (shareIntent.files) deleteCopies(shareIntent.files);
  });

  useEffect(() => {
    if (shareIntent.type) take();
  }, [shareIntent]);
}
