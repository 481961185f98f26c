import { GUIDELINES_BY_REASON } from '@woolgather/domain/legal/guidelines';
import {
  APPEAL_DAYS,
  type ContentStatus,
} from '@woolgather/domain/moderation/content-status';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  ErrorState,
  Header,
  ListGroup,
  ListRow,
  ScrollScreen,
  Section,
  SkeletonRows,
  Text,
} from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { queryContentStatus } from '../../services/safetyEndpoints';
import { StepIntroduction } from '../Auth/StepIntroduction';
import { TARGET_LABELS } from './moderationLabels';

function describeStatus({ state, reason }: ContentStatus): {
  title: string;
  message: string;
  appeal?: string;
} {
  switch (state) {
    case 'visible':
      return {
        title: t('Not hidden'),
        message: t(
          'Moderators aren’t hiding this. There’s nothing you need to do.',
        ),
      };
    case 'under_review':
      return {
        title: t('Under review'),
        message: reason
          ? t(
              'Members reported this, so only you can see it until a moderator has looked. We’ll tell you what they decide.',
            )
          : t(
              'It has a word or link that a moderator checks first. Until then, only you can see it.',
            ),
        appeal: t(
          'Nothing has been decided yet. If there’s something the moderator should know, write to us.',
        ),
      };
    case 'removed':
      return {
        title: t('Removed by a moderator'),
        message: t(
          'Other members can’t see it, and any photos or video have been taken down.',
        ),
        appeal: t(
          'If you think this is a mistake, write to us within {{days}} days, with your username and why.',
          { days: APPEAL_DAYS },
        ),
      };
  }
}

function StatusDetails({
  status,
  targetLabel,
}: {
  status: ContentStatus;
  targetLabel: string;
}): ReactElement {
  const { appeal, ...introduction } = describeStatus(status);
  const guideline =
    appeal && status.reason ? GUIDELINES_BY_REASON[status.reason] : undefined;
  return (
    <>
      <StepIntroduction
        icon={appeal ? EyeSlashIcon : EyeIcon}
        {...introduction}
      />
      {status.excerpt ? (
        <Section title={targetLabel}>
          <Text>{status.excerpt}</Text>
        </Section>
      ) : null}
      {guideline && (
        <Section title={t('The guideline')}>
          <Card className="gap-1 p-3">
            <Text weight="semibold">{t(guideline.heading)}</Text>
            <Text variant="label" tone="soft">
              {t(guideline.body)}
            </Text>
          </Card>
        </Section>
      )}
      {appeal && (
        <Section title={t('How to appeal')}>
          <Text>{appeal}</Text>
        </Section>
      )}
    </>
  );
}

export function ContentStatusScreen({
  navigation,
  route,
}: ScreenProps<'ContentStatus'>): ReactElement {
  const {
    data: status,
    error,
    refetch,
  } = useQuery(queryContentStatus(route.params));
  const pendingState = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <SkeletonRows count={3} />
  );

  return (
    <ScrollScreen
      header={<Header title={t('Moderation notice')} />}
      footer={
        status &&
        status.state !== 'visible' && (
          <Button
            label={t('Contact us')}
            onPress={() => navigation.navigate('Contact')}
          />
        )
      }
    >
      {status ? (
        <StatusDetails
          status={status}
          targetLabel={t(TARGET_LABELS[route.params.targetType])}
        />
      ) : (
        pendingState
      )}
      <ListGroup>
        <ListRow
          icon={HandHeartIcon}
          title={t('Community guidelines')}
          onPress={() => navigation.navigate('Guidelines')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
