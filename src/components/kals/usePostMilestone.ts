import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import type { KalDetail } from '@woolgather/domain/kals/records';
import type { CreateMilestoneRequest } from '@woolgather/domain/kals/requests';
import { isBeyondReleasedClues } from '@woolgather/domain/kals/spoilers';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { queueWrite } from '../../store/outbox/outboxThunks';
import { useConfirm } from '../ui';

type MilestoneFields = Pick<CreateMilestoneRequest, 'percent'> &
  Partial<Pick<CreateMilestoneRequest, 'note' | 'photoUrl'>>;

/** Returns a function that posts through the outbox. It resolves to false if the member, when asked, chose not to. */
export function usePostMilestone(
  kal: KalDetail,
): (fields: MilestoneFields) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { haptics } = useDevice();

  return async fields => {
    const { percent } = fields;
    const isAdvance = percent > (kal.membership?.progress ?? 0);
    const question = {
      title: t('Post {{percent}}%?', { percent }),
      message: t(
        'That’s past the last clue that is out. Photos and chat up to there would no longer be covered for you.',
      ),
      confirmLabel: t('Post anyway'),
    };
    if (
      isAdvance &&
      isBeyondReleasedClues(kal, percent) &&
      !(await confirm(question))
    ) {
      return false;
    }
    dispatch(
      queueWrite('milestone', {
        note: '',
        photoUrl: null,
        ...fields,
        kalId: kal.id,
      }),
    );
    haptics.trigger(
      isAdvance && percent === COMPLETE_PERCENT ? 'success' : 'impact',
    );
    return true;
  };
}
