import { useNavigation } from '@react-navigation/native';
import type { KalStep } from '@woolgather/domain/kals/records';
import { isStepReleased } from '@woolgather/domain/kals/spoilers';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { KalLoader } from '../../components/kals/KalLoader';
import { StepFileRow } from '../../components/kals/StepFileRow';
import { getStepLabels } from '../../components/kals/stepLabels';
import {
  formatStepDate,
  formatStepNumber,
} from '../../components/kals/stepText';
import { LinkedText } from '../../components/LinkedText';
import { NotFoundState } from '../../components/NotFoundState';
import { HiddenNotice } from '../../components/safety/HiddenNotice';
import { useSafetyActions } from '../../components/safety/useSafetyActions';
import {
  Banner,
  Card,
  Header,
  IconButton,
  Photo,
  Screen,
  ScrollScreen,
  Text,
  Touchable,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { joinFacts, t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { queueWrite } from '../../store/outbox/outboxThunks';
import { FinishStepButton } from './FinishStepButton';
import { isJoined, useKalPermissions, type JoinedKal } from './kalPermissions';
import { createMemberPreview } from './memberPreview';

interface StepProps {
  kal: JoinedKal;
  step: KalStep;
}

function StepPhotos({ photos }: Pick<KalStep, 'photos'>): ReactElement {
  const navigation = useNavigation();
  const uris = photos.map(photo => photo.url);
  return (
    <View className="flex-row flex-wrap gap-2">
      {uris.map((uri, initialIndex) => (
        <Touchable
          key={uri}
          aria-label={t('View photo {{number}}', { number: initialIndex + 1 })}
          pressedScale={0.99}
          className="min-w-[45%] grow"
          onPress={() =>
            navigation.navigate('PhotoViewer', { uris, initialIndex })
          }
        >
          <Photo uri={uri} className="h-48 rounded-lg" />
        </Touchable>
      ))}
    </View>
  );
}

function StepAction({ kal, step }: StepProps): ReactElement | null {
  const navigation = useNavigation();
  const { openReport } = useSafetyActions();
  const { isHost, canEdit } = useKalPermissions(kal);
  if (canEdit) {
    return (
      <IconButton
        icon={PencilSimpleIcon}
        label={getStepLabels(kal).edit}
        onPress={() =>
          navigation.navigate('EditKalStep', { kalId: kal.id, stepId: step.id })
        }
      />
    );
  }
  return isHost || kal.previewStepId ? null : (
    <IconButton
      icon={FlagIcon}
      label={t('Report')}
      onPress={() => openReport({ type: 'step', id: step.id })}
    />
  );
}

function StepView({ kal, step }: StepProps): ReactElement {
  const dispatch = useAppDispatch();
  const { closeScreen } = useCloseScreen();
  const { canWrite } = useKalPermissions(kal);
  const isDone = step.targetPercent <= kal.membership.progress;
  const canFinish =
    canWrite && !isDone && kal.status === 'active' && isStepReleased(kal, step);

  useEffect(() => {
    dispatch(queueWrite('stepOpened', { kalId: kal.id, stepId: step.id }));
  }, [dispatch, kal.id, step.id]);

  return (
    <ScrollScreen
      header={
        <Header
          title={formatStepNumber(kal, kal.steps.indexOf(step))}
          subtitle={kal.name}
          actions={<StepAction kal={kal} step={step} />}
        />
      }
      footer={
        canFinish && (
          <FinishStepButton kal={kal} step={step} onPosted={closeScreen} />
        )
      }
    >
      <View className="gap-1">
        <Text role="heading" variant="title">
          {step.title}
        </Text>
        <Text variant="caption" tone="soft">
          {joinFacts([
            formatStepDate(kal, step),
            t('Takes you to {{percent}}%', { percent: step.targetPercent }),
            isDone && t('Done'),
          ])}
        </Text>
      </View>
      {step.hidden && <HiddenNotice targetType="step" targetId={step.id} />}
      {step.correctedAt !== null && (
        <Banner
          tone="accent"
          icon={PencilSimpleIcon}
          title={t('Corrected on {{date}}', {
            date: formatDate(step.correctedAt),
          })}
          message={t(
            'This is the latest version. Your place and counters are kept.',
          )}
        />
      )}
      {step.patternFileId !== null && (
        <Card>
          <StepFileRow kalId={kal.id} step={step} />
        </Card>
      )}
      {step.notes ? <LinkedText>{step.notes}</LinkedText> : null}
      {step.photos.length > 0 && <StepPhotos photos={step.photos} />}
      {!step.notes && !step.patternFileId && step.photos.length === 0 && (
        <Text tone="soft">
          {t('There are no notes, photos or pattern here yet.')}
        </Text>
      )}
    </ScrollScreen>
  );
}

export function KalStepScreen({ route }: ScreenProps<'KalStep'>): ReactElement {
  const { kalId, stepId, previewStepId } = route.params;
  return (
    <KalLoader kalId={kalId}>
      {loadedKal => {
        const kal =
          isJoined(loadedKal) && createMemberPreview(loadedKal, previewStepId);
        const step = kal && kal.steps.find(({ id }) => id === stepId);
        return step && !step.locked ? (
          <StepView kal={kal} step={step} />
        ) : (
          <Screen header={<Header />}>
            <NotFoundState
              icon={LockSimpleIcon}
              title={t('This isn’t available')}
              message={t('The host may have moved or removed it.')}
            />
          </Screen>
        );
      }}
    </KalLoader>
  );
}
