import { loginSchema } from '@woolgather/domain/users/requests';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Banner,
  Button,
  FormTextField,
  ScrollScreen,
  Text,
  useSchemaForm,
} from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useSignInMutation } from '../../services/authEndpoints';
import {
  getErrorCode,
  getErrorMessage,
  type ApiFailure,
} from '../../services/errors';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectDeviceToken } from '../../store/signInsSlice';
import {
  CURRENT_PASSWORD_INPUT,
  NEXT_FIELD_INPUT,
  USERNAME_INPUT,
} from './inputProps';
import { PlatformSignInButton } from './PlatformSignInButton';
import { WelcomeArt } from './WelcomeArt';

function describeRevocation(revocation: ApiFailure): string {
  return revocation.code === 'unauthorized'
    ? t('You were signed out. Sign in to pick up where you left off.')
    : getErrorMessage(revocation);
}

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const store = useAppStore();
  const revocation = useAppSelector(state => state.session.revocation);
  const [signIn, { error, isUninitialized }] = useSignInMutation();
  const form = useSchemaForm(
    loginSchema,
    { username: '', password: '' },
    'onSubmit',
  );
  const { submitForm, isSubmitting } = useSubmit(form, request =>
    signIn({
      ...request,
      deviceToken: selectDeviceToken(store.getState(), request.username),
    }),
  );
  const appealAction =
    getErrorCode(error ?? revocation) === 'suspended'
      ? {
          label: t('Contact us'),
          onPress: () => navigation.navigate('Contact'),
        }
      : undefined;

  return (
    <ScrollScreen hero={<WelcomeArt />}>
      <View>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
          {t('Woolgather')}
        </Text>
        <Text tone="soft">
          {t('Share what you make. Find what to make next.')}
        </Text>
      </View>
      {revocation && isUninitialized && (
        <Banner
          icon={WarningCircleIcon}
          title={describeRevocation(revocation)}
          action={appealAction}
        />
      )}
      <View className="gap-4">
        <FormTextField
          control={form.control}
          name="username"
          label={t('Username')}
          onSubmitEditing={() => form.setFocus('password')}
          {...USERNAME_INPUT}
          {...NEXT_FIELD_INPUT}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('Password')}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
          {...CURRENT_PASSWORD_INPUT}
        />
        {error && (
          <Banner
            tone="danger"
            icon={WarningCircleIcon}
            title={getErrorMessage(error)}
            action={appealAction}
          />
        )}
      </View>
      <View className="gap-2">
        <Button
          label={t('Sign in')}
          loading={isSubmitting}
          onPress={submitForm}
        />
        <PlatformSignInButton />
        <View className="-mx-3 flex-row flex-wrap justify-between">
          <Button
            label={t('Create account')}
            variant="link"
            size="small"
            onPress={() => navigation.navigate('Register')}
          />
          <Button
            label={t('Forgot password?')}
            variant="ghost"
            size="small"
            onPress={() =>
              navigation.navigate('ForgotPassword', {
                username: form.getValues('username'),
              })
            }
          />
        </View>
      </View>
    </ScrollScreen>
  );
}
