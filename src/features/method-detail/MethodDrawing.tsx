import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScaleDrawing } from '@/components/equipment/ScaleDrawing';
import { useLayoutSize } from '@/components/ui/use-layout-size';
import type { AccessMethod } from '@/domain/catalogue-types';
import { applyHeightLimit } from '@/domain/geometry';
import type { Job } from '@/domain/record-types';
import { usePalette } from '@/theme/ThemeProvider';

const DRAWING_HEIGHT = 220;

export function MethodDrawing({ method, job }: { method: AccessMethod; job: Job }): ReactNode {
  const palette = usePalette();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View className="overflow-hidden rounded-card border border-border bg-inset">
      <View style={{ height: DRAWING_HEIGHT }} onLayout={handleLayout}>
        {size && (
          <ScaleDrawing
            method={applyHeightLimit(method, job.isIndoors)}
            height_m={job.height_m}
            palette={palette}
            width={size.width}
            height={DRAWING_HEIGHT}
          />
        )}
      </View>
    </View>
  );
}
