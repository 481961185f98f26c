import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import type { KalDetail } from '@woolgather/domain/kals/records';
import { getReadOnlyReason } from '@woolgather/domain/kals/status';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';
import { useQuery } from '../../hooks/useQuery';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { queryKal } from '../../services/kalEndpoints';
import { Banner } from '../ui';
import { usePostMilestone } from './usePostMilestone';

function Offer({
  kal,
  percent,
}: {
  kal: KalDetail;
  percent: number;
}): ReactElement {
  const runVerified = useVerifiedAction();
  const postMilestone = usePostMilestone(kal);
  return (
    <Banner
      icon={UsersThreeIcon}
      title={t('Tell {{name}}?', { name: kal.name })}
      message={t('Only your percent is shared. Your entry stays private.')}
      action={{
        label: t('Post {{percent}}%', { percent }),
        onPress: () => runVerified(() => postMilestone({ percent })),
      }}
    />
  );
}

/** Renders nothing unless the entry is further along than its owner's last milestone. */
export function PostProgressOffer({
  entry,
}: {
  entry: NotebookEntry;
}): ReactElement | null {
  const viewer = useViewer();
  const { data: kal } = useQuery(
    entry.kalId ? queryKal(entry.kalId) : undefined,
  );
  const percent =
    entry.status === 'finished' ? COMPLETE_PERCENT : entry.progress;
  return kal?.membership &&
    kal.status === 'active' &&
    entry.status !== 'frogged' &&
    percent > kal.membership.progress &&
    !getReadOnlyReason(kal, viewer) ? (
    <Offer kal={kal} percent={percent} />
  ) : null;
}
