import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { showToast } from '../../components/ui';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { PremiumOffer } from './PremiumOffer';
import { SubscriptionOverview } from './SubscriptionOverview';

export function PremiumScreen({
  navigation,
  route,
}: ScreenProps<'Premium'>): ReactElement {
  const { premium } = useViewer();
  const isFocused = useIsFocused();
  const prompt = route.params;
  // Follows the account, not the button, so that a restore or an approved pending purchase returns too.
  const shouldReturn = premium && isFocused && prompt !== undefined;

  useEffect(() => {
    if (shouldReturn) {
      showToast(t('Welcome to Premium'), { tone: 'success' });
      navigation.goBack();
    }
  }, [shouldReturn, navigation]);

  return premium && !prompt ? (
    <SubscriptionOverview />
  ) : (
    <PremiumOffer prompt={prompt} />
  );
}
