import { useCallback, useContext } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Button } from './Button';
import { OverlayHostContext } from './overlayContexts';
import { SheetModal } from './SheetModal';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** Returns a function that asks a question in a sheet and resolves to whether the member agreed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { showDialog } = useContext(OverlayHostContext);

  return useCallback(
    ({
      title,
      message,
      confirmLabel,
      cancelLabel = t('Cancel'),
      destructive = false,
    }) =>
      new Promise(resolve => {
        showDialog(close => {
          function handleAnswer(isConfirmed: boolean): void {
            close();
            resolve(isConfirmed);
          }
          return (
            <SheetModal title={title} onClose={() => handleAnswer(false)}>
              {message ? <Text tone="soft">{message}</Text> : null}
              <View className="gap-2">
                <Button
                  label={confirmLabel}
                  variant={destructive ? 'danger' : 'primary'}
                  onPress={() => handleAnswer(true)}
                />
                <Button
                  label={cancelLabel}
                  variant="secondary"
                  onPress={() => handleAnswer(false)}
                />
              </View>
            </SheetModal>
          );
        });
      }),
    [showDialog],
  );
}
