import { useNavigation } from '@react-navigation/native';
import type { ReportGroup } from '@woolgather/domain/moderation/records';
import type { UserSummary } from '@woolgather/domain/users/records';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { REPORT_REASON_LABELS } from '../../components/safety/reportLabels';
import {
  Avatar,
  Card,
  SectionLabel,
  Tag,
  Text,
  Touchable,
} from '../../components/ui';
import { t, tPlural } from '../../i18n';
import { formatRelativeTime } from '../../i18n/dates';
import { DecisionButtons } from './DecisionButtons';
import { TARGET_LABELS } from './moderationLabels';
import { ReportedContentView } from './ReportedContentView';

function OwnerLink({ owner }: { owner: UserSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      className="-my-1.5 min-h-touch shrink flex-row items-center gap-2"
      onPress={() =>
        navigation.navigate('Profile', { username: owner.username })
      }
    >
      <Avatar user={owner} />
      <Text weight="semibold" numberOfLines={1} className="shrink">
        {owner.username}
      </Text>
    </Touchable>
  );
}

function ReportLine({
  reason,
  note,
  reporter,
  createdAt,
}: ReportGroup['reports'][number]): ReactElement {
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="label" weight="medium">
          {t(REPORT_REASON_LABELS[reason])}
        </Text>
        <Text variant="caption" tone="soft">
          {reporter?.username ?? t('Former member')} ·{' '}
          {formatRelativeTime(createdAt)}
        </Text>
      </View>
      {note ? (
        <Text variant="caption" tone="soft">
          {t('“{{note}}”', { note })}
        </Text>
      ) : null}
    </View>
  );
}

export function ReportCard({ group }: { group: ReportGroup }): ReactElement {
  const { owner, reports, reportCount } = group;
  return (
    <Card className="mb-3 gap-3 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {owner && <OwnerLink owner={owner} />}
        <View className="flex-row gap-1.5">
          <Tag label={t(TARGET_LABELS[group.targetType])} />
          {group.hidden && (
            <Tag label={t('Hidden')} icon={EyeSlashIcon} tone="danger" />
          )}
        </View>
      </View>
      <ReportedContentView
        content={group.content}
        reportedText={group.reportedText}
      />
      <View className="gap-1.5">
        <SectionLabel>
          {tPlural(reportCount, '{{count}} report', '{{count}} reports')}
        </SectionLabel>
        {reports.map(report => (
          <ReportLine key={report.id} {...report} />
        ))}
      </View>
      <DecisionButtons group={group} />
    </Card>
  );
}
