import { useNavigation } from '@react-navigation/native';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { useState, type ReactElement } from 'react';
import {
  Column,
  createOptions,
  Header,
  IconButton,
  OfflineBanner,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import { t } from '../../i18n';
import { ModerationLog } from './ModerationLog';
import { ReportQueue } from './ReportQueue';

const VIEW_LABELS = { queue: 'Open reports', log: 'Action log' };

export function ModerationScreen(): ReactElement {
  const navigation = useNavigation();
  const [view, setView] = useState<keyof typeof VIEW_LABELS>('queue');
  return (
    <Screen
      header={
        <Header
          title={t('Moderation')}
          variant="root"
          actions={
            <IconButton
              icon={FunnelIcon}
              label={t('Word filter')}
              onPress={() => navigation.navigate('FilterTerms')}
            />
          }
        />
      }
    >
      <Column className="gap-3 px-4 pb-3">
        <SegmentedControl
          label={t('Show')}
          options={createOptions(VIEW_LABELS)}
          value={view}
          onChange={setView}
        />
        <OfflineBanner />
      </Column>
      {view === 'queue' ? <ReportQueue /> : <ModerationLog />}
    </Screen>
  );
}
