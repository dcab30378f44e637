import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getButton, getRadio, queryButton, type AccessibleName } from './screen-queries';
import { advanceTimersInSteps, waitUntilIdle } from './start-app';

/** 150 ms in total, with a render after each step. */
const TAP_INTERVAL_STEP_COUNT = 3;
const TAP_INTERVAL_STEP_MS = 50;

export async function pressButton(name: AccessibleName) {
  fireEvent.press(getButton(name));
  await waitUntilIdle();
}

function getPressHandler(name: AccessibleName): () => unknown {
  let element = getButton(name);
  while (element.parent && !element.props.onPress) element = element.parent;
  return element.props.onPress;
}

/**
 * Sends the second tap at both timings: in the same frame, and 150 ms later, when a local write
 * has finished. The later tap targets `replacementName` if that button replaces the first.
 */
export async function doubleTapButton(name: AccessibleName, replacementName?: AccessibleName) {
  const button = getButton(name);
  const handlePress = getPressHandler(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTimersInSteps(TAP_INTERVAL_STEP_COUNT, TAP_INTERVAL_STEP_MS);

  const laterTarget = replacementName ? getButton(replacementName) : queryButton(name);
  if (laterTarget) fireEvent.press(laterTarget);
  // `fireEvent` skips an unmounted button, which a closing screen still shows on a device.
  if (!replacementName) await act(async () => void handlePress());
  await waitUntilIdle();
}

export async function selectRadio(name: AccessibleName) {
  fireEvent.press(getRadio(name));
  await waitUntilIdle();
}

/** Replaces the field's text and leaves it focused. */
export async function typeText(label: AccessibleName, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

/** Appends each character to the text that the field shows, as a keyboard does. */
export async function typeKeys(label: string, text: string) {
  for (const character of text) {
    const input = screen.getByLabelText(label);
    fireEvent.changeText(input, input.props.value + character);
  }
  await waitUntilIdle();
}

/** Clears the field and types `keys` one at a time. Leaves it focused. */
export async function retypeKeys(label: string, keys: string) {
  fireEvent.changeText(screen.getByLabelText(label), '');
  await typeKeys(label, keys);
}

/** Sends one whole gesture: it begins at the first event, and moves through the others. */
export async function fireGesture(testId: string, [first, ...moves]: Record<string, number>[]) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...first },
      { state: State.ACTIVE, ...first },
      ...moves,
      { state: State.END, ...(moves.at(-1) ?? first) },
    ]);
  });
  await waitUntilIdle();
}
