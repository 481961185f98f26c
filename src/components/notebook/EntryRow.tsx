import { useNavigation } from '@react-navigation/native';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import type { ReactElement } from 'react';
import { joinFacts } from '../../i18n';
import { formatPercent } from '../kals/kalText';
import { ListRow, type ListRowProps } from '../ui';
import { EntryPicture } from './EntryPicture';
import { describeStatus } from './entryText';

interface EntryRowProps extends Pick<ListRowProps, 'accessory'> {
  entry: NotebookEntry;
}

export function EntryRow({ entry, ...props }: EntryRowProps): ReactElement {
  const navigation = useNavigation();
  const showsProgress =
    entry.progress > 0 && ['active', 'paused'].includes(entry.status);
  return (
    <ListRow
      leading={<EntryPicture entry={entry} width={52} />}
      title={entry.title}
      subtitle={joinFacts([
        describeStatus(entry),
        showsProgress && formatPercent(entry.progress),
      ])}
      onPress={() =>
        navigation.navigate('NotebookEntry', { entryId: entry.id })
      }
      {...props}
    />
  );
}
