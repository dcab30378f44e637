import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { StoredImage } from '@/domain/record-types';
import { useServices } from '@/lib/services-context';

import { FittedFrame } from './FittedFrame';

interface PhotoCanvasProps {
  photo: StoredImage;
  /** Layers over the photo. `displayScale` is dp per photo pixel. */
  children: (displayScale: number) => ReactNode;
}

export function PhotoCanvas({ photo, children }: PhotoCanvasProps): ReactNode {
  const { files } = useServices();
  return (
    <FittedFrame contentSize={photo}>
      {(displayScale) => (
        <>
          <Image
            aria-label="Workface photo"
            source={{ uri: files.getUri(photo.fileName) }}
            style={StyleSheet.absoluteFill}
          />
          {children(displayScale)}
        </>
      )}
    </FittedFrame>
  );
}
