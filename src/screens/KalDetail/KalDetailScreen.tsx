import type { ReactElement } from 'react';
import { KalLoader } from '../../components/kals/KalLoader';
import type { ScreenProps } from '../../navigation/types';
import { JoinedKalView } from './JoinedKalView';
import { isJoined } from './kalPermissions';
import { KalPreview } from './KalPreview';

export function KalDetailScreen({
  route,
  navigation,
}: ScreenProps<'KalDetail'>): ReactElement {
  const { kalId, section = 'progress' } = route.params;
  return (
    <KalLoader kalId={kalId}>
      {kal =>
        isJoined(kal) ? (
          <JoinedKalView
            kal={kal}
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
