import { useNavigation } from '@react-navigation/native';
import type { IconProps } from 'phosphor-react-native';
import { AppleLogoIcon } from 'phosphor-react-native/src/icons/AppleLogo';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { Button, showErrorToast } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import {
  queryPlatformAvailability,
  useExchangeCodeMutation,
  useSignInWithPlatformMutation,
} from '../../services/authEndpoints';
import { getErrorCode } from '../../services/errors';

function FilledAppleLogo(props: IconProps): ReactElement {
  return <AppleLogoIcon {...props} weight="fill" />;
}

/** Renders nothing unless the server has a provider. */
export function PlatformSignInButton(): ReactElement | null {
  const navigation = useNavigation();
  const { platformAuth } = useDevice();
  const { data: availability } = useQuery(queryPlatformAvailability());
  const [exchangeCode] = useExchangeCodeMutation();
  const [signInWithPlatform] = useSignInWithPlatformMutation();
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function signIn(): Promise<void> {
    const nonce = createUuid();
    const authorization = await platformAuth.authorize(nonce);
    if (!authorization) {
      return;
    }
    const { identityToken } = await exchangeCode(authorization).unwrap();
    const { error } = await signInWithPlatform({
      identityToken,
      nonce,
      requestId: createUuid(),
    });
    if (getErrorCode(error) === 'username_required') {
      navigation.navigate('ChooseUsername', { identityToken, nonce });
    } else if (error) {
      throw error;
    }
  }

  async function handlePress(): Promise<void> {
    setIsSigningIn(true);
    await signIn().catch(showErrorToast);
    setIsSigningIn(false);
  }

  return availability?.available ? (
    <Button
      label={t('Sign in with Apple')}
      icon={FilledAppleLogo}
      variant="secondary"
      loading={isSigningIn}
      onPress={handlePress}
    />
  ) : null;
}
