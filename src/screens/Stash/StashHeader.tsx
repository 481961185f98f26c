import { useNavigation } from '@react-navigation/native';
import { sumYards } from '@woolgather/domain/stash/listing';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { PlusSquareIcon } from 'phosphor-react-native/src/icons/PlusSquare';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Header, IconButton, Text } from '../../components/ui';
import { useFormatLength } from '../../hooks/useFormatLength';
import { formatNumber, t, tPlural } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { useStashMenu } from './useStashMenu';

interface ActionsProps {
  yarnCount: number;
  isGrid: boolean;
  onStartSelecting: () => void;
}

const Actions = memo(
  ({ yarnCount, isGrid, onStartSelecting }: ActionsProps) => {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const showMenu = useStashMenu(yarnCount > 0 ? onStartSelecting : undefined);
    return (
      <>
        {yarnCount > 0 && (
          <IconButton
            icon={isGrid ? ListBulletsIcon : SquaresFourIcon}
            label={isGrid ? t('Show as a list') : t('Show as a grid')}
            onPress={() =>
              dispatch(preferencesChanged({ showsStashAsList: isGrid }))
            }
          />
        )}
        <IconButton
          icon={PlusSquareIcon}
          label={t('Add a yarn')}
          onPress={() => navigation.navigate('AddStashYarn')}
        />
        <IconButton
          icon={DotsThreeIcon}
          label={t('Stash options')}
          weight="bold"
          onPress={showMenu}
        />
      </>
    );
  },
);

interface StashHeaderProps extends ActionsProps {
  /** What the search and the filter keep. The totals describe these. */
  matchingYarns: StashYarn[];
}

export function StashHeader({
  matchingYarns,
  ...props
}: StashHeaderProps): ReactElement {
  const formatLength = useFormatLength();
  const total = tPlural(props.yarnCount, '{{count}} yarn', '{{count}} yarns');
  return (
    <Header variant="root" actions={<Actions {...props} />}>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t('Stash')}
        </Text>
        {props.yarnCount > 0 && (
          <Text
            variant="micro"
            tone="soft"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            <Text
              variant="micro"
              tone="soft"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {matchingYarns.length === props.yarnCount
                ? total
                : t('{{shown}} of {{total}}', {
                    shown: formatNumber(matchingYarns.length),
                    total,
                  })}
            </Text>
            {` · ${formatLength(sumYards(matchingYarns))}`}
          </Text>
        )}
      </View>
    </Header>
  );
}
