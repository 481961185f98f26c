import type { ReactElement } from 'react';
import { KalLoader } from '../../components/kals/KalLoader';
import { Header, ScrollScreen } from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { KalAbout } from './KalAbout';
import { KalHeading } from './KalHeading';
import { isJoined } from './kalPermissions';
import { createMemberPreview } from './memberPreview';

export function KalAboutScreen({
  route,
}: ScreenProps<'KalAbout'>): ReactElement {
  const { kalId, previewStepId } = route.params;
  return (
    <KalLoader kalId={kalId}>
      {kal => (
        <ScrollScreen header={<Header title={t('About this KAL')} />}>
          <KalHeading kal={kal} />
          <KalAbout
            kal={isJoined(kal) ? createMemberPreview(kal, previewStepId) : kal}
          />
        </ScrollScreen>
      )}
    </KalLoader>
  );
}
