import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { OverlayProvider, showToast } from '../components/ui';
import { useDevice } from '../contexts/DeviceContext';
import { usePreferences } from '../hooks/usePreferences';
import { subscribeToNotices } from '../services/notices';
import { UpdateRequiredScreen } from '../screens/Launch/UpdateRequiredScreen';
import { useAppSelector } from '../store/hooks';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';
import { GuestEffects } from './GuestEffects';
import { MemberEffects } from './MemberEffects';
import { isRouteOpen, navigationRef } from './navigationRef';
import { GuestStack, MemberStack } from './Stacks';
import { usePendingLink } from './usePendingLink';

const VERIFY_STATE = { routes: [{ name: 'Tabs' }, { name: 'Verify' }] };

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.ink,
        border: colors.line,
        notification: colors.accent,
      },
    }),
    [scheme, colors],
  );
}

function ThemedNavigator(): ReactElement {
  const { splash } = useDevice();
  const theme = useNavigationTheme();
  const isSignedIn = useAppSelector(({ session }) => session.viewer !== null);
  const startsOnVerify = useAppSelector(
    ({ session }) => session.isNewSignIn && !session.viewer?.verified,
  );
  const [isReady, setIsReady] = useState(false);
  const [isVerifyOpen, setIsVerifyOpen] = useState(startsOnVerify);
  useEffect(
    () =>
      subscribeToNotices(({ message, tone }) => showToast(message, { tone })),
    [],
  );
  usePendingLink(isReady && isSignedIn && !isVerifyOpen);

  function handleReady(): void {
    setIsReady(true);
    splash.hide();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={startsOnVerify ? VERIFY_STATE : undefined}
      onReady={handleReady}
      onStateChange={() => setIsVerifyOpen(isRouteOpen('Verify'))}
    >
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <OverlayProvider>
        {isSignedIn ? <MemberStack /> : <GuestStack />}
        {isSignedIn ? <MemberEffects /> : <GuestEffects />}
      </OverlayProvider>
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactElement {
  const isUpdateRequired = useAppSelector(
    state => state.connection.isUpdateRequired,
  );
  return (
    <ThemeProvider preference={usePreferences().theme}>
      {isUpdateRequired ? <UpdateRequiredScreen /> : <ThemedNavigator />}
    </ThemeProvider>
  );
}
