import {
  getRemainingSkeins,
  getTotalYards,
  sumUsedYards,
} from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import type { ReactElement } from 'react';
import { getYarnTitle } from '../../components/stash/stashText';
import { Card, Text, ToggleRow } from '../../components/ui';
import { useFormatLength } from '../../hooks/useFormatLength';
import { useStash } from '../../hooks/useStash';
import { t } from '../../i18n';
import { draftChanged, type Draft } from '../../store/draftsSlice';
import { useAppDispatch } from '../../store/hooks';

/** Renders nothing unless a draft that is not yet published uses yarn from the stash. */
export function DeductionToggle({
  draft,
}: {
  draft: Draft;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const formatLength = useFormatLength();
  const { yarns = [] } = useStash();
  const usedIds = new Set(draft.yarns.flatMap(yarn => yarn.stashYarnId ?? []));
  if (draft.stage === 'published' || usedIds.size === 0) {
    return null;
  }
  if (draft.notebookEntryId) {
    return (
      <Text variant="caption" tone="soft">
        {t(
          'Your notebook has already taken this yarn from your stash. Publishing takes only a stash yarn that you add here.',
        )}
      </Text>
    );
  }

  function describeRemainder(yarn: StashYarn): string {
    const title = getYarnTitle(yarn);
    const usedYards = sumUsedYards(draft.yarns, yarn.id);
    // The stash may or may not show the deduction of an earlier attempt, which this one replaces.
    if (draft.stage === 'submitted') {
      return t('Takes {{length}} of {{title}} in all', {
        title,
        length: formatLength(usedYards),
      });
    }
    const skeins = getRemainingSkeins(yarn, usedYards);
    return skeins > 0
      ? t('Leaves {{length}} of {{title}}', {
          title,
          length: formatLength(getTotalYards({ ...yarn, skeins })),
        })
      : t('Uses up {{title}}', { title });
  }

  return (
    <Card>
      <ToggleRow
        title={t('Deduct from my stash')}
        subtitle={
          draft.skipsDeduction
            ? t('Your stash stays as it is')
            : yarns
                .filter(yarn => usedIds.has(yarn.id))
                .map(describeRemainder)
                .join('\n')
        }
        checked={!draft.skipsDeduction}
        onChange={isChecked =>
          dispatch(draftChanged(draft.id, { skipsDeduction: !isChecked }))
        }
      />
    </Card>
  );
}
