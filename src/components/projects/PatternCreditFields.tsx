import {
  MAX_PATTERN_CREDIT_LENGTH,
  type ProjectDetails,
} from '@woolgather/domain/projects/requests';
import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';
import { t } from '../../i18n';
import { FormTextField } from '../ui';

type Credit = Pick<
  ProjectDetails,
  'patternName' | 'patternDesigner' | 'patternUrl'
>;

export function PatternCreditFields<Values extends Credit, Output>({
  control,
  linkHint,
}: {
  control: Control<Values, unknown, Output>;
  linkHint?: string;
}): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name={'patternName' as Path<Values>}
        label={t('Pattern name')}
        optional
        autoCapitalize="words"
        maxCharacters={MAX_PATTERN_CREDIT_LENGTH}
      />
      <FormTextField
        control={control}
        name={'patternDesigner' as Path<Values>}
        label={t('Designer')}
        optional
        autoCapitalize="words"
        maxCharacters={MAX_PATTERN_CREDIT_LENGTH}
      />
      <FormTextField
        control={control}
        name={'patternUrl' as Path<Values>}
        label={t('Pattern link')}
        hint={linkHint}
        optional
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
