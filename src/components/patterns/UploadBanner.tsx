import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { PATTERN_TRANSFER_ID } from '../../store/patterns/fileThunks';
import { selectTransfer } from '../../store/transfersSlice';
import { cancelTransfer } from '../../store/transferThunks';
import { Button, Card, ProgressBar, Text } from '../ui';

/** Renders nothing unless a pattern is uploading. */
export function UploadBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const transfer = useAppSelector(state =>
    selectTransfer(state, PATTERN_TRANSFER_ID),
  );
  if (transfer?.status !== 'running') {
    return null;
  }
  return (
    <Card className="flex-row items-center gap-2 py-1.5 pl-3">
      <View className="flex-1 gap-1.5">
        <Text variant="label" weight="semibold">
          {t('Uploading your pattern')}
        </Text>
        <ProgressBar percent={transfer.percent} label={t('Uploading')} />
      </View>
      <Button
        label={t('Cancel')}
        variant="link"
        size="small"
        onPress={() => dispatch(cancelTransfer(PATTERN_TRANSFER_ID))}
      />
    </Card>
  );
}
