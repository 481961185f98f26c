import type { ReactElement } from 'react';
import { createOptions, Section, SegmentedControl } from '../../components/ui';
import { LengthUnitControl } from '../../components/yarn/LengthUnitControl';
import { usePreferences } from '../../hooks/usePreferences';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import {
  preferencesChanged,
  type Preferences,
} from '../../store/preferencesSlice';

const THEME_LABELS: Record<Preferences['theme'], string> = {
  system: 'Automatic',
  light: 'Light',
  dark: 'Dark',
};

export function PreferenceFields(): ReactElement {
  const dispatch = useAppDispatch();
  const preferences = usePreferences();
  return (
    <>
      <Section title={t('Yarn length')}>
        <LengthUnitControl label={t('Yarn length')} />
      </Section>
      <Section title={t('Theme')}>
        <SegmentedControl
          label={t('Theme')}
          options={createOptions(THEME_LABELS)}
          value={preferences.theme}
          onChange={theme => dispatch(preferencesChanged({ theme }))}
        />
      </Section>
    </>
  );
}
