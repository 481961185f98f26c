import { composerTextChanged } from '../store/composersSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Like `useState`, for the unsent text of a thread or of a record's comments. It outlives the screen and a restart. */
export function useComposerText(id: string): [string, (text: string) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(state => state.composers.textsById[id] ?? ''),
    text => dispatch(composerTextChanged({ id, text })),
  ];
}
