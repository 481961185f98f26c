import { useNavigation } from '@react-navigation/native';
import type { ContentStatus } from '@woolgather/domain/moderation/content-status';
import type { TargetReference } from '@woolgather/domain/moderation/reports';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactElement } from 'react';
import { joinFacts, t } from '../../i18n';
import { Banner } from '../ui';
import { getHiddenLabel, useContentStatus } from './useContentStatus';

function describeStatus(status: ContentStatus | undefined): string {
  switch (status?.state) {
    case 'under_review':
      return t(
        'Other members can’t see this until a moderator has looked at it.',
      );
    case 'removed':
      return t('A moderator removed this, so other members can’t see it.');
    default:
      return t('Other members can’t see this.');
  }
}

interface HiddenNoticeProps extends TargetReference {
  /** False when a moderator is looking at another member's record. */
  isOwn?: boolean;
  className?: string;
}

/** Tells the owner of a hidden record which state it is in, and leads to the guideline and the appeal. */
export function HiddenNotice({
  isOwn = true,
  className,
  ...target
}: HiddenNoticeProps): ReactElement {
  const navigation = useNavigation();
  const status = useContentStatus(target);
  const openStatus = () => navigation.navigate('ContentStatus', target);
  return (
    <Banner
      icon={EyeSlashIcon}
      title={joinFacts([
        target.targetType === 'bio' && t('Your bio'),
        getHiddenLabel(status),
      ])}
      message={describeStatus(status)}
      action={isOwn ? { label: t('See why'), onPress: openStatus } : undefined}
      className={className}
    />
  );
}
