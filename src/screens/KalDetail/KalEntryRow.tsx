import { useNavigation } from '@react-navigation/native';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import type { ReactElement } from 'react';
import { toEntryFields, useKalEntry } from '../../components/kals/kalEntry';
import { PostProgressOffer } from '../../components/kals/PostProgressOffer';
import { useStartEntry } from '../../components/notebook/useStartEntry';
import { Card, ListRow } from '../../components/ui';
import { t } from '../../i18n';
import type { JoinedKal } from './kalPermissions';

/** Leads to the member's notebook entry for the KAL, or offers to start one. */
export function KalEntryRow({ kal }: { kal: JoinedKal }): ReactElement | null {
  const navigation = useNavigation();
  const startEntry = useStartEntry();
  const entry = useKalEntry(kal);
  const hasYarnList = kal.supplies.yarns.length > 0;

  if (entry) {
    return (
      <>
        <Card>
          <ListRow
            icon={NotebookIcon}
            title={t('Your notebook entry')}
            value={t('Only you')}
            onPress={() =>
              navigation.navigate('NotebookEntry', { entryId: entry.id })
            }
          />
        </Card>
        <PostProgressOffer entry={entry} />
      </>
    );
  }
  return kal.membership.completedAt ? null : (
    <Card>
      <ListRow
        icon={hasYarnList ? YarnIcon : NotebookIcon}
        title={hasYarnList ? t('Pick my kit') : t('Start a notebook entry')}
        onPress={() =>
          hasYarnList
            ? navigation.navigate('KalKit', { kalId: kal.id })
            : startEntry(toEntryFields(kal))
        }
      />
    </Card>
  );
}
