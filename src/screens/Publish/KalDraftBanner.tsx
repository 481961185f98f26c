import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactElement } from 'react';
import { Banner } from '../../components/ui';
import { t } from '../../i18n';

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
