import type { CreateKalRequest } from '@woolgather/domain/kals/requests';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ListGroup, ToggleRow, useConfirm } from '../../components/ui';
import { usePremiumAction } from '../../hooks/usePremiumAction';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import type { KalFormValues } from './KalForm';

interface KalOptionsProps {
  control: Control<KalFormValues, unknown, CreateKalRequest>;
  wasMystery: boolean;
  canRequirePremium: boolean;
}

export function KalOptions({
  control,
  wasMystery,
  canRequirePremium,
}: KalOptionsProps): ReactElement {
  const { premium } = useViewer();
  const confirm = useConfirm();
  const runPremium = usePremiumAction();
  const { field: mystery } = useController({ control, name: 'mystery' });
  const { field: premiumOnly } = useController({
    control,
    name: 'premiumOnly',
  });

  async function handleMysteryChange(isChecked: boolean): Promise<void> {
    const question = {
      title: t('Reveal the mystery?'),
      message: t(
        'Once you save, every maker sees all clues, photos, chat and the target project. They can’t be unseen.',
      ),
      confirmLabel: t('Switch Mystery off'),
      destructive: true,
    };
    if (isChecked || !wasMystery || (await confirm(question))) {
      mystery.onChange(isChecked);
    }
  }

  function handlePremiumOnlyChange(isChecked: boolean): void {
    if (isChecked) {
      const reason = t('Premium members can host Premium-only KALs.');
      runPremium({ benefit: 'kals', reason }, () => premiumOnly.onChange(true));
    } else {
      premiumOnly.onChange(false);
    }
  }

  return (
    <ListGroup>
      <ToggleRow
        icon={QuestionIcon}
        title={t('Mystery KAL')}
        subtitle={t(
          'Clues unlock on their day, and no one sees photos or chat from further ahead by accident.',
        )}
        checked={mystery.value}
        onChange={handleMysteryChange}
      />
      <ToggleRow
        icon={premium ? CrownSimpleIcon : LockSimpleIcon}
        title={t('Premium only')}
        subtitle={
          canRequirePremium
            ? t('Only Premium members can join.')
            : t('Can’t be turned on after others have joined.')
        }
        disabled={!canRequirePremium}
        checked={premiumOnly.value}
        onChange={handlePremiumOnlyChange}
      />
    </ListGroup>
  );
}
