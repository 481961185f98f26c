import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CounterPanel } from '../../components/counters/CounterPanel';
import { PostProgressOffer } from '../../components/kals/PostProgressOffer';
import { EntryPattern } from '../../components/patterns/EntryPattern';
import { PatternCredit } from '../../components/projects/PatternCredit';
import {
  Button,
  Card,
  Deferred,
  Header,
  Icon,
  IconButton,
  ScrollScreen,
  Text,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { DetailSection } from './DetailSection';
import { EntryHeading } from './EntryHeading';
import { EntryLoader } from './EntryLoader';
import { JournalSection } from './JournalSection';
import { MainActionButton } from './MainActionButton';
import { NoteSheet } from './NoteSheet';
import { useEntryMenu } from './useEntryMenu';
import { YarnSection } from './YarnSection';

/** Says "Offline" in the bar, since a banner would move the counter under a thumb whenever the signal drops. */
function PrivacyLabel(): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View className="flex-row items-center gap-1 pr-1">
      <Icon
        icon={isOnline ? LockSimpleIcon : WifiSlashIcon}
        size={14}
        tone="soft"
      />
      <Text
        variant="caption"
        tone="soft"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {isOnline ? t('Only you') : t('Offline · saved here')}
      </Text>
    </View>
  );
}

const EntryView = memo(function EntryViewContent({
  entry,
}: {
  entry: NotebookEntry;
}): ReactElement {
  const showMenu = useEntryMenu(entry);
  const [isWriting, setIsWriting] = useState(false);

  const header = (
    <Header
      actions={
        <>
          <PrivacyLabel />
          <IconButton
            icon={DotsThreeIcon}
            label={t('Entry options')}
            weight="bold"
            onPress={showMenu}
          />
        </>
      }
    />
  );
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('Add a note')}
        icon={NotePencilIcon}
        variant="secondary"
        className="min-w-[45%] grow"
        onPress={() => setIsWriting(true)}
      />
      <MainActionButton entry={entry} className="min-w-[45%] grow" />
    </View>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <View className="gap-3">
        <EntryHeading entry={entry} />
        {['active', 'paused'].includes(entry.status) && (
          <Card className="px-3 pb-3 pt-2">
            <CounterPanel entryId={entry.id} />
          </Card>
        )}
        <EntryPattern entry={entry} />
      </View>
      <PostProgressOffer entry={entry} />
      <Deferred>
        <YarnSection entry={entry} />
        <JournalSection entryId={entry.id} />
        <DetailSection entry={entry} />
        <PatternCredit project={entry} />
      </Deferred>
      {isWriting && (
        <NoteSheet entryId={entry.id} onClose={() => setIsWriting(false)} />
      )}
    </ScrollScreen>
  );
});

/** The frame of a tap draws only the counter, which reads the store itself. */
function DeferredEntryView({ entry }: { entry: NotebookEntry }): ReactElement {
  return <EntryView entry={useDeferredValue(entry)} />;
}

export function EntryScreen({
  route,
}: ScreenProps<'NotebookEntry'>): ReactElement {
  return (
    <EntryLoader entryId={route.params.entryId}>
      {entry => <DeferredEntryView key={entry.id} entry={entry} />}
    </EntryLoader>
  );
}
