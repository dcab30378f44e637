import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { usePalette } from '@/theme/ThemeProvider';
import { RADII } from '@/theme/tokens';

interface DialogFrameProps {
  /** Read by screen readers. */
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Open while mounted. The backdrop and Android's back button dismiss it. */
export function DialogFrame({ label, onDismiss, children }: DialogFrameProps): ReactNode {
  const palette = usePalette();
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onDismiss}
        style={[styles.dialog, { backgroundColor: palette.card, borderColor: palette.border }]}
      >
        <View role="dialog" aria-label={label} style={styles.content}>
          {children}
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 440,
    maxHeight: '92%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderWidth: 1,
    borderRadius: RADII.sheet,
  },
  content: { flexShrink: 1, marginTop: 0, borderRadius: RADII.sheet, overflow: 'hidden' },
});
