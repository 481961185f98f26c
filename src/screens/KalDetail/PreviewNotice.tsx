import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import type { ReactElement } from 'react';
import { Banner } from '../../components/ui';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import type { JoinedKal } from './kalPermissions';
import { usePreviewMenu } from './memberPreview';

export function PreviewNotice({ kal }: { kal: JoinedKal }): ReactElement {
  const openPreviewMenu = usePreviewMenu(kal);
  return (
    <Banner
      tone="accent"
      icon={EyeIcon}
      title={t('Viewing as a member')}
      message={t('On {{date}}, at {{percent}}%', {
        date: formatDate(kal.today),
        percent: kal.membership.progress,
      })}
      action={{ label: t('Change'), onPress: openPreviewMenu }}
    />
  );
}
