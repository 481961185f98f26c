import { unwrapLines } from '@woolgather/domain/pattern-files/page-text';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/ui';
import type { ReadingState } from '../../../hooks/useReading';
import { t } from '../../../i18n';
import { TextView } from './TextView';

interface PageTextProps {
  pageNumber: number;
  text: string;
  session: ReadingState;
}

export function PageText({
  pageNumber,
  text,
  session: { reading, changeReading },
}: PageTextProps): ReactElement {
  if (text === '') {
    return (
      <EmptyState
        icon={TextAaIcon}
        title={t('This page has no text')}
        message={t(
          'It’s a photo or a scan. Show the page and pinch to enlarge it.',
        )}
      />
    );
  }
  return (
    <TextView
      text={unwrapLines(text)}
      bookmark={
        reading.bookmark?.page === pageNumber ? reading.bookmark : undefined
      }
      sizeChoice={reading.sizeChoice}
      onBookmarkChange={bookmark =>
        changeReading({
          bookmark: bookmark && { ...bookmark, page: pageNumber },
        })
      }
    />
  );
}
