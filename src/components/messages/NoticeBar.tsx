import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSettled } from '../../hooks/useSettled';
import { t } from '../../locales';
import { dismissNotice, useNoticeStore } from '../../stores/noticeStore';
import { GUTTER, layout } from '../../theme/metrics';

const NOTICE_MS = 6_000;

export function NoticeBar(): ReactElement | null {
  const notice = useNoticeStore((state) => state.notice);
  // It waits for the change that it reports to be drawn, but leaves at once.
  if (useSettled(notice) !== notice || !notice) return null;
  const { text, isError, undo } = notice;
  const action = undo ? { label: t('common.undo'), onPress: undo } : { label: t('common.ok') };
  return (
    <Snackbar
      key={text}
      visible
      onDismiss={dismissNotice}
      duration={isError ? Infinity : NOTICE_MS}
      action={action}
      style={styles.bar}
      wrapperStyle={[layout.column, styles.aboveButtons]}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 16, marginHorizontal: GUTTER },
  // Clear of the tab bar and of a form's Save.
  aboveButtons: { bottom: 76 },
});
