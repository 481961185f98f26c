import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { ClipPlayer } from './ClipPlayer';
import { PlayerFrame } from './PlayerFrame';

export function ClipViewerScreen({
  route,
}: ScreenProps<'ClipViewer'>): ReactElement {
  return (
    <ThemeProvider preference="dark">
      <PlayerFrame>
        {isMuted => <ClipPlayer uri={route.params.uri} isMuted={isMuted} />}
      </PlayerFrame>
    </ThemeProvider>
  );
}
