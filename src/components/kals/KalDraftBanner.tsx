import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Banner } from '../ui';

export function KalDraftBanner({ name }: { name: string }): ReactElement {
  return (
    <Banner
      tone="accent"
      icon={TrophyIcon}
      title={name}
      message={t('This project will also show in the KAL’s Finished gallery.')}
    />
  );
}
