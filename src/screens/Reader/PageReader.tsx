import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import { FileImageIcon } from 'phosphor-react-native/src/icons/FileImage';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { useState, type ReactElement } from 'react';
import { FileMenuButton } from '../../components/patterns/FileMenuButton';
import { UploadBanner } from '../../components/patterns/UploadBanner';
import { IconButton } from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { usePageContent, usePageImage } from '../../hooks/usePatternFile';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectSavedFile } from '../../store/savedPatternsSlice';
import { LoadingPage, MissingPage } from './FileStates';
import { MarkedPage } from './page/MarkedPage';
import { PinnedAreas } from './page/PinnedAreas';
import { usePageTools } from './page/usePageTools';
import { PageGrid, PageGridSheet } from './PageGrid';
import { PageToolbar } from './PageToolbar';
import { ReaderFrame } from './ReaderFrame';
import { PageText } from './text/PageText';
import { usePosition } from './usePosition';
import type { ReaderSession } from './useReaderSession';

interface PageReaderProps {
  file: PatternFile;
  title: string | undefined;
  session: ReaderSession;
}

/** Reads a file that has at least one page. Only the open page is mounted, and the next one is loaded ahead. */
export function PageReader({
  file,
  title,
  session,
}: PageReaderProps): ReactElement {
  const { pageNumber, viewport, viewportKey, openPage, saveViewport } =
    usePosition(session, file.pageCount);
  const [isTextShown, setIsTextShown] = useState(false);
  const [isGridShown, setIsGridShown] = useState(false);
  const isSaved = useAppSelector(state =>
    Boolean(selectSavedFile(state, file.id)?.copy),
  );
  const { closeScreen } = useCloseScreen();
  const content = usePageContent(file, pageNumber);
  const image = usePageImage(file, pageNumber);
  const tools = usePageTools(session, pageNumber, content.data);
  usePageContent(file, pageNumber + 1);
  usePageImage(file, pageNumber + 1);

  function renderPage(): ReactElement {
    if (content.data && isTextShown) {
      return (
        <PageText
          key={pageNumber}
          pageNumber={pageNumber}
          text={content.data.text}
          session={session}
        />
      );
    }
    if (content.data && image.data) {
      return (
        <MarkedPage
          key={`${pageNumber} ${viewportKey}`}
          fileId={file.id}
          uri={image.data}
          content={content.data}
          viewport={viewport}
          session={session}
          tools={tools}
          onViewportChange={saveViewport}
          onTurn={step => openPage(pageNumber + step)}
        />
      );
    }
    const error = content.error ?? image.error;
    const retry = () => [content, image].forEach(part => part.refetch());
    return error ? (
      <MissingPage error={error} onRetry={retry} />
    ) : (
      <LoadingPage />
    );
  }

  const numbers = { pageNumber, pageCount: file.pageCount };
  return (
    <ReaderFrame
      title={title}
      subtitle={
        isSaved
          ? t('Page {{pageNumber}} of {{pageCount}} · saved offline', numbers)
          : t('Page {{pageNumber}} of {{pageCount}}', numbers)
      }
      session={session}
      actions={
        <>
          <IconButton
            icon={isTextShown ? FileImageIcon : TextAaIcon}
            label={isTextShown ? t('Show the page') : t('Show as large text')}
            onPress={() => setIsTextShown(!isTextShown)}
          />
          <IconButton
            icon={SquaresFourIcon}
            label={t('All pages')}
            onPress={() => setIsGridShown(true)}
          />
          <FileMenuButton file={file} onDeleted={closeScreen} />
        </>
      }
      sidebar={
        <PageGrid
          file={file}
          pageNumber={pageNumber}
          reading={session.reading}
          onSelect={openPage}
        />
      }
      tools={
        <>
          <UploadBanner />
          <PinnedAreas file={file} session={session} />
          <PageToolbar
            {...numbers}
            isTextShown={isTextShown}
            tools={tools}
            centerY={viewport.y}
            onOpenPage={openPage}
          />
        </>
      }
    >
      {renderPage()}
      {isGridShown && (
        <PageGridSheet
          file={file}
          pageNumber={pageNumber}
          reading={session.reading}
          onSelect={openPage}
          onClose={() => setIsGridShown(false)}
        />
      )}
    </ReaderFrame>
  );
}
