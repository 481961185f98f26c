import { useNavigation } from '@react-navigation/native';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProjectTags } from '../../components/projects/ProjectTags';
import { Avatar, Text, Touchable } from '../../components/ui';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/dates';

export function ProjectHeading({
  summary,
}: {
  summary: ProjectSummary;
}): ReactElement {
  const navigation = useNavigation();
  const { username } = summary.owner;

  return (
    <View className="gap-1 pt-1.5">
      <Text role="heading" variant="title">
        {summary.title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Touchable
          aria-label={t('Made by {{username}}', { username })}
          onPress={() => navigation.navigate('Profile', { username })}
          className="min-h-touch max-w-full flex-row items-center gap-2"
        >
          <Avatar user={summary.owner} />
          <Text variant="label" weight="semibold" className="shrink">
            {username}
          </Text>
        </Touchable>
        <Text variant="caption" tone="soft">
          {formatRelativeTime(summary.createdAt)}
        </Text>
      </View>
      <ProjectTags project={summary} />
    </View>
  );
}
