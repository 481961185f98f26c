import { useNavigation } from '@react-navigation/native';
import { MAX_SEARCH_LENGTH } from '@woolgather/domain/projects/filter-names';
import type { PatternOffer } from '@woolgather/domain/search/records';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KalCover } from '../../components/kals/KalCover';
import { formatMemberCount } from '../../components/kals/kalText';
import {
  Avatar,
  ChipRow,
  IconTile,
  Text,
  Touchable,
} from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { joinFacts, t } from '../../i18n';
import { queryKals } from '../../services/kalEndpoints';
import { querySearchOffers } from '../../services/searchEndpoints';

const PICTURE_SIZE = 36;
const MAX_KAL_OFFERS = 3;

interface OfferCardProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function OfferCard({
  picture,
  title,
  subtitle,
  onPress,
}: OfferCardProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      className="max-w-[300px] flex-row items-center gap-2.5 rounded-lg border border-line bg-card py-2 pl-2 pr-3.5"
    >
      {picture}
      <View className="shrink">
        <Text variant="label" weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="micro" tone="soft" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

function getPatternQuery({
  patternName,
  patternDesigner,
}: PatternOffer): string {
  return [...`${patternName} ${patternDesigner}`.trim()]
    .slice(0, MAX_SEARCH_LENGTH)
    .join('');
}

interface SearchOffersProps {
  query: string;
  correctedQuery: string | undefined;
  onSearch: (query: string) => void;
}

/** The makers, patterns and KALs that match a search. */
export const SearchOffers = memo(function SearchOffersContent({
  query,
  correctedQuery = query,
  onSearch,
}: SearchOffersProps): ReactElement | null {
  const navigation = useNavigation();
  const { makers = [], patterns = [] } =
    useQuery(querySearchOffers(query)).data ?? {};
  const kals =
    useQuery(
      queryKals({
        scope: 'discover',
        q: correctedQuery,
        limit: MAX_KAL_OFFERS,
      }),
    ).data?.items ?? [];
  if (makers.length + patterns.length + kals.length === 0) {
    return null;
  }

  return (
    <ChipRow>
      {makers.map(maker => (
        <OfferCard
          key={maker.id}
          picture={<Avatar user={maker} size={PICTURE_SIZE} />}
          title={maker.username}
          subtitle={t('Maker')}
          onPress={() =>
            navigation.navigate('Profile', { username: maker.username })
          }
        />
      ))}
      {kals.map(kal => (
        <OfferCard
          key={kal.id}
          picture={<KalCover kal={kal} size={PICTURE_SIZE} />}
          title={kal.name}
          subtitle={joinFacts([t('KAL'), formatMemberCount(kal.memberCount)])}
          onPress={() => navigation.navigate('KalDetail', { kalId: kal.id })}
        />
      ))}
      {patterns.map(pattern => (
        <OfferCard
          key={getPatternQuery(pattern)}
          picture={<IconTile icon={BookOpenTextIcon} size={PICTURE_SIZE} />}
          title={pattern.patternName}
          subtitle={joinFacts([t('Pattern'), pattern.patternDesigner])}
          onPress={() => onSearch(getPatternQuery(pattern))}
        />
      ))}
    </ChipRow>
  );
});
