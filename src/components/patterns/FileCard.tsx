import { useNavigation } from '@react-navigation/native';
import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import { memo, type ReactElement } from 'react';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { useAppSelector } from '../../store/hooks';
import { selectSavedFile } from '../../store/savedPatternsSlice';
import { FileMenuButton } from './FileMenuButton';
import { describeFile } from './fileText';
import { describeCopy, LibraryCard, type CardStatus } from './LibraryCard';
import { PageThumbnail } from './PageThumbnail';

export const FileCard = memo(function FileCardContent({
  file,
}: {
  file: PatternFile;
}): ReactElement {
  const navigation = useNavigation();
  const copy = useAppSelector(state => selectSavedFile(state, file.id)?.copy);
  const addedOn = t('Added {{date}}', { date: formatDate(file.createdAt) });
  const hasFailed = file.status === 'failed';

  function getStatus(): CardStatus {
    if (file.failure) {
      return {
        label: hasFailed
          ? describeFile(file)
          : t('A damaged photo was left out'),
        tone: 'danger',
      };
    }
    return copy ? describeCopy(copy) : { label: addedOn, tone: 'soft' };
  }

  return (
    <LibraryCard
      id={file.id}
      cover={<PageThumbnail file={file} className="aspect-square" />}
      title={file.title}
      subtitle={hasFailed ? addedOn : describeFile(file)}
      status={getStatus()}
      menuButton={<FileMenuButton file={file} />}
      onPress={() => navigation.navigate('PatternReader', { fileId: file.id })}
    />
  );
});
