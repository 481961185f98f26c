import { useNavigation } from '@react-navigation/native';
import type { ButtonProps } from '../../components/ui';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectVisibleCopies } from '../../store/savedPatternsSlice';

/** The offline banner's link to the library. Undefined while no pattern is on the phone. */
export function useSavedPatternsAction():
  Pick<ButtonProps, 'label' | 'onPress'> | undefined {
  const navigation = useNavigation();
  const hasCopies = useAppSelector(
    state => selectVisibleCopies(state).length > 0,
  );
  return hasCopies
    ? {
        label: t('Saved patterns'),
        onPress: () => navigation.navigate('SavedPatterns'),
      }
    : undefined;
}
