import type { ReactElement } from 'react';
import { KalLoader } from '../../components/kals/KalLoader';
import type { ScreenProps } from '../../navigation/types';
import { JoinedKalView } from './JoinedKalView';
import { isJoined } from './kalPermissions';
import { KalPreview } from './KalPreview';
import { createMemberPreview } from './memberPreview';

export function KalDetailScreen({
  route,
  navigation,
}: ScreenProps<'KalDetail'>): ReactElement {
  const { kalId, section = 'progress', previewStepId } = route.params;
  return (
    <KalLoader kalId={kalId}>
      {kal =>
        isJoined(kal) ? (
          <JoinedKalView
            kal={createMemberPreview(kal, previewStepId)}
            section={section}
            onChangeSection={value => navigation.setParams({ section: value })}
          />
        ) : (
          <KalPreview kal={kal} />
        )
      }
    </KalLoader>
  );
}
