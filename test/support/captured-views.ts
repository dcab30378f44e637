import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { FakeDevice } from '../fakes/fake-device';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function listHostElements(root: ReactTestInstance, hostType: string) {
  return root.findAll(({ type }) => String(type) === hostType);
}

function describeCaptureTarget() {
  const target = screen.getByTestId('capture-target', INCLUDE_HIDDEN);
  const banner = within(target).queryByTestId('card-banner', INCLUDE_HIDDEN);
  return {
    texts: listHostElements(target, 'Text').map(({ children }) => children.join('')),
    imageUris: listHostElements(target, 'Image').map(({ props }) => props.source.uri as string),
    svgPaths: listHostElements(target, 'RNSVGPath').map(({ props }) => props.d as string),
    bannerColor: banner && StyleSheet.flatten(banner.props.style).backgroundColor,
  };
}

/** Returns a list that receives the content of each view at the moment when it is captured. */
export function recordCapturedViews({ services: { viewCapture } }: FakeDevice) {
  const capturedViews: ReturnType<typeof describeCaptureTarget>[] = [];
  const { captureView } = viewCapture;
  viewCapture.captureView = (viewRef, options) => {
    capturedViews.push(describeCaptureTarget());
    return captureView(viewRef, options);
  };
  return capturedViews;
}
