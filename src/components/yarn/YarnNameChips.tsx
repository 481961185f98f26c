import {
  completeYarnName,
  type YarnProduct,
} from '@woolgather/domain/projects/yarn-products';
import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '../ui';

interface YarnNameChipsProps {
  products: YarnProduct[];
  typedName: string;
  onSelect: (product: YarnProduct) => void;
}

export function YarnNameChips({
  products,
  typedName,
  onSelect,
}: YarnNameChipsProps): ReactElement | null {
  const matches = completeYarnName(products, typedName);
  return matches.length > 0 ? (
    <ChipGroup>
      {matches.map(product => (
        <Chip
          key={product.name}
          label={product.name}
          onPress={() => onSelect(product)}
        />
      ))}
    </ChipGroup>
  ) : null;
}
