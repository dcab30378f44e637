import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { Snackbar, type SnackBarOptions } from 'react-native-snackbar';

import { deviceToast } from '@/lib/device/toast';
import { PALETTES } from '@/theme/tokens';

jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }));

const MESSAGE = 'Could not save the job.';

function captureSnackbarOptions(): SnackBarOptions | undefined {
  deviceToast.showToast(MESSAGE);
  return jest.mocked(Snackbar.show).mock.lastCall?.[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('showToast', () => {
  it('shows message in token colours', () => {
    expect(captureSnackbarOptions()).toMatchObject({
      text: MESSAGE,
      backgroundColor: PALETTES.dark.border,
      textColor: PALETTES.dark.primary,
    });
  });

  it('sets a bottom margin that clears the tab bar and a button', () => {
    expect(captureSnackbarOptions()?.marginBottom).toBeGreaterThanOrEqual(176);
  });

  it('passes no fontFamily, which Android cannot load at run time', () => {
    expect(captureSnackbarOptions()).not.toHaveProperty('fontFamily');
  });

  it('dismisses the keyboard', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    deviceToast.showToast(MESSAGE);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('announces message to VoiceOver on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    deviceToast.showToast(MESSAGE);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(MESSAGE);
  });

  it('makes no second announcement on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    deviceToast.showToast(MESSAGE);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});
