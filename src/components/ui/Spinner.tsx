import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { t } from '../../i18n';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorRole } from '../../theme/tokens';

export function Spinner({ tone = 'soft' }: { tone?: ColorRole }): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('Loading')} color={colors[tone]} />;
}
