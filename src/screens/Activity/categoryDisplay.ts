import type { NotificationCategory } from '@woolgather/domain/notifications/kinds';
import { AtIcon } from 'phosphor-react-native/src/icons/At';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { ConfettiIcon } from 'phosphor-react-native/src/icons/Confetti';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { HandsClappingIcon } from 'phosphor-react-native/src/icons/HandsClapping';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import type { IconComponent } from '../../components/ui';

/** Pass each label through `t`. */
export const CATEGORY_DISPLAY: Record<
  NotificationCategory,
  { label: string; icon: IconComponent }
> = {
  messages: { label: 'Direct messages', icon: ChatCircleIcon },
  mentions: { label: 'Replies and mentions', icon: AtIcon },
  likes: { label: 'Likes', icon: HeartIcon },
  comments: { label: 'Comments', icon: ChatTextIcon },
  gifts: { label: 'Gifts', icon: GiftIcon },
  announcements: { label: 'Announcements', icon: MegaphoneIcon },
  clues: { label: 'Clues and steps', icon: FlagIcon },
  cheers: { label: 'Cheers', icon: HandsClappingIcon },
  finishers: { label: 'Finishers', icon: ConfettiIcon },
  kalStatus: { label: 'Starts and endings', icon: CalendarCheckIcon },
};
