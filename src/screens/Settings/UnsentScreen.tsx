import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { TrayArrowUpIcon } from 'phosphor-react-native/src/icons/TrayArrowUp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { UnsentWriteCard } from '../../components/outbox/UnsentWriteCard';
import {
  EmptyState,
  Header,
  ListGroup,
  ListRow,
  ScrollScreen,
} from '../../components/ui';
import { formatNumber, t } from '../../i18n';
import { getWriteDefinition, type Write } from '../../services/writes';
import { useAppSelector } from '../../store/hooks';

function useTypedWrites(): Write[] {
  return useAppSelector(
    ({ outbox }) =>
      outbox.writes.filter(write => getWriteDefinition(write.kind).describe),
    shallowEqual,
  );
}

/** The Settings row that leads to `UnsentScreen`. Renders nothing while everything is sent. */
export function UnsentSettings(): ReactElement | null {
  const navigation = useNavigation();
  const writeCount = useTypedWrites().length;
  return writeCount === 0 ? null : (
    <ListGroup>
      <ListRow
        icon={TrayArrowUpIcon}
        title={t('Not sent yet')}
        value={formatNumber(writeCount)}
        tone="accent"
        onPress={() => navigation.navigate('Unsent')}
      />
    </ListGroup>
  );
}

/** Keeps refused text reachable when its project, KAL or conversation is gone. */
export function UnsentScreen(): ReactElement {
  const writes = useTypedWrites();
  return (
    <ScrollScreen header={<Header title={t('Not sent yet')} />}>
      {writes.length === 0 ? (
        <EmptyState
          icon={CheckCircleIcon}
          title={t('Everything is sent')}
          message={t(
            'What you write without a connection waits here until it can go.',
          )}
        />
      ) : (
        <View className="gap-2">
          {writes.map(write => (
            <UnsentWriteCard key={write.id} write={write} />
          ))}
        </View>
      )}
    </ScrollScreen>
  );
}
