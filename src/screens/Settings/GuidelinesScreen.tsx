import { GUIDELINES } from '@woolgather/domain/legal/guidelines';
import type { ReactElement } from 'react';
import { LegalSections } from '../../components/LegalSections';
import { Header, ScrollScreen } from '../../components/ui';
import { t } from '../../i18n';

export function GuidelinesScreen(): ReactElement {
  return (
    <ScrollScreen header={<Header title={t(GUIDELINES.title)} />}>
      <LegalSections content={GUIDELINES} />
    </ScrollScreen>
  );
}
