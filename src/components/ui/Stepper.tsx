import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/lib/services-context';

import { IconButton } from './IconButton';
import { MinusIcon, PlusIcon } from './icons';

interface StepperProps {
  /** Completes the buttons' labels, as in "Increase height". */
  quantityName: string;
  onStep: (direction: 1 | -1) => void;
}

export function Stepper({ quantityName, onStep }: StepperProps): ReactNode {
  const { haptics } = useServices();

  function handleStep(direction: 1 | -1): void {
    haptics.playFeedback('step');
    onStep(direction);
  }

  return (
    <View className="flex-row gap-2">
      <IconButton
        icon={MinusIcon}
        label={`Decrease ${quantityName}`}
        onPress={() => handleStep(-1)}
      />
      <IconButton
        icon={PlusIcon}
        label={`Increase ${quantityName}`}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}
