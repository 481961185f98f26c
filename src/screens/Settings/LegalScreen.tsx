import { GUIDELINES } from '@woolgather/domain/legal/guidelines';
import { PRIVACY_POLICY } from '@woolgather/domain/legal/privacy';
import { TERMS } from '@woolgather/domain/legal/terms';
import type { ReactElement } from 'react';
import { LegalSections } from '../../components/LegalSections';
import { Header, ScrollScreen } from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

const DOCUMENTS_BY_ROUTE = {
  Guidelines: GUIDELINES,
  Terms: TERMS,
  Privacy: PRIVACY_POLICY,
};

export function LegalScreen({
  route,
}: Pick<ScreenProps<keyof typeof DOCUMENTS_BY_ROUTE>, 'route'>): ReactElement {
  const content = DOCUMENTS_BY_ROUTE[route.name];
  return (
    <ScrollScreen header={<Header title={t(content.title)} />}>
      <LegalSections content={content} />
    </ScrollScreen>
  );
}
