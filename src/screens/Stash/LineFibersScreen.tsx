import { MAX_PAGE_SIZE } from '@woolgather/domain/limits';
import {
  listLinesWithoutFiber,
  rankLines,
  type RankedLine,
} from '@woolgather/domain/stash/lines';
import { formatFiber, type FiberContent } from '@woolgather/domain/yarn/fiber';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SharedValuesSheet } from '../../components/stash/SharedValuesSheet';
import {
  formatWeight,
  getProductName,
  getYarnTitle,
} from '../../components/stash/stashText';
import {
  Button,
  Card,
  Chip,
  ChipGroup,
  EmptyState,
  Header,
  OfflineBanner,
  PagedList,
  Screen,
  showErrorToast,
  Text,
} from '../../components/ui';
import { formatFiberName } from '../../components/yarn/FiberField';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { useFormatLength } from '../../hooks/useFormatLength';
import { useQuery } from '../../hooks/useQuery';
import { useStash } from '../../hooks/useStash';
import { joinFacts, t, tPlural } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { querySuggestions } from '../../services/suggestionEndpoints';
import { useBulkActions } from './useBulkActions';

const PURE_FIBERS = ['wool', 'merino', 'alpaca', 'cotton', 'acrylic'];

/** The projects that the stash can cover in any color, by which the lines are ranked. */
const SAMPLE_PARAMS = { mode: 'any_color', limit: MAX_PAGE_SIZE } as const;

function getLineName({ yarns: [yarn] }: RankedLine): string {
  return getProductName(yarn) || getYarnTitle(yarn);
}

interface LineCardProps {
  line: RankedLine;
  fiber: FiberContent;
  onChoose: (fiber: FiberContent) => void;
  onChooseBlend: () => void;
}

function LineCard({
  line,
  fiber,
  onChoose,
  onChooseBlend,
}: LineCardProps): ReactElement {
  const formatLength = useFormatLength();
  const { yarns, freeYards, projectCount } = line;
  const blend = PURE_FIBERS.some(name => fiber[name] === 100)
    ? ''
    : formatFiber(fiber);
  return (
    <Card
      role="radiogroup"
      aria-label={getLineName(line)}
      className="mb-3 gap-3 p-3"
    >
      <View className="flex-row items-center gap-3">
        <YarnSwatch
          color={yarns.slice(0, 5).flatMap(yarn => yarn.colorHex ?? [])}
          size={48}
        />
        <View className="flex-1">
          <Text weight="semibold">{getLineName(line)}</Text>
          <Text variant="caption" tone="soft">
            {joinFacts([
              formatWeight(yarns[0]),
              tPlural(yarns.length, '{{count}} yarn', '{{count}} yarns'),
              formatLength(freeYards),
            ])}
          </Text>
          {projectCount > 0 && (
            <Text variant="caption" tone="good">
              {tPlural(
                projectCount,
                'Could suit {{count}} project',
                'Could suit {{count}} projects',
              )}
            </Text>
          )}
        </View>
      </View>
      <ChipGroup>
        {PURE_FIBERS.map(name => (
          <Chip
            key={name}
            role="radio"
            label={formatFiberName(name)}
            selected={fiber[name] === 100}
            onPress={() => onChoose({ [name]: 100 })}
          />
        ))}
        <Chip
          role="radio"
          label={blend || t('Blend or other…')}
          selected={blend !== ''}
          onPress={onChooseBlend}
        />
      </ChipGroup>
    </Card>
  );
}

export function LineFibersScreen({
  navigation,
}: ScreenProps<'LineFibers'>): ReactElement {
  const stash = useStash();
  const { updateYarns } = useBulkActions();
  const [openLine, setOpenLine] = useState<RankedLine>();
  // Fixed once ranked, so that an answered line stays in place and can be corrected.
  const [lines, setLines] = useState<RankedLine[]>();
  const sample = useQuery(lines ? undefined : querySuggestions(SAMPLE_PARAMS));
  if (!lines && stash.yarns && (sample.data || sample.error)) {
    setLines(
      rankLines(
        listLinesWithoutFiber(stash.yarns),
        sample.data?.items.map(item => item.project) ?? [],
      ),
    );
  }

  function getFiber(line: RankedLine): FiberContent {
    return stash.yarns?.find(yarn => yarn.id === line.yarns[0].id)?.fiber ?? {};
  }

  return (
    <Screen
      header={<Header title={t('Add fibers')} />}
      footer={
        <Button
          label={t('See what I can make')}
          icon={SparkleIcon}
          onPress={() => navigation.navigate('Suggestions')}
        />
      }
    >
      <OfflineBanner className="mx-4 mb-3" />
      <PagedList
        list={{
          items: lines,
          error: lines ? undefined : stash.error,
          refresh: stash.refetch,
        }}
        refreshControl={undefined}
        keyExtractor={line => line.yarns[0].id}
        header={
          <Text variant="label" tone="soft" className="pb-3">
            {t(
              'One answer covers every color of a yarn. Those that open up the most projects come first, so stop whenever you like.',
            )}
          </Text>
        }
        empty={
          <EmptyState icon={CheckIcon} title={t('Every yarn has its fiber')} />
        }
        renderItem={({ item: line }) => (
          <LineCard
            line={line}
            fiber={getFiber(line)}
            onChoose={fiber =>
              updateYarns(line.yarns, { fiber }).catch(showErrorToast)
            }
            onChooseBlend={() => setOpenLine(line)}
          />
        )}
      />
      {openLine && (
        <SharedValuesSheet
          formKey={`line-fiber:${openLine.yarns[0].id}`}
          title={getLineName(openLine)}
          message={t('Copy the percentages from the ball band.')}
          submitLabel={t('Save fiber')}
          fields={['fiber']}
          initialValues={{ fiber: getFiber(openLine) }}
          onSubmit={values => updateYarns(openLine.yarns, values)}
          onClose={() => setOpenLine(undefined)}
        />
      )}
    </Screen>
  );
}
