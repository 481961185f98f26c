import { PlusSquareIcon } from 'phosphor-react-native/src/icons/PlusSquare';
import { memo, type ReactElement } from 'react';
import { Header, IconButton } from '../../components/ui';
import { useStartDraft } from '../../hooks/useStartDraft';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { t } from '../../i18n';
import { ActivityButton } from '../Activity/ActivityButton';
import { MessagesButton } from '../Messages/MessagesButton';

export const HomeHeader = memo(function HomeHeaderContent(): ReactElement {
  const startDraft = useStartDraft();
  const runVerified = useVerifiedAction();
  return (
    <Header
      variant="root"
      title={t('Woolgather')}
      actions={
        <>
          <IconButton
            icon={PlusSquareIcon}
            label={t('Publish a project')}
            onPress={() => runVerified(startDraft)}
          />
          <ActivityButton />
          <MessagesButton />
        </>
      }
    />
  );
});
