import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { t } from '../i18n';
import { EmptyState } from './ui';

/** The state of a screen whose record is gone or hidden from the viewer. */
export function NotFoundState(
  props: Pick<
    ComponentProps<typeof EmptyState>,
    'icon' | 'title' | 'message' | 'action'
  >,
): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      action={{
        label: t('Go back'),
        variant: 'secondary',
        onPress: navigation.goBack,
      }}
      {...props}
    />
  );
}
