import { createContext, use, type ReactNode } from 'react';
import { Image, type ImageProps } from 'react-native';

export const CaptureImageContext = createContext<Pick<ImageProps, 'onLoad' | 'onError'>>({});

/** An image that `CaptureStage` waits for. It does not fade in, which would be captured. */
export function CaptureImage({
  uri,
  style,
}: {
  uri: string;
  style: ImageProps['style'];
}): ReactNode {
  const loadHandlers = use(CaptureImageContext);
  return (
    <Image source={{ uri }} style={style} resizeMode="contain" fadeDuration={0} {...loadHandlers} />
  );
}
