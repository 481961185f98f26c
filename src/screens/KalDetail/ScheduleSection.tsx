import { useNavigation } from '@react-navigation/native';
import type { KalDetail } from '@woolgather/domain/kals/records';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { getStepLabels } from '../../components/kals/stepLabels';
import {
  Button,
  Column,
  EmptyState,
  ListGroup,
  ListRow,
  OfflineBanner,
} from '../../components/ui';
import { useBottomInset } from '../../hooks/useBottomInset';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { SCREEN_PADDING } from '../../theme/tokens';
import { useKalPermissions, type JoinedKal } from './kalPermissions';
import { StepItem } from './StepItem';
import { SuppliesSection } from './SuppliesSection';

export function AddStepButtons({ kal }: { kal: KalDetail }): ReactElement {
  const navigation = useNavigation();
  const labels = getStepLabels(kal);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('Add several')}
        variant="secondary"
        className="min-w-[45%] grow"
        onPress={() => navigation.navigate('AddKalStepRun', { kalId: kal.id })}
      />
      <Button
        label={labels.add}
        icon={PlusIcon}
        className="min-w-[45%] grow"
        onPress={() => navigation.navigate('EditKalStep', { kalId: kal.id })}
      />
    </View>
  );
}

export function ScheduleSection({ kal }: { kal: JoinedKal }): ReactElement {
  const { isHost } = useKalPermissions(kal);
  const paddingBottom = useBottomInset() + SCREEN_PADDING;
  return (
    <ScrollView contentContainerStyle={{ paddingBottom }}>
      <Column className="gap-5 px-4">
        <OfflineBanner />
        {kal.steps.length > 0 ? (
          <ListGroup>
            {kal.steps.map(step => (
              <StepItem key={step.id} kal={kal} step={step} />
            ))}
          </ListGroup>
        ) : (
          <EmptyState
            icon={ListChecksIcon}
            title={getStepLabels(kal).empty}
            message={
              isHost
                ? t(
                    'Each one has a date, notes and a target, so that everyone knows what’s next.',
                  )
                : t('Go at your own pace, and post a milestone when you like.')
            }
          />
        )}
        <ListGroup>
          {kal.finishByDate !== null && (
            <ListRow
              icon={GiftIcon}
              title={t('Finish by, for prizes')}
              value={formatDate(kal.finishByDate)}
            />
          )}
          <ListRow
            icon={CalendarBlankIcon}
            title={kal.status === 'closed' ? t('Closed') : t('Open until')}
            value={formatDate(kal.endDate)}
          />
        </ListGroup>
        <SuppliesSection kal={kal} />
      </Column>
    </ScrollView>
  );
}
