import type { UserSummary } from '@woolgather/domain/users/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Photo } from './Photo';
import { Text } from './Text';

const INITIAL_SIZE_RATIO = 0.4;

interface AvatarProps {
  user: Pick<UserSummary, 'username' | 'avatarUrl'>;
  size?: number;
}

/** Hidden from screen readers, since the username always stands beside it. */
export function Avatar({ user, size = 32 }: AvatarProps): ReactElement {
  const dimensions = { width: size, height: size };
  if (user.avatarUrl) {
    return (
      <Photo
        aria-hidden
        uri={user.avatarUrl}
        className="rounded-full"
        style={dimensions}
      />
    );
  }
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full border border-line bg-well"
      style={dimensions}
    >
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size / 2 }}
      >
        {user.username.charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}
