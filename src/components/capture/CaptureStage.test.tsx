import { act, render, screen } from '@testing-library/react-native';
import { Image, PixelRatio } from 'react-native';

import { ServicesContext } from '@/lib/services-context';

import { CaptureImage } from './CaptureImage';
import { CaptureStage } from './CaptureStage';
import { createFakeDevice } from '../../../test/fakes/fake-device';

jest.useFakeTimers();

function getCaptureTarget() {
  return screen.getByTestId('capture-target', { includeHiddenElements: true });
}

/** Renders two images in a stage that measures 500 dp high. */
function renderStage() {
  const device = createFakeDevice();
  const capture = {
    width_px: 1080,
    format: 'png' as const,
    imageCount: 2,
    renderContent: () =>
      ['a.jpg', 'b.jpg'].map((uri) => <CaptureImage key={uri} uri={uri} style={null} />),
    resolve: jest.fn(),
    reject: jest.fn(),
  };
  render(
    <ServicesContext value={device.services}>
      <CaptureStage capture={capture} />
    </ServicesContext>,
  );
  act(() =>
    getCaptureTarget().props.onLayout({ nativeEvent: { layout: { width: 540, height: 500 } } }),
  );
  return capture;
}

async function sendImageEvent(index: number, handlerName: 'onLoad' | 'onError') {
  act(() => screen.UNSAFE_getAllByType(Image)[index].props[handlerName]());
  await act(() => jest.advanceTimersByTimeAsync(100));
}

it('lays the content out at one screen pixel per output pixel', () => {
  renderStage();
  expect(getCaptureTarget()).toHaveStyle({ width: 1080 / PixelRatio.get() });
});

it('captures only once every image has loaded', async () => {
  const { resolve } = renderStage();
  await sendImageEvent(0, 'onLoad');
  expect(resolve).not.toHaveBeenCalled();

  await sendImageEvent(1, 'onLoad');
  expect(resolve.mock.calls).toMatchObject([
    [{ width_px: 1080, height_px: 500 * PixelRatio.get() }],
  ]);
});

it('rejects when an image fails to load', async () => {
  const { reject } = renderStage();
  await sendImageEvent(1, 'onError');
  expect(reject).toHaveBeenCalledTimes(1);
});

it('rejects when an image never loads', () => {
  const { reject } = renderStage();
  jest.runOnlyPendingTimers();
  expect(reject).toHaveBeenCalledTimes(1);
});
