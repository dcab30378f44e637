import { createContext, use, useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/theme/ThemeProvider';
import { RADII } from '@/theme/tokens';

const MAX_WIDTH = 440;
const SCREEN_MARGIN = 16;

/** Receives 1 when a dialog opens and -1 when it closes. */
export const DialogCountContext = createContext<(change: number) => void>(() => undefined);

interface DialogFrameProps {
  /** Read by screen readers. */
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Open while mounted. The backdrop and Android's back button dismiss it. */
export function DialogFrame({ label, onDismiss, children }: DialogFrameProps): ReactNode {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const changeDialogCount = use(DialogCountContext);
  useEffect(() => {
    changeDialogCount(1);
    return () => changeDialogCount(-1);
  }, [changeDialogCount]);

  // Not percentages: on iOS, Paper would resolve them against the dialog's own wrapper.
  const surfaceStyle = {
    width: Math.min(MAX_WIDTH, width - 2 * SCREEN_MARGIN),
    maxHeight: height - insets.top - insets.bottom - 2 * SCREEN_MARGIN,
    backgroundColor: palette.card,
    borderColor: palette.border,
  };

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={[styles.surface, surfaceStyle]}>
        <View role="dialog" aria-label={label} style={styles.content}>
          {children}
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  surface: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderWidth: 1,
    borderRadius: RADII.sheet,
  },
  content: { flexShrink: 1, marginTop: 0, borderRadius: RADII.sheet, overflow: 'hidden' },
});
