import { useNavigation } from '@react-navigation/native';
import type { KalDetail } from '@woolgather/domain/kals/records';
import { MAX_KAL_STEPS } from '@woolgather/domain/kals/requests';
import { getStanding } from '@woolgather/domain/kals/standing';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { KalLoader } from '../../components/kals/KalLoader';
import { getStepLabels } from '../../components/kals/stepLabels';
import {
  Button,
  EmptyState,
  Header,
  ListGroup,
  OfflineBanner,
  ScrollScreen,
} from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useKalPermissions } from './kalPermissions';
import { StepItem } from './StepItem';

function Schedule({ kal }: { kal: KalDetail }): ReactElement {
  const navigation = useNavigation();
  const { canEdit } = useKalPermissions(kal);
  const labels = getStepLabels(kal);
  const nextStep = getStanding(kal, kal.membership?.progress ?? 0)?.nextStep;

  return (
    <ScrollScreen
      header={<Header title={labels.list} subtitle={kal.name} />}
      footer={
        canEdit &&
        kal.steps.length < MAX_KAL_STEPS && (
          <Button
            label={labels.add}
            icon={PlusIcon}
            onPress={() =>
              navigation.navigate('EditKalStep', { kalId: kal.id })
            }
          />
        )
      }
    >
      <OfflineBanner />
      {kal.steps.length > 0 ? (
        <ListGroup>
          {kal.steps.map(step => (
            <StepItem
              key={step.id}
              kal={kal}
              step={step}
              isNext={step === nextStep}
              canEdit={canEdit}
            />
          ))}
        </ListGroup>
      ) : (
        <EmptyState
          icon={ListChecksIcon}
          title={labels.empty}
          message={t(
            'Each one has a date, notes and a target, so that everyone knows what’s next.',
          )}
        />
      )}
    </ScrollScreen>
  );
}

export function KalScheduleScreen({
  route,
}: ScreenProps<'KalSchedule'>): ReactElement {
  return (
    <KalLoader kalId={route.params.kalId}>
      {kal => <Schedule kal={kal} />}
    </KalLoader>
  );
}
