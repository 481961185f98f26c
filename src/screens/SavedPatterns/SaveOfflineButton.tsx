import { useNavigation } from '@react-navigation/native';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectSavedPattern } from '../../store/savedPatternsSlice';
import { useSavePattern } from './useSavePattern';

interface SaveOfflineButtonProps {
  projectId: string;
  className?: string;
}

export function SaveOfflineButton({
  projectId,
  className,
}: SaveOfflineButtonProps): ReactElement {
  const navigation = useNavigation();
  const copy = useAppSelector(
    state => selectSavedPattern(state, projectId)?.copy,
  );
  const { getButtonProps } = useSavePattern(projectId);

  return copy ? (
    <Button
      label={t('Open saved')}
      icon={BookOpenTextIcon}
      className={className}
      onPress={() => navigation.navigate('PatternReader', { projectId })}
    />
  ) : (
    <Button
      icon={DownloadSimpleIcon}
      className={className}
      {...getButtonProps(t('Save offline'))}
    />
  );
}
