import {
  CATEGORY_LABELS,
  COMMON_CATEGORIES,
  type Category,
} from '@woolgather/domain/projects/categories';
import type { ReactElement } from 'react';
import { Chip, ChipRow, toggleValue } from '../../components/ui';
import { t } from '../../i18n';

interface KindChipsProps {
  /** Undefined means every kind. */
  categories: Category[] | undefined;
  onChange: (categories: Category[] | undefined) => void;
}

/** The common kinds, after any rarer one that was chosen in the filter sheet. */
export function KindChips({
  categories = [],
  onChange,
}: KindChipsProps): ReactElement {
  const rareCategories = categories.filter(
    category => !COMMON_CATEGORIES.includes(category),
  );

  function toggleCategory(category: Category): void {
    const nextCategories = toggleValue(categories, category);
    onChange(nextCategories.length > 0 ? nextCategories : undefined);
  }

  return (
    <ChipRow>
      <Chip
        label={t('All')}
        selected={categories.length === 0}
        onPress={() => onChange(undefined)}
      />
      {[...rareCategories, ...COMMON_CATEGORIES].map(category => (
        <Chip
          key={category}
          label={t(CATEGORY_LABELS[category].plural)}
          selected={categories.includes(category)}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </ChipRow>
  );
}
