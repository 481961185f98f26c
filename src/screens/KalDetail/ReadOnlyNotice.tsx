import type { KalSummary } from '@woolgather/domain/kals/records';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';
import { useKalLock } from '../../components/kals/useKalLock';
import { HiddenNotice } from '../../components/safety/HiddenNotice';
import { Banner } from '../../components/ui';
import { t } from '../../i18n';

/** Says why a member can't post. */
export function ReadOnlyNotice({ kal }: { kal: KalSummary }): ReactElement {
  const { isLocked, runUnlocked } = useKalLock(kal);
  if (isLocked) {
    return (
      <Banner
        tone="accent"
        icon={LockSimpleIcon}
        title={t('Your Premium has ended')}
        message={t('You can read along. Renew to post again.')}
        action={{ label: t('Renew'), onPress: runUnlocked }}
      />
    );
  }
  return kal.status === 'closed' ? (
    <Banner
      icon={ArchiveIcon}
      title={t('This KAL is closed')}
      message={t(
        'Everything stays readable, so you can finish in your own time.',
      )}
    />
  ) : (
    <HiddenNotice targetType="kal" targetId={kal.id} />
  );
}
