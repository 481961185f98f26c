import {
  CATEGORIES,
  CATEGORY_LABELS,
  type Category,
} from '@woolgather/domain/projects/categories';
import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { Chip, ChipGroup, SelectField, Sheet } from '../ui';

interface CategoryFieldProps {
  value: Category | null | undefined;
  onChange: (category: Category | null) => void;
}

export function CategoryField({
  value = null,
  onChange,
}: CategoryFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('Kind')}
        optional
        placeholder={t('Hat, sweater, toy…')}
        value={value ? t(CATEGORY_LABELS[value].name) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          visible
          title={t('What is it?')}
          onClose={() => setIsOpen(false)}
        >
          <ChipGroup>
            {(value ? [...CATEGORIES, null] : CATEGORIES).map(category => (
              <Chip
                key={category}
                role="radio"
                label={t(
                  category ? CATEGORY_LABELS[category].name : 'Leave blank',
                )}
                selected={category === value}
                onPress={() => {
                  onChange(category);
                  setIsOpen(false);
                }}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}
