import {
  listFittingYarns,
  proposeKits,
  type Kit,
} from '@woolgather/domain/kals/kits';
import type { KalDetail } from '@woolgather/domain/kals/records';
import type { EntryYarn } from '@woolgather/domain/notebook/records';
import { sumUsedYards } from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import { useMemo, useState, type ReactElement } from 'react';
import {
  toEntryFields,
  toEntryYarns,
  useKalEntry,
} from '../../components/kals/kalEntry';
import { KalLoader } from '../../components/kals/KalLoader';
import { useKalLock } from '../../components/kals/useKalLock';
import {
  Banner,
  Button,
  ErrorState,
  Header,
  IconButton,
  ScrollScreen,
  Section,
  showErrorToast,
  showToast,
  SkeletonRows,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStash } from '../../hooks/useStash';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useJoinKalMutation } from '../../services/kalEndpoints';
import { useAppDispatch } from '../../store/hooks';
import {
  changeNotebookEntry,
  createNotebookEntry,
} from '../../store/notebook/entryThunks';
import { KitChoices } from './KitChoices';
import { KitYarns } from './KitYarns';

function KitFooter({
  kal,
  kit,
}: {
  kal: KalDetail;
  kit: Kit<StashYarn>;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { closeScreen } = useCloseScreen();
  const { runUnlocked } = useKalLock(kal);
  const entry = useKalEntry(kal);
  const [joinKal, { isLoading }] = useJoinKalMutation();

  function saveKit(): void {
    const yarns = toEntryYarns(kal, kit, entry?.yarns);
    dispatch(
      entry
        ? changeNotebookEntry(entry.id, { yarns })
        : createNotebookEntry({ ...toEntryFields(kal), yarns }),
    );
    showToast(
      kit.includes(null)
        ? t('Kit saved. What you lack is on your shopping list')
        : t('Your kit is set aside in your notebook'),
      { tone: 'success' },
    );
    closeScreen();
  }

  return kal.membership ? (
    <Button
      label={
        entry?.yarns.length ? t('Replace my kit') : t('Set this kit aside')
      }
      onPress={saveKit}
    />
  ) : (
    <Button
      label={t('Join with this kit')}
      loading={isLoading}
      onPress={() =>
        runUnlocked(() =>
          joinKal({ kalId: kal.id }).unwrap().then(saveKit, showErrorToast),
        )
      }
    />
  );
}

/** The lengths that the KAL's own entry has set aside are free for its new kit. */
function releaseEntryYarns(
  stash: StashYarn[],
  entryYarns: EntryYarn[] = [],
): StashYarn[] {
  return stash.map(yarn => ({
    ...yarn,
    reservedYards: Math.max(
      yarn.reservedYards - sumUsedYards(entryYarns, yarn.id),
      0,
    ),
  }));
}

function KitPicker({
  kal,
  yarns,
}: {
  kal: KalDetail;
  yarns: StashYarn[];
}): ReactElement {
  const { supplies } = kal;
  const entryYarns = useKalEntry(kal)?.yarns;
  const stash = useMemo(
    () => releaseEntryYarns(yarns, entryYarns),
    [yarns, entryYarns],
  );
  const kits = useMemo(() => proposeKits(supplies, stash), [supplies, stash]);
  const [chosenIds, setChosenIds] = useState(() =>
    entryYarns?.length
      ? entryYarns.map(yarn => yarn.stashYarnId)
      : kits[0]?.map(yarn => yarn?.id),
  );
  const [isGrayscale, setIsGrayscale] = useState(false);
  const kit = supplies.yarns.map(
    (need, index) =>
      listFittingYarns(need, stash).find(
        yarn => yarn.id === chosenIds?.[index],
      ) ?? null,
  );
  const chooseKit = (chosenKit: Kit<StashYarn>): void =>
    setChosenIds(chosenKit.map(yarn => yarn?.id));

  return (
    <ScrollScreen
      header={
        <Header
          title={t('Pick my kit')}
          subtitle={kal.name}
          actions={
            <IconButton
              icon={CircleHalfIcon}
              weight={isGrayscale ? 'fill' : 'regular'}
              label={
                isGrayscale ? t('Show in color') : t('Show in black and white')
              }
              onPress={() => setIsGrayscale(!isGrayscale)}
            />
          }
        />
      }
      footer={<KitFooter kal={kal} kit={kit} />}
    >
      {kits.length > 0 ? (
        <Section title={t('From your stash')}>
          <KitChoices
            kits={kits}
            selectedKit={kit}
            isGrayscale={isGrayscale}
            onSelect={chooseKit}
          />
        </Section>
      ) : (
        <Banner
          icon={YarnIcon}
          title={t('Nothing in your stash fits yet')}
          message={t(
            'Go on anyway, and these colors go on your shopping list.',
          )}
        />
      )}
      <KitYarns
        supplies={supplies}
        stash={stash}
        kit={kit}
        isGrayscale={isGrayscale}
        onChange={chooseKit}
      />
    </ScrollScreen>
  );
}

export function KalKitScreen({ route }: ScreenProps<'KalKit'>): ReactElement {
  const { yarns, error, refetch } = useStash();
  return yarns ? (
    <KalLoader kalId={route.params.kalId}>
      {kal => <KitPicker kal={kal} yarns={yarns} />}
    </KalLoader>
  ) : (
    <ScrollScreen header={<Header title={t('Pick my kit')} />}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonRows count={4} />
      )}
    </ScrollScreen>
  );
}
