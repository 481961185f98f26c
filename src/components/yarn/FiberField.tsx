import {
  COMMON_FIBERS,
  formatFiber,
  getFiberTotal,
  MAX_FIBER_COUNT,
  type FiberContent,
} from '@woolgather/domain/yarn/fiber';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import {
  Button,
  Chip,
  ChipGroup,
  ChipRow,
  Field,
  IconButton,
  NumberField,
  Sheet,
  Text,
  TextField,
  type FieldProps,
} from '../ui';

const COMMON_BLENDS: readonly FiberContent[] = [
  { wool: 100 },
  { merino: 100 },
  { wool: 75, nylon: 25 },
  { cotton: 100 },
  { acrylic: 100 },
  { merino: 80, nylon: 20 },
  { acrylic: 80, wool: 20 },
  { mohair: 70, silk: 30 },
  { wool: 50, alpaca: 50 },
];

export function formatFiberName(name: string): string {
  return t(name.charAt(0).toUpperCase() + name.slice(1));
}

interface FiberSheetProps {
  usedNames: string[];
  onChoose: (name: string) => void;
  onClose: () => void;
}

function FiberSheet({
  usedNames,
  onChoose,
  onClose,
}: FiberSheetProps): ReactElement {
  const [typedName, setTypedName] = useState('');
  const otherName = typedName.trim().toLowerCase();

  return (
    <Sheet
      visible
      title={t('Add a fiber')}
      onClose={onClose}
      footer={
        <Button
          label={t('Add')}
          disabled={otherName === ''}
          onPress={() => onChoose(otherName)}
        />
      }
    >
      <ChipGroup>
        {COMMON_FIBERS.filter(name => !usedNames.includes(name)).map(name => (
          <Chip
            key={name}
            label={formatFiberName(name)}
            onPress={() => onChoose(name)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('Another fiber')}
        placeholder={t('Yak, hemp, lurex…')}
        value={typedName}
        onChangeText={setTypedName}
      />
    </Sheet>
  );
}

interface FiberFieldProps extends Partial<FieldProps> {
  /** Empty when the fiber is unknown. A percent that is blank or not a number is NaN. */
  value: FiberContent;
  onChange: (fiber: FiberContent) => void;
}

export function FiberField({
  label = t('Fiber'),
  value,
  onChange,
  ...fieldProps
}: FiberFieldProps): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const parts = Object.entries(value);
  const total = getFiberTotal(
    Object.fromEntries(parts.filter(([, percent]) => percent > 0)),
  );

  function handleAdd(name: string): void {
    setIsAdding(false);
    if (!parts.some(([usedName]) => usedName === name)) {
      onChange({
        ...value,
        [name]: total < 100 ? Number((100 - total).toFixed(2)) : NaN,
      });
    }
  }

  return (
    <Field label={label} optional {...fieldProps}>
      <ChipRow>
        {COMMON_BLENDS.map(blend => (
          <Chip
            key={formatFiber(blend)}
            role="radio"
            label={formatFiber(blend)}
            selected={formatFiber(blend) === formatFiber(value)}
            onPress={() => onChange({ ...blend })}
          />
        ))}
      </ChipRow>
      {parts.map(([name, percent]) => (
        <View key={name} className="-mr-2.5 flex-row items-center gap-1">
          <Text weight="medium" className="flex-1">
            {formatFiberName(name)}
          </Text>
          <NumberField
            hideLabel
            label={t('Percent of {{name}}', { name })}
            suffix="%"
            value={percent}
            onChange={nextPercent =>
              onChange({ ...value, [name]: nextPercent ?? NaN })
            }
            className="w-[36%]"
          />
          <IconButton
            icon={XIcon}
            label={t('Remove {{name}}', { name })}
            size={18}
            tone="soft"
            onPress={() =>
              onChange(
                Object.fromEntries(
                  parts.filter(([otherName]) => otherName !== name),
                ),
              )
            }
          />
        </View>
      ))}
      <View className="flex-row flex-wrap items-center justify-between">
        <Button
          label={t('Add a fiber')}
          icon={PlusIcon}
          variant="link"
          size="small"
          disabled={parts.length >= MAX_FIBER_COUNT}
          onPress={() => setIsAdding(true)}
          className="-my-2 -ml-3"
        />
        {parts.length > 0 && (
          <Text
            variant="label"
            weight="medium"
            tone={total === 100 ? 'good' : 'danger'}
            aria-live="polite"
          >
            {t('Total {{total}}%', { total })}
          </Text>
        )}
      </View>
      {isAdding && (
        <FiberSheet
          usedNames={Object.keys(value)}
          onChoose={handleAdd}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
}
