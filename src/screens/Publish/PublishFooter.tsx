import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Button, Text } from '../../components/ui';
import { t, tPlural } from '../../i18n';
import {
  getErrorMessage,
  getFieldErrors,
  isOutcomeUnknown,
  type ApiFailure,
} from '../../services/errors';
import type { Draft } from '../../store/draftsSlice';
import { cancelPublish } from '../../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTransfer, type Transfer } from '../../store/transfersSlice';

export function getSendingLabel(draft: Draft, { status }: Transfer): string {
  if (status === 'cancelling') {
    return t('Cancelling…');
  }
  return draft.stage === 'published' ? t('Saving…') : t('Publishing…');
}

function describeOutcome({ stage }: Draft, failure: ApiFailure): string {
  if (stage === 'published') {
    return isOutcomeUnknown(failure)
      ? t('Your changes may not be saved yet. Save again to be sure.')
      : t('Your changes aren’t saved yet.');
  }
  return stage === 'submitted' && isOutcomeUnknown(failure)
    ? t('Your draft is safe. Publishing again won’t post it twice.')
    : t('Your draft is saved on your profile.');
}

interface PublishFooterProps {
  draft: Draft;
  errorCount: number;
  isSubmitted: boolean;
  onSubmit: () => void;
}

export function PublishFooter({
  draft,
  errorCount,
  isSubmitted,
  onSubmit,
}: PublishFooterProps): ReactElement {
  const dispatch = useAppDispatch();
  const transfer = useAppSelector(state => selectTransfer(state, draft.id));
  const failure = transfer?.failure;
  const isSending = transfer !== undefined && !failure;
  const submitLabel =
    draft.stage === 'published' ? t('Save changes') : t('Publish');

  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          icon={WarningCircleIcon}
          title={
            Object.values(getFieldErrors(failure))[0] ??
            getErrorMessage(failure)
          }
          message={describeOutcome(draft, failure)}
        />
      )}
      {isSending && (
        <View className="flex-row items-center gap-2">
          <Text variant="caption" tone="soft" className="flex-1">
            {t('You can close this screen. Sending goes on.')}
          </Text>
          <Button
            label={t('Cancel')}
            variant="secondary"
            size="small"
            disabled={transfer.status === 'cancelling'}
            onPress={() => dispatch(cancelPublish(draft.id))}
          />
        </View>
      )}
      {errorCount > 0 && isSubmitted && (
        <Text variant="caption" tone="soft" className="text-center">
          {tPlural(
            errorCount,
            '{{count}} detail above needs a look',
            '{{count}} details above need a look',
          )}
        </Text>
      )}
      <Button
        label={isSending ? getSendingLabel(draft, transfer) : submitLabel}
        disabled={errorCount > 0}
        loading={isSending}
        onPress={onSubmit}
      />
    </>
  );
}
