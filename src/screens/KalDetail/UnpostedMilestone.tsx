import type { CreateMilestoneRequest } from '@woolgather/domain/kals/requests';
import { useState, type ReactElement } from 'react';
import { Button, Photo, Sheet, Text } from '../../components/ui';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formDiscarded, selectSavedForm } from '../../store/savedFormsSlice';

export function getMilestoneFormKey(kalId: string): string {
  return `milestone:${kalId}`;
}

/** Offers what the member was writing when the KAL became read-only. Renders nothing without a note or a photo. */
export function UnpostedMilestone({
  kalId,
}: {
  kalId: string;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const key = getMilestoneFormKey(kalId);
  const { note, photoUrl }: Partial<CreateMilestoneRequest> =
    useAppSelector(state => selectSavedForm(state, key)) ?? {};
  const [isOpen, setIsOpen] = useState(false);

  if (!note && !photoUrl) {
    return null;
  }
  return (
    <>
      <Button
        label={t('See your unposted milestone')}
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('Your unposted milestone')}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('Discard')}
            variant="secondary"
            onPress={() => dispatch(formDiscarded(key))}
          />
        }
      >
        <Text variant="label" tone="soft">
          {t(
            'It can’t be posted now, so it stays on this phone. Hold the text to copy it.',
          )}
        </Text>
        {note ? <Text selectable>{note}</Text> : null}
        {photoUrl && (
          <Photo
            uri={photoUrl}
            label={t('Photo')}
            className="h-40 w-40 rounded-md"
          />
        )}
      </Sheet>
    </>
  );
}
