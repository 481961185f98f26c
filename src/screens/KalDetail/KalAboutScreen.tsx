import type { ReactElement } from 'react';
import { KalLoader } from '../../components/kals/KalLoader';
import { Header, ScrollScreen } from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { KalAbout } from './KalAbout';
import { KalHeading } from './KalHeading';

export function KalAboutScreen({
  route,
}: ScreenProps<'KalAbout'>): ReactElement {
  return (
    <KalLoader kalId={route.params.kalId}>
      {kal => (
        <ScrollScreen header={<Header title={t('About this KAL')} />}>
          <KalHeading kal={kal} />
          <KalAbout kal={kal} />
        </ScrollScreen>
      )}
    </KalLoader>
  );
}
