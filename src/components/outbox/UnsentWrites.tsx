import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWrites } from '../../hooks/useWrites';
import type { WriteKind } from '../../services/writes';
import { UnsentWriteCard } from './UnsentWriteCard';

interface UnsentWritesProps {
  kind: WriteKind;
  queueId: string;
}

/** The unconfirmed writes of one queue, newest first, for the top of the list that they will join. */
export function UnsentWrites({
  kind,
  queueId,
}: UnsentWritesProps): ReactElement | null {
  const writes = useWrites(kind, queueId);
  return writes.length === 0 ? null : (
    <View className="gap-2 pb-1">
      {[...writes].reverse().map(write => (
        <UnsentWriteCard key={write.id} write={write} />
      ))}
    </View>
  );
}
