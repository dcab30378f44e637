import { router } from 'expo-router';
import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';

import { buildEquipmentDrawing } from '@/components/equipment/drawing/build-equipment-drawing';
import { EquipmentFigure } from '@/components/equipment/EquipmentFigure';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PlusIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ACCESS_METHODS, getMethod } from '@/domain/catalogue';
import { ROUTES } from '@/lib/routes';
import { usePalette } from '@/theme/ThemeProvider';

const WIDTH = 288;
const GROUND_Y = 176;
const RULE_Y = 8;
const PX_PER_METRE = 27;

const FIGURES = [
  { methodId: 'podium_step', height_m: 3.5, originX: 32 },
  { methodId: 'tower_narrow', height_m: 5.4, originX: 128 },
  { methodId: 'scissor_electric', height_m: 6.5, originX: 240 },
] as const;

function EquipmentIllustration(): ReactNode {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={WIDTH} height={GROUND_Y + 2}>
      <Line
        x2={WIDTH}
        y1={RULE_Y}
        y2={RULE_Y}
        stroke={palette.accent}
        strokeWidth={2}
        strokeDasharray="6 6"
      />
      <Line x2={WIDTH} y1={GROUND_Y} y2={GROUND_Y} stroke={palette.inputBorder} />
      {FIGURES.map(({ methodId, height_m, originX }, index) => (
        <EquipmentFigure
          key={methodId}
          drawing={buildEquipmentDrawing(getMethod(ACCESS_METHODS, methodId), height_m)}
          pxPerMetre={PX_PER_METRE}
          originX={originX}
          originY={GROUND_Y}
          color={index === FIGURES.length - 1 ? palette.accent : palette.muted}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}

export function NoJobScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Set-Down" />}>
      <EmptyState
        illustration={<EquipmentIllustration />}
        title="Start a job"
        message="Give the height, duty and ground. Footing ranks twelve ways to get up there."
      >
        <Button
          variant="primary"
          icon={PlusIcon}
          label="New Job"
          onPress={() => router.navigate(ROUTES.newJob)}
        />
      </EmptyState>
    </Screen>
  );
}
