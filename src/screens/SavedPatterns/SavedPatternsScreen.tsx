import type { ReactElement } from 'react';
import { PatternLibrary } from '../../components/patterns/PatternLibrary';
import { Header, Screen } from '../../components/ui';
import { t } from '../../i18n';

export function SavedPatternsScreen(): ReactElement {
  return (
    <Screen header={<Header title={t('Saved offline')} />}>
      <PatternLibrary startsOfflineOnly />
    </Screen>
  );
}
