import { t } from '../../i18n';
import type { JournalFile } from '../../services/journalWrites';
import { useAppDispatch } from '../../store/hooks';
import { keepJournalPhoto } from '../../store/notebook/journalThunks';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import { showToast } from '../ui';

/** Returns a function that asks for photos, and keeps a copy of each on the phone. */
export function useJournalPhotoPicker(): (
  maxCount: number,
  onPick: (files: JournalFile[]) => void,
) => void {
  const dispatch = useAppDispatch();
  const pickPhotos = usePhotoPicker();
  return (maxCount, onPick) =>
    pickPhotos({
      maxCount,
      onPick: files =>
        Promise.all(files.map(file => dispatch(keepJournalPhoto(file)))).then(
          onPick,
          () =>
            showToast(
              t(
                'The photo couldn’t be saved. Free some storage and try again.',
              ),
              { tone: 'error' },
            ),
        ),
    });
}
