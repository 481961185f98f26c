import { isUsedUp } from '@woolgather/domain/stash/quantity';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { useMemo, type ReactElement } from 'react';
import { EmptyState, Header, Screen } from '../../components/ui';
import { useStash } from '../../hooks/useStash';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { YarnList } from './YarnList';

export function UsedUpScreen({
  navigation,
}: ScreenProps<'UsedUpYarns'>): ReactElement {
  const stash = useStash();
  const yarns = useMemo(
    () => stash.yarns?.filter(isUsedUp) ?? [],
    [stash.yarns],
  );

  return (
    <Screen header={<Header title={t('Used up')} />}>
      <YarnList
        stash={stash}
        yarns={yarns}
        empty={
          <EmptyState
            icon={ArchiveIcon}
            title={t('Nothing used up yet')}
            message={t(
              'A yarn that runs out moves here, so you keep its details and dye lot.',
            )}
            action={{
              label: t('Back to my stash'),
              variant: 'secondary',
              onPress: navigation.goBack,
            }}
          />
        }
      />
    </Screen>
  );
}
