import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import type { ToastService } from '@/lib/services';
import { PALETTES } from '@/theme/tokens';

const DURATION_MS = 5000;
const MAX_LINE_COUNT = 4;
/** Clears the home indicator (34), the tab bar (70) and a padded button above it (72). */
const BOTTOM_MARGIN_DP = 176;

function showToast(message: string): void {
  // The snackbar is drawn in the app's window, which an open keyboard covers.
  Keyboard.dismiss();
  // No fontFamily: Android throws unless the font is in the APK's assets/fonts directory.
  Snackbar.show({
    text: message,
    duration: DURATION_MS,
    numberOfLines: MAX_LINE_COUNT,
    marginBottom: BOTTOM_MARGIN_DP,
    // This pair is distinct from the page in both themes.
    backgroundColor: PALETTES.dark.border,
    textColor: PALETTES.dark.primary,
  });
  // Android's snackbar is a live region; the iOS view posts no VoiceOver notification.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export const deviceToast: ToastService = { showToast };
