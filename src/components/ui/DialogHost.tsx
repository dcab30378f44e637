import { createContext, use, useCallback, useReducer, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { Button, type ButtonVariant } from './Button';
import { DialogCountContext, DialogFrame } from './DialogFrame';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  /** Shown below the message. */
  details?: ReactNode;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that shows a dialog and resolves with whether the user confirmed. */
export function useConfirm(): RequestConfirmation {
  const requestConfirmation = use(ConfirmContext);
  if (requestConfirmation === null) throw new Error('useConfirm requires a DialogHost ancestor');
  return requestConfirmation;
}

/** Shows its descendants' dialogs. A native modal covers the root host, so it needs its own. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const [dialogCount, changeDialogCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <DialogCountContext value={changeDialogCount}>
        <Portal.Host>
          <View aria-hidden={dialogCount > 0} collapsable={false} className="flex-1">
            {children}
          </View>
          {request && (
            <DialogFrame label={request.title} onDismiss={() => closeDialog(false)}>
              <ScrollView tabIndex={0} contentContainerClassName="gap-2 px-5 pt-6">
                <Text role="heading" variant="section">
                  {request.title}
                </Text>
                <Text tone="body">{request.message}</Text>
                {request.details}
              </ScrollView>
              <View className="gap-2 p-5">
                <Button
                  variant={request.confirmVariant ?? 'primary'}
                  label={request.confirmLabel}
                  onPress={() => closeDialog(true)}
                />
                <Button
                  label={request.cancelLabel ?? 'Cancel'}
                  onPress={() => closeDialog(false)}
                />
              </View>
            </DialogFrame>
          )}
        </Portal.Host>
      </DialogCountContext>
    </ConfirmContext>
  );
}
