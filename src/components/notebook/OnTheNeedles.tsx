import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useActiveEntries } from '../../hooks/useNotebook';
import { useQuery } from '../../hooks/useQuery';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { queryKals } from '../../services/kalEndpoints';
import { SCREEN_PADDING } from '../../theme/tokens';
import { Section } from '../ui';
import { ActiveEntryCard, ActiveKalCard } from './ActiveCards';
import { getActiveTitle } from './entryText';
import { SectionLink } from './SectionLink';

const MAX_ENTRY_COUNT = 10;
const MAX_CARD_WIDTH = 400;
const NEXT_CARD_PEEK = 28;

/** The member's active entries and KALs. Renders nothing if they have none. It scrolls out through its parent's padding. */
export const OnTheNeedles = memo(
  function OnTheNeedlesContent(): ReactElement | null {
    const navigation = useNavigation();
    const { windowWidth } = useResponsive();
    const entries = useActiveEntries().slice(0, MAX_ENTRY_COUNT);
    const ownKals = useQuery(queryKals({ scope: 'mine' })).data?.items ?? [];
    const kals = ownKals.filter(
      ({ id, status, membership }) =>
        status === 'active' &&
        membership?.completedAt === null &&
        !entries.some(entry => entry.kalId === id),
    );
    const cardCount = entries.length + kals.length;
    if (cardCount === 0) {
      return null;
    }
    const width = Math.min(
      windowWidth - 2 * SCREEN_PADDING - (cardCount > 1 ? NEXT_CARD_PEEK : 0),
      MAX_CARD_WIDTH,
    );

    return (
      <Section
        title={getActiveTitle([...entries, ...kals])}
        trailing={
          <SectionLink
            label={t('Notebook')}
            onPress={() => navigation.navigate('Notebook')}
          />
        }
      >
        <View className="-mx-4 pb-2">
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <View className="flex-row gap-2 px-4">
              {entries.map(entry => (
                <ActiveEntryCard key={entry.id} entry={entry} width={width} />
              ))}
              {kals.map(kal => (
                <ActiveKalCard key={kal.id} kal={kal} width={width} />
              ))}
            </View>
          </ScrollView>
        </View>
      </Section>
    );
  },
);
