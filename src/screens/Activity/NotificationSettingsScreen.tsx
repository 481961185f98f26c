import { useNavigation } from '@react-navigation/native';
import {
  DIGEST_INTERVAL_MINUTES,
  type NotificationCategory,
} from '@woolgather/domain/notifications/kinds';
import type { NotificationSettings } from '@woolgather/domain/notifications/records';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactElement } from 'react';
import {
  Banner,
  ErrorState,
  Header,
  ListGroup,
  ScrollScreen,
  Section,
  SkeletonRows,
  Text,
  ToggleRow,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useQuery } from '../../hooks/useQuery';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { queryNotificationSettings } from '../../services/notificationEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { queueWrite } from '../../store/outbox/outboxThunks';
import { CATEGORY_DISPLAY } from './categoryDisplay';

function DeliveryBanner(): ReactElement {
  const navigation = useNavigation();
  const { notifications, push } = useDevice();
  const { premium } = useViewer();
  const isGranted = useNotificationPermission();

  if (isGranted === false) {
    return (
      <Banner
        icon={BellSlashIcon}
        title={t('Notifications are off on this phone')}
        action={{
          label: t('Open settings'),
          onPress: notifications.openSettings,
        }}
      />
    );
  }
  if (!push) {
    return (
      <Banner
        icon={BellSlashIcon}
        title={t('Notifications arrive while Woolgather is open')}
        message={t('Anything else waits for you in Activity and Messages.')}
      />
    );
  }
  if (premium) {
    return (
      <Banner
        tone="good"
        icon={BellRingingIcon}
        title={t('Priority notifications are on')}
        message={t('You hear the moment it happens.')}
      />
    );
  }
  return (
    <Banner
      tone="accent"
      icon={BellRingingIcon}
      title={t('Priority notifications')}
      message={t(
        'Messages come at once. Without Premium, other news comes every {{minutes}} minutes.',
        { minutes: DIGEST_INTERVAL_MINUTES },
      )}
      action={{
        label: t('Get Premium'),
        onPress: () =>
          navigation.navigate('Premium', { benefit: 'notifications' }),
      }}
    />
  );
}

interface CategorySectionProps {
  title: string;
  categories: NotificationCategory[];
  settings: NotificationSettings;
}

function CategorySection({
  title,
  categories,
  settings,
}: CategorySectionProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Section title={title}>
      <ListGroup>
        {categories.map(category => (
          <ToggleRow
            key={category}
            title={t(CATEGORY_DISPLAY[category].label)}
            icon={CATEGORY_DISPLAY[category].icon}
            checked={!settings.disabledCategories.includes(category)}
            onChange={enabled =>
              dispatch(queueWrite('notificationSetting', { category, enabled }))
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function CategorySections(): ReactElement {
  const {
    data: settings,
    error,
    refetch,
  } = useQuery(queryNotificationSettings());
  if (!settings) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows />
    );
  }
  return (
    <>
      <CategorySection
        title={t('You and your work')}
        categories={['messages', 'likes', 'comments', 'gifts']}
        settings={settings}
      />
      <CategorySection
        title={t('Your KALs')}
        categories={[
          'announcements',
          'clues',
          'cheers',
          'finishers',
          'kalStatus',
        ]}
        settings={settings}
      />
      <Text variant="caption" tone="soft">
        {t(
          'What you switch off still appears in the app. To quiet one KAL or conversation, mute it from its menu.',
        )}
      </Text>
    </>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  return (
    <ScrollScreen header={<Header title={t('Notifications')} />}>
      <DeliveryBanner />
      <CategorySections />
    </ScrollScreen>
  );
}
