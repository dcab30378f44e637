import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { usePalette } from '@/theme/ThemeProvider';
import { MIN_TOUCH_TARGET } from '@/theme/tokens';

import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  hasBorder?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  hasBorder = true,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={{
        borderRadius: MIN_TOUCH_TARGET / 2,
        backgroundColor: hasBorder ? palette.raised : undefined,
      }}
      className={clsx(
        'size-12 items-center justify-center rounded-full',
        hasBorder && 'border border-border',
      )}
    >
      <Icon icon={icon} tone={isDisabled ? 'faint' : 'primary'} />
    </Touchable>
  );
}
