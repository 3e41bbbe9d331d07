import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { Biometrics, PromptResult } from '@/lib/ports/biometrics';

const ENDINGS: Partial<Record<LocalAuthentication.LocalAuthenticationError, PromptResult>> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  lockout: 'lockedOut',
};

const FULL_BLUR = 1;

export const biometrics: Biometrics = {
  async security() {
    const [hasHardware, isEnrolled, level] = await Promise.all([
      LocalAuthentication.hasHardwareAsync(),
      LocalAuthentication.isEnrolledAsync(),
      LocalAuthentication.getEnrolledLevelAsync(),
    ]);
    const withHardware = isEnrolled ? 'ready' : 'notEnrolled';
    return {
      biometrics: hasHardware ? withHardware : 'noHardware',
      hasPasscode: level !== LocalAuthentication.SecurityLevel.NONE,
    };
  },

  async prompt({ message, cancelLabel, allowsPasscode }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: !allowsPasscode,
      // An empty label hides iOS's passcode button.
      fallbackLabel: allowsPasscode ? undefined : '',
    });
    return result.success ? 'passed' : (ENDINGS[result.error] ?? 'failed');
  },

  async coverInSwitcher(isCovered) {
    if (Platform.OS === 'android') {
      // One flag serves the switcher and screenshots. A new window lacks it, and the library sets it
      // again only after it was released.
      await ScreenCapture.allowScreenCaptureAsync();
      return isCovered ? ScreenCapture.preventScreenCaptureAsync() : undefined;
    }
    return isCovered
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
