import { GUIDELINES } from '@woolgather/domain/legal/guidelines';
import type { ReactElement } from 'react';
import { LegalSections } from '../../components/LegalSections';
import { CheckboxRow, Section } from '../../components/ui';
import { t } from '../../i18n';

export function GuidelinesSection(): ReactElement {
  return (
    <Section title={t(GUIDELINES.title)}>
      <LegalSections content={GUIDELINES} />
    </Section>
  );
}

export function GuidelinesCheckbox(props: {
  checked: boolean;
  onChange: (checked: boolean) => void;
}): ReactElement {
  return (
    <CheckboxRow
      flush
      title={t('I accept the community guidelines')}
      {...props}
    />
  );
}
