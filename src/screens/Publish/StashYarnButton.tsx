import {
  toProjectYarn,
  type PickedProjectYarn,
} from '@woolgather/domain/stash/project-yarn';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import { useState, type ReactElement } from 'react';
import { StashYarnPicker } from '../../components/stash/StashYarnPicker';
import { Button } from '../../components/ui';
import { t } from '../../i18n';

export function StashYarnButton({
  onPick,
}: {
  onPick: (yarn: PickedProjectYarn) => void;
}): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Button
        label={t('From my stash')}
        icon={YarnIcon}
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => setIsPicking(true)}
      />
      <StashYarnPicker
        visible={isPicking}
        title={t('From my stash')}
        onSelect={yarn => {
          setIsPicking(false);
          onPick(toProjectYarn(yarn));
        }}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
