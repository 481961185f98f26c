import { useNavigation } from '@react-navigation/native';
import { getColorName } from '@woolgather/domain/color/names';
import {
  findNearestNamedColors,
  findNearestYarns,
} from '@woolgather/domain/color/swaps';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ColorMatchLabel } from '../../components/stash/ColorMatchLabel';
import { getProductName, getYarnTitle } from '../../components/stash/stashText';
import { YarnRow } from '../../components/stash/YarnRow';
import {
  Banner,
  createOptions,
  ErrorState,
  Icon,
  ListGroup,
  ListRow,
  SegmentedControl,
  SkeletonRows,
} from '../../components/ui';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { useStash } from '../../hooks/useStash';
import { t } from '../../i18n';

const SOURCE_LABELS = {
  stash: 'In your stash',
  palette: 'Palette suggestions',
};

export interface Replacement {
  /** A stash yarn's id, or a suggested color's hex. */
  id: string;
  /** The text used in the swap note. */
  name: string;
  hex: string | null;
}

interface SwapResultsProps {
  targetHex: string;
  selectedId?: string;
  onSelect: (replacement: Replacement) => void;
}

/** A name covers many shades, so the code follows it. */
export function describeColor(
  hex: string,
  name: string = t(getColorName(hex)),
): string {
  return `${name} (${hex})`;
}

export function createColorReplacement(hex: string): Replacement {
  return { id: hex, name: describeColor(hex), hex };
}

function describeStashYarn(yarn: StashYarn): string {
  const names = { color: getYarnTitle(yarn), yarn: getProductName(yarn) };
  return names.yarn
    ? t('{{color}} ({{yarn}}, from my stash)', names)
    : t('{{color}} (from my stash)', names);
}

function NearestYarns({
  targetHex,
  selectedId,
  onSelect,
}: SwapResultsProps): ReactElement {
  const navigation = useNavigation();
  const { yarns, error, refetch } = useStash();
  const matches = useMemo(
    () => yarns && findNearestYarns(yarns, targetHex),
    [yarns, targetHex],
  );

  if (!matches) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows count={3} />
    );
  }
  if (matches.length === 0) {
    return (
      <Banner
        icon={YarnIcon}
        title={t('No yarn to compare yet')}
        message={t('Log your yarn to see what comes closest.')}
        action={{
          label: t('Log a yarn'),
          onPress: () => navigation.navigate('AddStashYarn'),
        }}
      />
    );
  }
  return (
    <ListGroup role="radiogroup" aria-label={t('Nearest colors')}>
      {matches.map(({ item: yarn, deltaE }) => (
        <YarnRow
          key={yarn.id}
          yarn={yarn}
          status={<ColorMatchLabel deltaE={deltaE} />}
          selected={yarn.id === selectedId}
          onPress={() =>
            onSelect({
              id: yarn.id,
              name: describeStashYarn(yarn),
              hex: yarn.colorHex,
            })
          }
        />
      ))}
    </ListGroup>
  );
}

function NearestNamedColors({
  targetHex,
  selectedId,
  onSelect,
}: SwapResultsProps): ReactElement {
  return (
    <ListGroup role="radiogroup" aria-label={t('Nearest colors')}>
      {findNearestNamedColors(targetHex).map(
        ({ item: { name, hex }, deltaE }) => (
          <ListRow
            key={hex}
            role="radio"
            aria-checked={hex === selectedId}
            leading={<YarnSwatch color={hex} size={44} />}
            title={t(name)}
            trailing={
              <>
                <ColorMatchLabel deltaE={deltaE} />
                {hex === selectedId && (
                  <Icon icon={CheckCircleIcon} weight="fill" />
                )}
              </>
            }
            onPress={() => onSelect(createColorReplacement(hex))}
          />
        ),
      )}
    </ListGroup>
  );
}

export function SwapResults(props: SwapResultsProps): ReactElement {
  const [source, setSource] = useState<keyof typeof SOURCE_LABELS>('stash');
  return (
    <View className="gap-3">
      <SegmentedControl
        label={t('Where to look')}
        options={createOptions(SOURCE_LABELS)}
        value={source}
        onChange={setSource}
      />
      {source === 'stash' ? (
        <NearestYarns {...props} />
      ) : (
        <NearestNamedColors {...props} />
      )}
    </View>
  );
}
