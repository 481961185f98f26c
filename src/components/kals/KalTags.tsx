import type { KalSummary } from '@woolgather/domain/kals/records';
import { KAL_STATUS_LABELS } from '@woolgather/domain/kals/status';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { HiddenTag } from '../safety/HiddenTag';
import { Tag } from '../ui';
import { formatCountdown } from './kalText';

export function KalTags({ kal }: { kal: KalSummary }): ReactElement {
  const { premium } = useViewer();
  const countdown = formatCountdown(kal);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {kal.status !== 'upcoming' && (
        <Tag
          label={t(KAL_STATUS_LABELS[kal.status])}
          tone={kal.status === 'active' ? 'good' : 'soft'}
        />
      )}
      {countdown && <Tag label={countdown} />}
      {kal.craft === 'crochet' && <Tag label={t('Crochet')} />}
      {kal.mystery && <Tag label={t('Mystery')} />}
      {kal.premiumOnly && (
        <Tag
          label={t('Premium')}
          tone="accent"
          icon={premium ? CrownSimpleIcon : LockSimpleIcon}
        />
      )}
      {kal.hidden && (
        <HiddenTag targetType="kal" targetId={kal.id} tone="danger" />
      )}
    </View>
  );
}
