import type { ReactElement } from 'react';
import { usePreferences } from '../../hooks/usePreferences';
import { useStash } from '../../hooks/useStash';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import { ToggleRow } from '../ui';

/** One setting for every screen that matches the stash. Renders nothing while no yarn is set aside. */
export function ReservedYarnToggle(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { includesReservedYarn = false } = usePreferences();
  const { yarns } = useStash();
  return yarns?.some(yarn => yarn.reservedYards > 0) ? (
    <ToggleRow
      flush
      title={t('Include yarn that is set aside')}
      checked={includesReservedYarn}
      onChange={checked =>
        dispatch(preferencesChanged({ includesReservedYarn: checked }))
      }
    />
  ) : null;
}
