import {
  createReportSchema,
  MAX_REPORT_NOTE_LENGTH,
  MAX_REPORTED_MESSAGES,
  type ReportTargetType,
} from '@woolgather/domain/moderation/reports';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { t } from '../../i18n';
import { useCreateReportMutation } from '../../services/safetyEndpoints';
import { useSubmit } from '../hooks/useSubmit';
import {
  Button,
  CheckboxRow,
  createOptions,
  FormTextField,
  ListGroup,
  RadioRow,
  Sheet,
  showToast,
  Text,
  useSchemaForm,
  useSheetForm,
} from '../ui';
import { REPORT_REASON_LABELS, REPORT_TITLES } from './reportLabels';

export interface ReportTarget {
  type: ReportTargetType;
  id: string;
  /** Attaches the viewer's latest direct messages with the target's owner. */
  includesMessages?: boolean;
}

interface ReportSheetProps {
  target: ReportTarget;
  onClose: () => void;
}

export function ReportSheet({
  target,
  onClose,
}: ReportSheetProps): ReactElement {
  const [createReport] = useCreateReportMutation();
  const [reportId] = useState(() => createUuid());
  const form = useSchemaForm(createReportSchema, {
    id: reportId,
    targetType: target.type,
    targetId: target.id,
    note: '',
    includeMessages: target.includesMessages,
  });
  const { field: reason } = useController({
    control: form.control,
    name: 'reason',
  });
  const closeSheet = useSheetForm(`report:${target.id}`, form, onClose);

  const { submitForm, isSubmitting } = useSubmit(form, async request => {
    await createReport(request).unwrap();
    closeSheet();
    showToast(t('Report sent. A moderator will review it.'), {
      tone: 'success',
    });
  });

  return (
    <Sheet
      visible
      title={t(REPORT_TITLES[target.type])}
      hasUnsavedChanges={Boolean(form.watch('note'))}
      onClose={closeSheet}
      footer={
        <Button
          label={t('Send report')}
          disabled={!reason.value}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Text tone="soft">
        {t('What’s wrong? Only moderators see who sent a report.')}
      </Text>
      <ListGroup role="radiogroup" aria-label={t('Reason')}>
        {createOptions(REPORT_REASON_LABELS).map(({ value, label }) => (
          <RadioRow
            key={value}
            title={label}
            checked={reason.value === value}
            onPress={() => reason.onChange(value)}
          />
        ))}
      </ListGroup>
      {target.includesMessages && (
        <CheckboxRow
          flush
          title={t('Include our recent messages')}
          subtitle={t(
            'Moderators will see up to {{total}} of the latest, yours too.',
            { total: MAX_REPORTED_MESSAGES },
          )}
          checked={Boolean(form.watch('includeMessages'))}
          onChange={isChecked => form.setValue('includeMessages', isChecked)}
        />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t('Details')}
        optional
        multiline
        maxCharacters={MAX_REPORT_NOTE_LENGTH}
      />
    </Sheet>
  );
}
