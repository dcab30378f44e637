import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { List } from 'react-native-paper';

import { usePalette } from '@/theme/ThemeProvider';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface ListRowProps extends AccessibilityProps {
  /** Shown above the title. */
  caption?: string;
  title: string;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  trailingIcon?: IconComponent;
  onPress: () => void;
}

/** A row of a `RowsCard`. */
export function ListRow({
  caption,
  title,
  description,
  leading,
  trailing,
  trailingIcon,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const palette = usePalette();
  return (
    <List.Item
      role="button"
      onPress={() => onPress()}
      style={[styles.row, { borderColor: palette.divider }]}
      containerStyle={styles.container}
      contentStyle={styles.content}
      left={() => leading}
      title={() => (
        <View>
          {caption !== undefined && (
            <Text variant="small" tone="muted">
              {caption}
            </Text>
          )}
          <Text variant="strong">{title}</Text>
          {description !== undefined && (
            <Text variant="small" tone="muted">
              {description}
            </Text>
          )}
        </View>
      )}
      right={() => (
        <View className="flex-row items-center gap-2">
          {trailing}
          {trailingIcon && <Icon icon={trailingIcon} size={20} tone="muted" />}
        </View>
      )}
      {...accessibilityProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingLeft: 14, paddingRight: 14, paddingVertical: 4 },
  container: { alignItems: 'center', gap: 12, minHeight: 36 },
  content: { paddingLeft: 0, flexBasis: 0 },
});
