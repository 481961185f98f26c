import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRevealMessageMutation } from '../../services/chatEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { writeRetried } from '../../store/outbox/outboxSlice';
import { showErrorToast } from '../ui';
import type { ChatMessage } from './chatRows';

/** Returns the handler of a tap: it retries a failed message, uncovers a spoiler, opens a photo, or else opens the menu. */
export function useMessagePress(
  openMenu: (message: ChatMessage) => void,
): (message: ChatMessage) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [revealMessage] = useRevealMessageMutation();

  return useCallback(
    message => {
      if (message.status !== 'sent') {
        dispatch(writeRetried(message));
      } else if (message.spoiler) {
        revealMessage(message.id).unwrap().catch(showErrorToast);
      } else if (message.photoUrl) {
        navigation.navigate('PhotoViewer', { uris: [message.photoUrl] });
      } else {
        openMenu(message);
      }
    },
    [dispatch, navigation, openMenu, revealMessage],
  );
}
