import type { Craft } from '@woolgather/domain/projects/crafts';
import {
  getNeedleError,
  getUsSize,
  NEEDLE_SIZES,
} from '@woolgather/domain/projects/needles';
import { MAX_OTHER_NEEDLES } from '@woolgather/domain/projects/requests';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import {
  Chip,
  ChipGroup,
  Field,
  IconButton,
  NumberField,
  RemovableChip,
  toggleValue,
  useActionMenu,
  type NumberFieldProps,
} from '../ui';
import { formatNeedleSize } from './projectText';

function getSizeLabel(craft: Craft): string {
  return craft === 'crochet' ? t('Hook size') : t('Needle size');
}

function useSizeMenu(
  craft: Craft,
  selectedSizes: unknown[],
  onSelect: (needleMm: number) => void,
): () => void {
  const showMenu = useActionMenu();
  return () =>
    showMenu({
      title: getSizeLabel(craft),
      actions: NEEDLE_SIZES[craft].map(({ mm }) => ({
        label: formatNeedleSize(craft, mm),
        selected: selectedSizes.includes(mm),
        onPress: () => onSelect(mm),
      })),
    });
}

export function NeedleField({
  craft,
  ...props
}: Omit<NumberFieldProps, 'label'> & { craft: Craft }): ReactElement {
  const showSizes = useSizeMenu(craft, [props.value], props.onChange);
  const usSize = props.value ? getUsSize(craft, props.value) : undefined;
  return (
    <NumberField
      label={getSizeLabel(craft)}
      suffix={t('mm')}
      hint={usSize && t('US {{usSize}}', { usSize })}
      trailing={
        <IconButton
          icon={CaretDownIcon}
          label={t('Choose a US or metric size')}
          size={16}
          tone="soft"
          onPress={showSizes}
          className="-ml-4"
        />
      }
      {...props}
    />
  );
}

interface OtherNeedlesFieldProps {
  craft: Craft;
  value: number[] | undefined;
  onChange: (sizes: number[]) => void;
}

export function OtherNeedlesField({
  craft,
  value = [],
  onChange,
}: OtherNeedlesFieldProps): ReactElement {
  const toggleSize = (size: number) => onChange(toggleValue(value, size));
  const showSizes = useSizeMenu(craft, value, toggleSize);
  return (
    <Field
      label={craft === 'crochet' ? t('Other hooks') : t('Other needles')}
      optional
      error={value.map(size => getNeedleError(craft, size)).find(Boolean)}
    >
      <ChipGroup>
        {value.map((size, index) => (
          <RemovableChip
            key={index}
            label={formatNeedleSize(craft, size)}
            onRemove={() => toggleSize(size)}
          />
        ))}
        {value.length < MAX_OTHER_NEEDLES && (
          <Chip label={t('Add a size')} icon={PlusIcon} onPress={showSizes} />
        )}
      </ChipGroup>
    </Field>
  );
}
