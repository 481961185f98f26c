import { MAX_PATTERN_NOTES_LENGTH } from '@woolgather/domain/projects/requests';
import { memo, type ReactElement } from 'react';
import { PatternCreditFields } from '../../components/projects/PatternCreditFields';
import { FormTextField } from '../../components/ui';
import { t } from '../../i18n';
import type { DetailsForm } from './usePublishForm';

export const PatternFields = memo(function PatternFieldsContent({
  control,
}: Pick<DetailsForm, 'control'>): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="patternNotes"
        label={t('Pattern notes')}
        placeholder={t('Changes you made, what you’d do differently…')}
        optional
        multiline
        maxCharacters={MAX_PATTERN_NOTES_LENGTH}
      />
      <PatternCreditFields
        control={control}
        linkHint={t(
          'Link to a designer’s pattern instead of copying it into your notes.',
        )}
      />
    </>
  );
});
