import type { CreateStashYarnRequest } from '@woolgather/domain/stash/requests';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { usePhotoUpload } from '../../components/hooks/usePhotoUpload';
import { PhotoField } from '../../components/PhotoField';
import { YarnFields } from '../../components/stash/YarnFields';
import type { YarnFormValues } from '../../components/stash/yarnForm';
import {
  Button,
  Header,
  OfflineBanner,
  ScrollScreen,
  showSubmitError,
  type ButtonProps,
} from '../../components/ui';
import { t } from '../../i18n';

interface SubmitAction extends Pick<ButtonProps, 'label' | 'variant'> {
  onSubmit: (yarn: CreateStashYarnRequest) => Promise<void>;
}

interface YarnFormProps {
  title: string;
  form: UseFormReturn<YarnFormValues, unknown, CreateStashYarnRequest>;
  actions: SubmitAction[];
  children?: ReactNode;
}

/** The layout that adding and editing a yarn share. */
export function YarnForm({
  title,
  form,
  actions,
  children,
}: YarnFormProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [pendingLabel, setPendingLabel] = useState<string>();
  const photo = useController({ control: form.control, name: 'photoUrl' });
  const upload = usePhotoUpload(({ url }) => photo.field.onChange(url));

  // A new id means that the form has started on another yarn.
  const yarnId = useWatch({ control: form.control, name: 'id' });
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [yarnId]);

  async function runAction({ label, onSubmit }: SubmitAction): Promise<void> {
    Keyboard.dismiss();
    setPendingLabel(label);
    await form.handleSubmit(yarn =>
      onSubmit(yarn).catch(error => showSubmitError(form, error)),
    )();
    setPendingLabel(undefined);
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(action => (
        <Button
          key={action.label}
          label={action.label}
          variant={action.variant}
          loading={pendingLabel === action.label}
          disabled={
            upload.isUploading ||
            (pendingLabel ?? action.label) !== action.label
          }
          className="max-w-full grow"
          onPress={() => runAction(action)}
        />
      ))}
    </View>
  );

  return (
    <ScrollScreen
      header={<Header variant="close" title={title} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <OfflineBanner message={t('You can save once you’re back online.')} />
      <YarnFields form={form} onPhotoSampled={upload.uploadPhoto} />
      <PhotoField
        label={t('Photo')}
        url={photo.field.value ?? null}
        error={photo.fieldState.error?.message}
        upload={upload}
        onRemove={() => photo.field.onChange(null)}
      />
      {children}
    </ScrollScreen>
  );
}
