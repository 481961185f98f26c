import { useNavigation } from '@react-navigation/native';
import type { UserSummary } from '@woolgather/domain/users/records';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getHiddenLabel } from '../../components/safety/useContentStatus';
import {
  Avatar,
  Card,
  SectionLabel,
  Tag,
  Text,
  Touchable,
} from '../../components/ui';
import { t, tPlural } from '../../i18n';
import { DecisionButtons, type DecisionProps } from './DecisionButtons';
import { TARGET_LABELS } from './moderationLabels';
import { ReportedContentView } from './ReportedContentView';
import { ReportLine } from './ReportLine';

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

export function ReportCard({ group, onHidden }: DecisionProps): ReactElement {
  const { owner, reports, reportCount } = group;
  return (
    <Card className="mb-3 gap-3 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {owner && <OwnerLink owner={owner} />}
        <View className="shrink flex-row flex-wrap gap-1.5">
          <Tag label={t(TARGET_LABELS[group.targetType])} />
          {group.hidden && (
            <Tag
              label={getHiddenLabel(group)}
              icon={EyeSlashIcon}
              tone="danger"
            />
          )}
          {group.ownerSuspended && <Tag label={t('Suspended')} tone="danger" />}
        </View>
      </View>
      <ReportedContentView group={group} />
      <View className="gap-1.5">
        <SectionLabel>
          {tPlural(reportCount, '{{count}} report', '{{count}} reports')}
        </SectionLabel>
        {reports.map(report => (
          <ReportLine
            key={report.id}
            report={report}
            ownerUsername={owner?.username}
          />
        ))}
      </View>
      <DecisionButtons group={group} onHidden={onHidden} />
    </Card>
  );
}
