import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectSavedPattern } from '../../store/savedPatternsSlice';
import { useSavePattern } from '../../components/patterns/useSavePattern';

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
      variant="secondary"
      size="small"
      className={className}
      onPress={() => navigation.navigate('PatternReader', { projectId })}
    />
  ) : (
    <Button
      variant="secondary"
      size="small"
      className={className}
      {...getButtonProps(t('Save offline'))}
    />
  );
}
