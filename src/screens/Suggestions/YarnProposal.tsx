import type { Project } from '@woolgather/domain/projects/records';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { getPlannedEntry } from '@woolgather/domain/suggestions/entry-yarns';
import { pickYarns } from '@woolgather/domain/suggestions/picks';
import {
  listPlannedColors,
  planYarns,
} from '@woolgather/domain/suggestions/plan';
import { keepsLightnessOrder } from '@woolgather/domain/suggestions/proposal';
import type { SuggestionMode } from '@woolgather/domain/suggestions/requests';
import { scaleYarns } from '@woolgather/domain/suggestions/sizing';
import {
  listAllSupplies,
  type Inventory,
} from '@woolgather/domain/suggestions/supplies';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PreviewHero } from '../../components/color/ProjectPreview';
import { getStartLabel } from '../../components/notebook/entryText';
import { useStartEntry } from '../../components/notebook/useStartEntry';
import { ReservedYarnToggle } from '../../components/stash/ReservedYarnToggle';
import {
  Banner,
  Button,
  Column,
  ListGroup,
  ScrollScreen,
  Section,
  Text,
} from '../../components/ui';
import { t } from '../../i18n';
import { AmountSection, AS_MADE } from './AmountSection';
import { SwapRow } from './PairingRow';
import { SubstitutePicker } from './SubstitutePicker';

interface YarnProposalProps {
  header: ReactElement;
  project: Project;
  inventory: Inventory<StashYarn>;
  mode?: SuggestionMode;
  swapIndex?: number;
}

export function YarnProposal({
  header,
  project,
  inventory,
  mode,
  swapIndex,
}: YarnProposalProps): ReactElement {
  const startEntry = useStartEntry();
  const [amount, setAmount] = useState(AS_MADE);
  // Null for a yarn that the member will buy.
  const [ownPickIds, setOwnPickIds] = useState<Record<number, string | null>>(
    {},
  );
  const [editedIndex, setEditedIndex] = useState(swapIndex);

  const yarns = useMemo(
    () => scaleYarns(project.yarns, amount.factor),
    [project.yarns, amount.factor],
  );
  // From the maker's lengths, so that another size shows a shortfall instead of changing the colors.
  const proposal = useMemo(
    () => pickYarns(inventory, project.yarns, mode),
    [inventory, project.yarns, mode],
  );
  const picks = proposal.map((proposedYarn, index) =>
    index in ownPickIds
      ? (listAllSupplies(inventory).find(
          ({ yarn }) => yarn.id === ownPickIds[index],
        )?.yarn ?? null)
      : proposedYarn,
  );
  const plan = planYarns(inventory, yarns, picks);

  function pickYarn(index: number, yarn: StashYarn | null): void {
    setOwnPickIds({ ...ownPickIds, [index]: yarn?.id ?? null });
    setEditedIndex(undefined);
  }

  function addToNotebook(status: 'queued' | 'active'): void {
    startEntry(
      {
        ...getPlannedEntry({ ...project, yarns }, plan),
        size: amount.size ?? project.size,
        status,
      },
      // Otherwise Back would propose the same project in other yarns.
      { replacesScreen: true },
    );
  }

  return (
    <ScrollScreen
      header={header}
      hero={
        <Column className="pb-2">
          <PreviewHero
            label={t('Preview in your yarn')}
            project={project}
            colors={listPlannedColors(yarns, plan)}
          />
        </Column>
      }
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('Add to queue')}
            variant="secondary"
            className="min-w-[45%] grow"
            onPress={() => addToNotebook('queued')}
          />
          <Button
            label={getStartLabel(project.craft)}
            className="min-w-[45%] grow"
            onPress={() => addToNotebook('active')}
          />
        </View>
      }
    >
      <AmountSection project={project} amount={amount} onChange={setAmount} />
      <Section
        title={t('Your yarns')}
        trailing={
          <Text variant="micro" tone="soft">
            {t('Tap one to swap it')}
          </Text>
        }
      >
        <ListGroup>
          {yarns.map((projectYarn, index) => (
            <SwapRow
              key={index}
              projectYarn={projectYarn}
              substitute={plan[index]}
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </ListGroup>
        {!keepsLightnessOrder(yarns, picks) && (
          <Banner
            icon={CircleHalfIcon}
            title={t('Light and dark trade places')}
            message={t(
              'With these yarns, the pattern will read differently from the design.',
            )}
          />
        )}
        {picks.some((pick, index) => pick?.id !== proposal[index]?.id) && (
          <Button
            label={t('Undo my changes')}
            variant="link"
            size="small"
            onPress={() => setOwnPickIds({})}
          />
        )}
        <ReservedYarnToggle />
        <Text variant="caption" tone="soft">
          {t(
            'Your notebook sets these lengths aside. They leave your stash only when you finish.',
          )}
        </Text>
      </Section>
      {editedIndex !== undefined && editedIndex < yarns.length && (
        <SubstitutePicker
          inventory={inventory}
          projectYarn={yarns[editedIndex]}
          pick={picks[editedIndex]}
          onSelect={yarn => pickYarn(editedIndex, yarn)}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
