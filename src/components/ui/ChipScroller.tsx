import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** One scrolling row of chips, which extends over the screen's side padding. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
