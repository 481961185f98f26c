import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  /** Also the label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { placeholder, value, onChangeText } = props;
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={MagnifyingGlassIcon} size={16} tone="soft" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={XCircleIcon}
            label={t('Clear text')}
            size={18}
            tone="soft"
            weight="fill"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
