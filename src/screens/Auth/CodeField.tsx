import { CODE_MINUTES } from '@woolgather/domain/users/requests';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import { FormTextField, type FormBinding } from '../../components/ui';
import { t } from '../../i18n';
import { FONT_FAMILIES, TYPE_SCALE } from '../../theme/tokens';

export function CodeField<Values extends FieldValues, Output>(
  props: FormBinding<Values, Output> & Pick<TextInputProps, 'onSubmitEditing'>,
): ReactElement {
  return (
    <FormTextField
      label={t('6-digit code')}
      hint={t('A code works for {{minutes}} minutes.', {
        minutes: CODE_MINUTES,
      })}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TYPE_SCALE.title[0],
    letterSpacing: 10,
    textAlign: 'center',
  },
});
