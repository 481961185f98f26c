import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { useState, type ReactElement } from 'react';
import { useSafetyActions } from '../../components/safety/useSafetyActions';
import {
  Avatar,
  EmptyState,
  ErrorState,
  Header,
  ListGroup,
  ListRow,
  ScrollScreen,
  Section,
  SkeletonRows,
  Text,
  TextField,
} from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { queryReportableMembers } from '../../services/safetyEndpoints';

function MemberList({ username }: { username: string }): ReactElement {
  const { openReport } = useSafetyActions();
  const { data, error, refetch } = useQuery(queryReportableMembers(username));

  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows count={2} />
    );
  }
  if (data.items.length === 0) {
    return (
      <EmptyState
        icon={FlagIcon}
        title={
          username
            ? t('No other member has that username')
            : t('Who do you want to report?')
        }
        message={t('Type their whole username above.')}
      />
    );
  }
  return (
    <Section title={username ? t('Member') : t('Recent conversations')}>
      <ListGroup>
        {data.items.map(member => (
          <ListRow
            key={member.id}
            leading={<Avatar user={{ ...member, avatarUrl: null }} />}
            title={member.username}
            aria-label={t('Report {{username}}', { username: member.username })}
            onPress={() =>
              openReport({
                type: 'user',
                id: member.id,
                includesMessages: true,
              })
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** Reaches a member whose profile and messages the viewer cannot open. */
export function ReportMemberScreen(): ReactElement {
  const [text, setText] = useState('');
  const username = useDebouncedValue(text.trim().replace(/^@/, ''));
  return (
    <ScrollScreen header={<Header title={t('Report a member')} />}>
      <Text tone="soft">
        {t(
          'You can report anyone, even if you can’t open their profile or messages.',
        )}
      </Text>
      <TextField
        label={t('Username')}
        value={text}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setText}
      />
      <MemberList username={username} />
    </ScrollScreen>
  );
}
