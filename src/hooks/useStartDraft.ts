import { useNavigation } from '@react-navigation/native';
import { draftAdded, type DraftChanges } from '../store/draftsSlice';
import { createDraft } from '../store/draftThunks';
import { useAppDispatch } from '../store/hooks';
import { usePreferences } from './usePreferences';

/** Returns a function that opens Publish on a new draft. Other drafts are left as they are. */
export function useStartDraft(): (initialValues?: DraftChanges) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { craft } = usePreferences();

  return initialValues => {
    const draft = createDraft({ craft, ...initialValues });
    dispatch(draftAdded(draft));
    navigation.navigate('Publish', { draftId: draft.id });
  };
}
