import type { KalDetail } from '@woolgather/domain/kals/records';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import type { ReactElement } from 'react';
import { formatFinisherCount } from '../../components/kals/kalText';
import { getStepLabels } from '../../components/kals/stepLabels';
import { getStepTitle } from '../../components/kals/stepText';
import { useKalLock } from '../../components/kals/useKalLock';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  OfflineBanner,
  ScrollScreen,
  Section,
  showErrorToast,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { useJoinKalMutation } from '../../services/kalEndpoints';
import { KalAbout } from './KalAbout';
import { KalHeading } from './KalHeading';
import { KalTopBar } from './KalTopBar';

function JoinFooter({ kal }: { kal: KalDetail }): ReactElement {
  const { haptics } = useDevice();
  const { isLocked, runUnlocked } = useKalLock(kal);
  const [joinKal, { isLoading }] = useJoinKalMutation();

  function handleJoin(): void {
    joinKal({ kalId: kal.id })
      .unwrap()
      .then(() => haptics.trigger('impact'), showErrorToast);
  }

  if (kal.removed) {
    return (
      <Banner
        icon={UserMinusIcon}
        title={t('The host removed you from this KAL')}
      />
    );
  }
  if (kal.status === 'closed') {
    return (
      <Banner
        icon={ArchiveIcon}
        title={t('This KAL is closed')}
        message={formatFinisherCount(kal)}
      />
    );
  }
  return (
    <Button
      label={isLocked ? t('Join with Premium') : t('Join this KAL')}
      icon={isLocked ? LockSimpleIcon : undefined}
      loading={isLoading}
      onPress={() => runUnlocked(handleJoin)}
    />
  );
}

/** A KAL as someone outside it sees it. */
export function KalPreview({ kal }: { kal: KalDetail }): ReactElement {
  return (
    <ScrollScreen
      header={<KalTopBar kal={kal} />}
      footer={<JoinFooter kal={kal} />}
    >
      <KalHeading kal={kal} />
      <OfflineBanner />
      <KalAbout kal={kal} />
      {kal.steps.length > 0 && (
        <Section title={getStepLabels(kal).list}>
          <ListGroup>
            {kal.steps.map(step => (
              <ListRow
                key={step.id}
                icon={step.locked ? LockSimpleIcon : undefined}
                title={getStepTitle(kal, step)}
                value={formatDate(step.date)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </ScrollScreen>
  );
}
