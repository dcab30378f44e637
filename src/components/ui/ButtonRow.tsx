import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons side by side, which stack where their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (child) => child && <View className="grow">{child}</View>)}
    </View>
  );
}
