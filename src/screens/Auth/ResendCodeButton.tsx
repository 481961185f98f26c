import { useState, type ReactElement } from 'react';
import { Button, showErrorToast, showToast } from '../../components/ui';
import { t } from '../../i18n';

export function ResendCodeButton({
  successMessage = t('New code sent'),
  onResend,
}: {
  successMessage?: string;
  onResend: () => Promise<unknown>;
}): ReactElement {
  const [isSending, setIsSending] = useState(false);

  async function handlePress(): Promise<void> {
    setIsSending(true);
    await onResend().then(
      () => showToast(successMessage, { tone: 'success' }),
      showErrorToast,
    );
    setIsSending(false);
  }

  return (
    <Button
      label={t('Send a new code')}
      variant="link"
      size="small"
      loading={isSending}
      onPress={handlePress}
    />
  );
}
