import type { Project } from '@woolgather/domain/projects/records';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { listSharedYarns } from '@woolgather/domain/suggestions/pairing';
import {
  keepsLightnessOrder,
  proposeYarns,
} from '@woolgather/domain/suggestions/proposal';
import type { Inventory } from '@woolgather/domain/suggestions/supplies';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { ShoppingBagIcon } from 'phosphor-react-native/src/icons/ShoppingBag';
import { useMemo, useState, type ReactElement } from 'react';
import { SharedYarnNote } from '../../components/stash/SharedYarnNote';
import { getYarnTitle } from '../../components/stash/stashText';
import { StashYarnPicker } from '../../components/stash/StashYarnPicker';
import {
  Banner,
  Button,
  ListGroup,
  ScrollScreen,
  Section,
  Text,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStartDraft } from '../../hooks/useStartDraft';
import { t } from '../../i18n';
import { createDraftFromProject } from '../../store/draftFromProject';
import { PairingRow } from './PairingRow';
import { PaletteComparison } from './PaletteComparison';

interface YarnProposalProps {
  header: ReactElement;
  project: Project;
  inventory: Inventory<StashYarn>;
}

export function YarnProposal({
  header,
  project,
  inventory,
}: YarnProposalProps): ReactElement {
  const startDraft = useStartDraft();
  const { closeScreen } = useCloseScreen();
  const proposal = useMemo(
    () => proposeYarns(inventory, project.yarns),
    [inventory, project.yarns],
  );
  const [ownPicks, setOwnPicks] = useState<Record<number, StashYarn | null>>(
    {},
  );
  const [editedIndex, setEditedIndex] = useState<number>();
  const picks = proposal.map((yarn, index) =>
    index in ownPicks ? ownPicks[index] : yarn,
  );

  function pickYarn(index: number, yarn: StashYarn | null): void {
    setOwnPicks({ ...ownPicks, [index]: yarn });
    setEditedIndex(undefined);
  }

  function handleStartDraft(): void {
    startDraft(createDraftFromProject(project, picks));
    // Otherwise Back, after publishing, would propose the same project in other yarns.
    closeScreen();
  }

  function renderPicker(index: number): ReactElement {
    const projectYarn = project.yarns[index];
    const pick = picks[index];
    return (
      <StashYarnPicker
        visible
        title={t('Yarn for {{color}}', {
          color: getYarnTitle(projectYarn),
        })}
        weight={projectYarn.weight}
        targetHex={projectYarn.colorHex}
        neededYards={projectYarn.yardsNeeded}
        selectedIds={pick ? [pick.id] : []}
        footer={
          <Button
            label={t('I’ll buy this one')}
            icon={ShoppingBagIcon}
            variant="secondary"
            onPress={() => pickYarn(index, null)}
          />
        }
        onSelect={yarn => pickYarn(index, yarn)}
        onClose={() => setEditedIndex(undefined)}
      />
    );
  }

  return (
    <ScrollScreen
      header={header}
      footer={<Button label={t('Start a draft')} onPress={handleStartDraft} />}
    >
      <PaletteComparison
        designColors={project.yarns.map(yarn => yarn.colorHex)}
        ownColors={project.yarns.map(
          (yarn, index) => (picks[index] ?? yarn).colorHex,
        )}
      />
      {!keepsLightnessOrder(project.yarns, picks) && (
        <Banner
          icon={CircleHalfIcon}
          title={t('Light and dark trade places')}
          message={t(
            'With these yarns, the pattern will read differently from the design.',
          )}
        />
      )}
      <Section
        title={t('Your yarns')}
        trailing={
          <Text variant="micro" tone="soft">
            {t('Tap one to change it')}
          </Text>
        }
      >
        <ListGroup>
          {project.yarns.map((projectYarn, index) => (
            <PairingRow
              key={index}
              projectYarn={projectYarn}
              stashYarn={picks[index]}
              onPress={() => setEditedIndex(index)}
            />
          ))}
          {listSharedYarns(project.yarns, picks).map(shared => (
            <SharedYarnNote key={shared.yarn.id} shared={shared} />
          ))}
        </ListGroup>
        {picks.some((pick, index) => pick?.id !== proposal[index]?.id) && (
          <Button
            label={t('Undo my changes')}
            variant="link"
            size="small"
            onPress={() => setOwnPicks({})}
          />
        )}
      </Section>
      <Text variant="caption" tone="soft">
        {t(
          'This starts a new draft with these yarns and credits the pattern. Nothing leaves your stash until you publish.',
        )}
      </Text>
      {editedIndex !== undefined && renderPicker(editedIndex)}
    </ScrollScreen>
  );
}
