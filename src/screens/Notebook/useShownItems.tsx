import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui';
import { formatNumber, t } from '../../i18n';

const STEP_COUNT = 30;

/** The start of a section's list, and the button that shows more of it. */
export function useShownItems<Item>(
  items: Item[],
  initialCount: number = 4,
): {
  shownItems: Item[];
  moreButton: ReactNode;
} {
  const [shownCount, setShownCount] = useState(initialCount);
  const hiddenCount = items.length - shownCount;
  return {
    shownItems: items.slice(0, shownCount),
    moreButton: hiddenCount > 0 && (
      <Button
        label={t('Show more ({{count}})', { count: formatNumber(hiddenCount) })}
        variant="secondary"
        size="small"
        onPress={() => setShownCount(shownCount + STEP_COUNT)}
      />
    ),
  };
}
