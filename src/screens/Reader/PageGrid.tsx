import { FlashList } from '@shopify/flash-list';
import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import type { ReadingContent } from '@woolgather/domain/readings/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PageThumbnail } from '../../components/patterns/PageThumbnail';
import { Sheet, Text, Touchable } from '../../components/ui';
import { t } from '../../i18n';

interface PageGridProps {
  file: PatternFile;
  /** Of the open page. */
  pageNumber: number;
  reading: ReadingContent;
  onSelect: (pageNumber: number) => void;
}

export function PageGrid({
  file,
  pageNumber,
  reading,
  onSelect,
}: PageGridProps): ReactElement {
  const markedPages = new Set(
    [...reading.marks, ...reading.bars].map(({ page }) => page),
  );
  return (
    <View className="flex-1 px-2.5">
      <FlashList
        data={Array.from(
          { length: file.pageCount },
          (_value, index) => index + 1,
        )}
        numColumns={3}
        initialScrollIndex={pageNumber - 1}
        keyExtractor={String}
        renderItem={({ item: page }) => (
          <Touchable
            aria-label={
              markedPages.has(page)
                ? t('Page {{page}}, with your marks', { page })
                : t('Page {{page}}', { page })
            }
            className="gap-1 p-1.5"
            onPress={() => onSelect(page)}
          >
            <PageThumbnail
              file={file}
              pageNumber={page}
              className={`aspect-[5/7] rounded-sm ${page === pageNumber ? 'border-2 border-accent' : 'border border-edge'}`}
            />
            <View className="flex-row items-center justify-center gap-1.5">
              <Text
                variant="caption"
                weight="medium"
                tone={page === pageNumber ? 'accent' : 'soft'}
              >
                {page}
              </Text>
              {markedPages.has(page) && (
                <View className="h-1.5 w-1.5 rounded-full bg-accent" />
              )}
            </View>
          </Touchable>
        )}
      />
    </View>
  );
}

export function PageGridSheet({
  onSelect,
  onClose,
  ...props
}: PageGridProps & { onClose: () => void }): ReactElement {
  function handleSelect(pageNumber: number): void {
    onSelect(pageNumber);
    onClose();
  }

  return (
    <Sheet visible fullHeight title={t('All pages')} onClose={onClose}>
      <PageGrid {...props} onSelect={handleSelect} />
    </Sheet>
  );
}
