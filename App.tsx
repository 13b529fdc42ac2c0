import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Backdrop } from './src/components/Backdrop';
import { CrashBoundary, FailureScreen } from './src/components/messages/FailureScreen';
import { NoticeBar } from './src/components/messages/NoticeBar';
import { QuestionDialog } from './src/components/messages/QuestionDialog';
import { useSharedText } from './src/device/sharedText';
import { useDayChange } from './src/hooks/useDayChange';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LockGate } from './src/screens/lock/LockGate';
import { keepBackingUp } from './src/stores/backupStore';
import { openLedger, useLedgerStore } from './src/stores/ledgerStore';
import { keepRemindersCurrent } from './src/stores/reminderSync';
import { receiveShare } from './src/stores/shareStore';
import { FONT_FILES } from './src/theme/fontFiles';
import { Themed } from './src/theme/Themed';

void preventAutoHideAsync();

function Root(): ReactElement {
  const phase = useLedgerStore((state) => state.phase);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isStarting = phase === 'opening' || !(hasFonts || fontError);
  useEffect(() => void openLedger(), []);
  useEffect(() => void (isStarting || hideAsync()), [isStarting]);
  useDayChange();
  useEffect(() => (phase === 'ready' ? keepRemindersCurrent() : undefined), [phase]);
  useEffect(() => (phase === 'ready' ? keepBackingUp() : undefined), [phase]);

  if (isStarting) return <Backdrop />;
  if (phase === 'ready') {
    return (
      <LockGate>
        <RootNavigator />
        <NoticeBar />
        <QuestionDialog />
      </LockGate>
    );
  }
  // A browser's database worker cannot recover from a failed start, so there the page loads again.
  return Platform.OS === 'web' ? (
    <FailureScreen
      failure={phase === 'newer' ? phase : 'unreadableInBrowser'}
      onRetry={() => location.reload()}
    />
  ) : (
    <FailureScreen failure={phase} onRetry={() => void openLedger()} />
  );
}

export default function App(): ReactElement {
  // Above the lock and onboarding, so that a share which arrives during either is kept.
  useSharedText(receiveShare);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Themed>
          <CrashBoundary>
            <Root />
          </CrashBoundary>
        </Themed>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
