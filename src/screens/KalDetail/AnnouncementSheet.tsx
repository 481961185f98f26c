import type { KalDetail } from '@woolgather/domain/kals/records';
import {
  announcementSchema,
  MAX_ANNOUNCEMENT_LENGTH,
} from '@woolgather/domain/kals/requests';
import type { ReactElement } from 'react';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Button,
  FormTextField,
  Sheet,
  showErrorToast,
  useSchemaForm,
  useSheetForm,
} from '../../components/ui';
import { t } from '../../i18n';
import {
  usePinAnnouncementMutation,
  useUnpinAnnouncementMutation,
} from '../../services/kalEndpoints';

interface AnnouncementSheetProps {
  kal: KalDetail;
  onClose: () => void;
}

export function AnnouncementSheet({
  kal,
  onClose,
}: AnnouncementSheetProps): ReactElement {
  const form = useSchemaForm(announcementSchema, {
    body: kal.announcement?.body ?? '',
  });
  const closeSheet = useSheetForm(`announcement:${kal.id}`, form, onClose);
  const [pinAnnouncement] = usePinAnnouncementMutation();
  const [unpinAnnouncement, { isLoading: isUnpinning }] =
    useUnpinAnnouncementMutation();
  const { submitForm, isSubmitting } = useSubmit(form, ({ body }) =>
    pinAnnouncement({ kalId: kal.id, body }).unwrap().then(closeSheet),
  );

  function handleUnpin(): void {
    unpinAnnouncement({ kalId: kal.id })
      .unwrap()
      .then(closeSheet, showErrorToast);
  }

  return (
    <Sheet
      visible
      title={t('Pinned announcement')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={closeSheet}
      footer={
        <>
          <Button
            label={t('Pin and notify')}
            loading={isSubmitting}
            onPress={submitForm}
          />
          {kal.announcement && (
            <Button
              label={t('Unpin')}
              variant="ghost"
              loading={isUnpinning}
              onPress={handleUnpin}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="body"
        label={t('Announcement')}
        hint={t('It stays at the top of the KAL until you change it.')}
        maxCharacters={MAX_ANNOUNCEMENT_LENGTH}
        multiline
      />
    </Sheet>
  );
}
