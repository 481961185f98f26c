import { countCharacters } from '@woolgather/domain/validation/text';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber, t } from '../../i18n';
import { TYPE_SCALE } from '../../theme/tokens';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'invalid'> {
  /** A unit shown after the text, such as "mm". */
  suffix?: string;
  /** Shows a counter near this limit. Longer text is not cut: the schema rejects it. */
  maxCharacters?: number;
}

function formatCounter(
  text: string,
  maxCharacters: number,
): string | undefined {
  if (text.length < maxCharacters * COUNTER_THRESHOLD) {
    return undefined;
  }
  return t('{{length}} of {{limit}} characters', {
    length: formatNumber(countCharacters(text)),
    limit: formatNumber(maxCharacters),
  });
}

export function TextField({
  label,
  error,
  hint,
  optional,
  hideLabel,
  className,
  suffix,
  trailing,
  maxCharacters = Infinity,
  secureTextEntry = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = formatCounter(inputProps.value ?? '', maxCharacters);

  return (
    <Field
      label={label}
      error={error}
      hint={counter ?? hint}
      optional={optional}
      hideLabel={hideLabel}
      className={className}
    >
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint ?? suffix}
        invalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        style={[inputProps.multiline && styles.multiline, style]}
        trailing={
          <>
            {suffix ? (
              <Text variant="caption" tone="soft" className="pr-3">
                {suffix}
              </Text>
            ) : null}
            {trailing}
            {secureTextEntry && (
              <IconButton
                icon={isRevealed ? EyeSlashIcon : EyeIcon}
                label={isRevealed ? t('Hide characters') : t('Show characters')}
                size={20}
                tone="soft"
                onPress={() => setIsRevealed(!isRevealed)}
              />
            )}
          </>
        }
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 112, maxHeight: 240, lineHeight: TYPE_SCALE.body[1] },
});
