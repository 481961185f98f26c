import {
  hasUnconfirmedColor,
  sortYarns,
} from '@woolgather/domain/stash/listing';
import { isUsedUp } from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import {
  getColorCaveat,
  getProductName,
  getYarnTitle,
} from '../../components/stash/stashText';
import {
  Button,
  Column,
  EmptyState,
  Header,
  Icon,
  IconButton,
  OfflineBanner,
  Screen,
  showErrorToast,
  Text,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStash } from '../../hooks/useStash';
import { formatNumber, joinFacts, t } from '../../i18n';
import { useUpdateStashYarnsMutation } from '../../services/stashEndpoints';
import { ShadeSheet } from './ShadeSheet';
import { StashPlaceholder } from './StashPlaceholder';
import { TILE_GAP, YarnTile } from './YarnTile';

const MIN_CELL_WIDTH = 90;
const MIN_PICTURE_HEIGHT = 52;
/** A tile's two lines of text and the margin above them, at the default text size. */
const TILE_TEXT_HEIGHT = 40;

interface PageLayout {
  pageSize: number;
  width: number;
  pictureHeight: number;
}

/** A page never scrolls, so every yarn that it confirms is in view. */
function getPageLayout(area: LayoutRectangle, fontScale: number): PageLayout {
  const textHeight = TILE_TEXT_HEIGHT * fontScale + TILE_GAP;
  const columnCount = Math.max(
    1,
    Math.floor(area.width / (MIN_CELL_WIDTH * fontScale)),
  );
  const rowCount = Math.max(
    1,
    Math.floor(area.height / (MIN_PICTURE_HEIGHT + textHeight)),
  );
  return {
    pageSize: columnCount * rowCount,
    width: Math.floor(area.width / columnCount) - TILE_GAP,
    pictureHeight: Math.max(
      MIN_PICTURE_HEIGHT,
      Math.floor(area.height / rowCount - textHeight),
    ),
  };
}

/** Guesses before missing colors, and the longest first, since those yarns decide the most suggestions. */
function listUnconfirmedIds(yarns: StashYarn[]): string[] {
  const unconfirmedYarns = yarns.filter(
    yarn => hasUnconfirmedColor(yarn) && !isUsedUp(yarn),
  );
  return sortYarns(unconfirmedYarns, 'length')
    .sort(
      (first, second) =>
        Number(second.colorGuessed) - Number(first.colorGuessed),
    )
    .map(yarn => yarn.id);
}

function ColorReview({ yarns }: { yarns: StashYarn[] }): ReactElement {
  const { closeScreen } = useCloseScreen();
  const { haptics } = useDevice();
  const { fontScale } = useWindowDimensions();
  const [updateYarns, { isLoading }] = useUpdateStashYarnsMutation();
  // Fixed, so that confirming a yarn does not shift the others.
  const [queuedIds] = useState(() => listUnconfirmedIds(yarns));
  const [startIndex, setStartIndex] = useState(0);
  const [area, setArea] = useState<LayoutRectangle>();
  const [openYarn, setOpenYarn] = useState<StashYarn>();

  const layout = area?.width ? getPageLayout(area, fontScale) : undefined;
  const pageSize = layout?.pageSize ?? 0;
  const endIndex = Math.min(startIndex + pageSize, queuedIds.length);
  const page = queuedIds
    .slice(startIndex, endIndex)
    .flatMap(id => yarns.find(yarn => yarn.id === id) ?? []);
  const guessedIds = page
    .filter(yarn => yarn.colorGuessed)
    .map(yarn => yarn.id);
  const isLastPage = endIndex === queuedIds.length;
  const showNextPage = (): void =>
    isLastPage ? closeScreen() : setStartIndex(endIndex);

  async function confirmPage(): Promise<void> {
    await updateYarns({
      ids: guessedIds,
      changes: { colorGuessed: false },
    }).unwrap();
    haptics.trigger('selection');
    showNextPage();
  }

  const header = (
    <Header
      variant="close"
      title={t('Confirm colors')}
      subtitle={t('{{first}}–{{last}} of {{total}}', {
        first: formatNumber(Math.min(startIndex + 1, endIndex)),
        last: formatNumber(endIndex),
        total: formatNumber(queuedIds.length),
      })}
      actions={
        startIndex > 0 && (
          <IconButton
            icon={ArrowUUpLeftIcon}
            label={t('Previous colors')}
            disabled={isLoading}
            onPress={() => setStartIndex(Math.max(0, startIndex - pageSize))}
          />
        )
      }
    />
  );
  const subjectId = `${startIndex}-${endIndex}`;
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={isLastPage ? t('Done') : t('Skip')}
        subjectId={subjectId}
        variant="secondary"
        disabled={isLoading}
        className="grow"
        onPress={showNextPage}
      />
      <Button
        label={t('These look right')}
        subjectId={subjectId}
        disabled={guessedIds.length === 0 && !isLoading}
        loading={isLoading}
        className="max-w-full grow-[3]"
        onPress={() => confirmPage().catch(showErrorToast)}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <OfflineBanner className="mx-4 mb-3" />
      <Column className="flex-1 px-2.5">
        <Text variant="label" tone="soft" className="px-1.5 pb-3">
          {t('Tap any color that’s off or missing.')}
        </Text>
        {queuedIds.length === 0 && (
          <EmptyState icon={CheckIcon} title={t('Every color is confirmed')} />
        )}
        <View
          className="flex-1 flex-row flex-wrap content-start overflow-hidden"
          onLayout={event => setArea(event.nativeEvent.layout)}
        >
          {layout &&
            page.map(yarn => (
              <YarnTile
                key={yarn.id}
                yarn={yarn}
                caption={
                  yarn.colorHex ? yarn.name || yarn.brand : t('No color yet')
                }
                label={joinFacts([
                  getYarnTitle(yarn),
                  getProductName(yarn),
                  getColorCaveat(yarn) ?? t('Confirmed'),
                ])}
                width={layout.width}
                pictureHeight={layout.pictureHeight}
                onPress={() => setOpenYarn(yarn)}
              >
                {!hasUnconfirmedColor(yarn) && (
                  <View className="absolute right-1 top-1 rounded-full bg-card p-1">
                    <Icon
                      icon={CheckIcon}
                      size={12}
                      tone="good"
                      weight="bold"
                    />
                  </View>
                )}
              </YarnTile>
            ))}
        </View>
      </Column>
      {openYarn && (
        <ShadeSheet yarn={openYarn} onClose={() => setOpenYarn(undefined)} />
      )}
    </Screen>
  );
}

export function ConfirmColorsScreen(): ReactElement {
  const stash = useStash();
  return stash.yarns ? (
    <ColorReview yarns={stash.yarns} />
  ) : (
    <StashPlaceholder stash={stash} />
  );
}
