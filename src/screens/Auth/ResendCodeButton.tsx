import { useState, type ReactElement } from 'react';
import { Button, showErrorToast, showToast } from '../../components/ui';
import { t } from '../../i18n';

export function ResendCodeButton({
  onResend,
}: {
  onResend: () => Promise<unknown>;
}): ReactElement {
  const [isSending, setIsSending] = useState(false);

  async function handlePress(): Promise<void> {
    setIsSending(true);
    await onResend().then(
      () => showToast(t('New code sent'), { tone: 'success' }),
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
