import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';

// `renderRouter` mocks Reanimated with shared values that do not survive a render.
jest.dontMock('react-native-reanimated');

/** The layout reported for every view: the test renderer computes no layout. */
export const LAYOUT = { x: 0, y: 0, width: 360, height: 480 };

/** Together, longer than every animation and the double-tap lock. */
const IDLE_STEP_COUNT = 6;
const IDLE_STEP_MS = 100;

const notifiedElements = new WeakSet();

/** Sends the layout and image-load events that a phone would send to each new view. */
function sendNativeEvents() {
  const elements = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && Boolean(props.onLayout ?? props.onLoad),
  );
  for (const element of elements.filter((candidate) => !notifiedElements.has(candidate))) {
    notifiedElements.add(element);
    element.props.onLayout?.({ nativeEvent: { layout: LAYOUT } });
    element.props.onLoad?.();
  }
}

/** Advances the timers by `step_ms` and renders, `stepCount` times. */
export async function advanceTimersInSteps(stepCount: number, step_ms: number) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    await act(async () => {
      sendNativeEvents();
      await jest.advanceTimersByTimeAsync(step_ms);
    });
  }
}

/** Runs the app until its pending promises, timers and layout passes have finished. */
export function waitUntilIdle() {
  return advanceTimersInSteps(IDLE_STEP_COUNT, IDLE_STEP_MS);
}

/** Renders the real routes, screens and state on a fake device. */
export async function startApp({
  device = createFakeDevice(),
  url = '/',
}: { device?: FakeDevice; url?: string } = {}) {
  // Loaded here, after `dontMock` has taken effect.
  const { AppProviders } = jest.requireActual<typeof import('@/AppProviders')>('@/AppProviders');
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders services={device.services}>{children}</AppProviders>
    ),
  });
  await waitUntilIdle();
  return device;
}

/** Drops everything that the app holds in memory, and starts it again on the same device. */
export async function restartApp(device: FakeDevice, url = '/') {
  screen.unmount();
  await startApp({ device, url });
}
