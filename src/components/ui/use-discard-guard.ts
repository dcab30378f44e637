import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirm, type ConfirmOptions } from './DialogHost';

export const DISCARD_DIALOG: ConfirmOptions = {
  title: 'Discard changes?',
  message: 'What you have entered here has not been saved.',
  confirmLabel: 'Discard',
  confirmVariant: 'danger',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before a button, a swipe or Android's back button leaves a screen with unsaved changes.
 * Returns a function that turns the guard off: call it after a save, before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isDisabled.current) {
      if (!(await requestConfirmation(DISCARD_DIALOG))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function disableGuard(): void {
    isDisabled.current = true;
  };
}
