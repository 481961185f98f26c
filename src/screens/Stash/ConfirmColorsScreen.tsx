import { useNavigation } from '@react-navigation/native';
import {
  hasUnconfirmedColor,
  sortYarns,
} from '@woolgather/domain/stash/listing';
import { isUsedUp } from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getYarnTitle } from '../../components/stash/stashText';
import {
  Button,
  Header,
  IconButton,
  OfflineBanner,
  ProgressBar,
  ScrollScreen,
  showToast,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStash } from '../../hooks/useStash';
import { formatNumber, t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../services/errors';
import { useUpdateStashYarnMutation } from '../../services/stashEndpoints';
import { ColorQuestion } from './ColorQuestion';
import { StashPlaceholder } from './StashPlaceholder';

/** Longest first, since those yarns decide the most suggestions. */
function listUnconfirmedYarns(
  yarns: StashYarn[],
  yarnId?: string,
): StashYarn[] {
  return sortYarns(
    yarns.filter(yarn =>
      yarnId
        ? yarn.id === yarnId
        : hasUnconfirmedColor(yarn) && !isUsedUp(yarn),
    ),
    'length',
  );
}

function ColorReview({ queue }: { queue: StashYarn[] }): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const isOnline = useIsOnline();
  const [updateYarn] = useUpdateStashYarnMutation();
  const [index, setIndex] = useState(0);
  const [chosenHexes, setChosenHexes] = useState<Record<string, string>>({});
  const yarn = queue[index];
  const colorHex: string | null = chosenHexes[yarn.id] ?? yarn.colorHex;

  function showNext(): void {
    if (index + 1 < queue.length) {
      setIndex(index + 1);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  // The next yarn shows without waiting. One that fails to save stays unconfirmed.
  function confirmColor(hex: string): void {
    const title = getYarnTitle({ ...yarn, colorHex: hex });
    updateYarn({ id: yarn.id, changes: { colorHex: hex, colorName: title } })
      .unwrap()
      .catch(error =>
        showToast(
          t('{{title}} wasn’t saved: {{reason}}', {
            title,
            reason: getErrorMessage(error),
          }),
          { tone: 'error' },
        ),
      );
    haptics.trigger('selection');
    showNext();
  }

  const header = (
    <Header
      variant="close"
      title={t('Confirm colors')}
      subtitle={t('{{position}} of {{total}}', {
        position: formatNumber(index + 1),
        total: formatNumber(queue.length),
      })}
      actions={
        index > 0 && (
          <IconButton
            icon={ArrowUUpLeftIcon}
            label={t('Previous yarn')}
            onPress={() => setIndex(index - 1)}
          />
        )
      }
    />
  );
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('Skip')}
        subjectId={yarn.id}
        variant="secondary"
        className="grow"
        onPress={showNext}
      />
      <Button
        label={t('Looks right')}
        subjectId={yarn.id}
        disabled={!colorHex || !isOnline}
        className="grow-[3]"
        onPress={() => colorHex && confirmColor(colorHex)}
      />
    </View>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <OfflineBanner />
      {queue.length > 1 && (
        <ProgressBar
          percent={(100 * index) / queue.length}
          label={t('Colors reviewed')}
        />
      )}
      <ColorQuestion
        key={yarn.id}
        yarn={yarn}
        colorHex={colorHex}
        onChange={hex => setChosenHexes({ ...chosenHexes, [yarn.id]: hex })}
      />
    </ScrollScreen>
  );
}

export function ConfirmColorsScreen({
  route,
}: ScreenProps<'ConfirmColors'>): ReactElement {
  const stash = useStash();
  // Fixed once the stash has loaded, so that confirming a yarn does not shift the others.
  const [queue, setQueue] = useState<StashYarn[]>();
  if (!queue && stash.yarns) {
    setQueue(listUnconfirmedYarns(stash.yarns, route.params?.yarnId));
  }
  return queue?.length ? (
    <ColorReview queue={queue} />
  ) : (
    <StashPlaceholder stash={stash} />
  );
}
