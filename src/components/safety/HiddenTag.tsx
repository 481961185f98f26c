import type { TargetReference } from '@woolgather/domain/moderation/reports';
import type { ComponentProps, ReactElement } from 'react';
import { Tag } from '../ui';
import { getHiddenLabel, useContentStatus } from './useContentStatus';

/** Marks the viewer's own hidden record as under review or removed. */
export function HiddenTag({
  targetType,
  targetId,
  ...tagProps
}: TargetReference & Omit<ComponentProps<typeof Tag>, 'label'>): ReactElement {
  const status = useContentStatus({ targetType, targetId });
  return <Tag label={getHiddenLabel(status)} {...tagProps} />;
}
