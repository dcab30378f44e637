import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** The screen's side padding, and a centred column on a tablet. */
export function Column({ className, ...viewProps }: ViewProps): ReactNode {
  return (
    <View className={clsx('w-full max-w-column self-center px-4', className)} {...viewProps} />
  );
}
