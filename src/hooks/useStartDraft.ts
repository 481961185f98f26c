import { useNavigation } from '@react-navigation/native';
import { draftAdded, type DraftChanges } from '../store/draftsSlice';
import { createDraft } from '../store/draftThunks';
import { useAppDispatch } from '../store/hooks';

/** Returns a function that opens Publish on a new draft. Other drafts are left as they are. */
export function useStartDraft(): (initialValues?: DraftChanges) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return initialValues => {
    const draft = createDraft(initialValues);
    dispatch(draftAdded(draft));
    navigation.navigate('Publish', { draftId: draft.id });
  };
}
