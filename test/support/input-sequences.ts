import { act, fireEvent, screen } from '@testing-library/react-native';

import { typeKeys } from './record-screens';
import { waitUntilIdle } from './start-app';
import { getButton } from './user-actions';

/** Clears the field and types `keys` one at a time. Leaves it focused. */
export async function retypeKeys(label: string, keys: string) {
  fireEvent.changeText(screen.getByLabelText(label), '');
  await typeKeys(label, keys);
}

/**
 * Presses twice in one frame, and again 150 ms later, when a local write has finished. Calls the
 * handler itself: `fireEvent` skips an unmounted button, which a closing screen still shows.
 */
export async function pressRepeatedly(name: string) {
  let element = getButton(name);
  while (element.parent && !element.props.onPress) element = element.parent;
  const { onPress } = element.props;
  await act(async () => {
    onPress();
    onPress();
  });
  await act(() => jest.advanceTimersByTimeAsync(150));
  await act(async () => void onPress());
  await waitUntilIdle();
}
