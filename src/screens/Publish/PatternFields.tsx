import {
  MAX_PATTERN_CREDIT_LENGTH,
  MAX_PATTERN_NOTES_LENGTH,
} from '@woolgather/domain/projects/requests';
import type { ReactElement } from 'react';
import { FormTextField } from '../../components/ui';
import { t } from '../../i18n';
import type { DetailsForm } from './usePublishForm';

export function PatternFields({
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
      <FormTextField
        control={control}
        name="patternName"
        label={t('Pattern name')}
        optional
        autoCapitalize="words"
        maxCharacters={MAX_PATTERN_CREDIT_LENGTH}
      />
      <FormTextField
        control={control}
        name="patternDesigner"
        label={t('Designer')}
        optional
        autoCapitalize="words"
        maxCharacters={MAX_PATTERN_CREDIT_LENGTH}
      />
      <FormTextField
        control={control}
        name="patternUrl"
        label={t('Pattern link')}
        hint={t(
          'Link to a designer’s pattern instead of copying it into your notes.',
        )}
        optional
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
