import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenLock } from './lock.types';

const FULL_BLUR = 1;

export const screenLock: ScreenLock = {
  async authenticate(promptMessage) {
    // Not isEnrolledAsync, which turns away a phone that has only a PIN.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'notEnrolled';
    // Every failure counts as a cancel. iOS says "not_enrolled" of biometrics alone, which must not open the app.
    return (await authenticateAsync({ promptMessage })).success ? 'success' : 'cancel';
  },

  hideFromAppSwitcher(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
    }
    // Android has one flag for the switcher and for screenshots.
    return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },

  async closeDialogs() {
    if (Platform.OS !== 'android') return;
    await Promise.allSettled([DateTimePickerAndroid.dismiss('date'), DateTimePickerAndroid.dismiss('time')]);
  },
};
