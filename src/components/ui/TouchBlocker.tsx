import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A column of buttons that ignores touches while `isBlocked`, without looking disabled. */
export function TouchBlocker({
  isBlocked,
  children,
}: {
  isBlocked: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View>
      <View className="gap-2" style={isBlocked && styles.blocked}>
        {children}
      </View>
      {/* Takes the touch, which would otherwise reach whatever is behind the buttons. */}
      {isBlocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'none' } });
