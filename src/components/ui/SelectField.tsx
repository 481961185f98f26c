import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import type { ReactElement, ReactNode } from 'react';
import { t } from '../../i18n';
import { Field, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  /** The current choice as text. */
  value?: string;
  placeholder?: string;
  leading?: ReactNode;
  icon?: IconComponent;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  value,
  placeholder = t('Choose'),
  leading,
  icon = CaretDownIcon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const text = value || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={t('{{label}}: {{text}}', { label: fieldProps.label, text })}
        pressedScale={0.99}
        onPress={() => onPress()}
        className={`min-h-[46px] flex-row items-center gap-2 rounded-md border bg-card px-3 py-1.5 ${fieldProps.error ? 'border-danger' : 'border-edge'}`}
      >
        {leading}
        <Text tone={value ? 'ink' : 'soft'} className="flex-1">
          {text}
        </Text>
        <Icon icon={icon} size={16} tone="soft" />
      </Touchable>
    </Field>
  );
}
