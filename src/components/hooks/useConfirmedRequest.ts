import { showErrorToast, useConfirm } from '../ui';
import type { ConfirmOptions } from '../ui/useConfirm';

/** Returns a function that asks, sends the request and shows a failure. It resolves to whether the request succeeded. */
export function useConfirmedRequest(): (
  options: ConfirmOptions,
  sendRequest: () => { unwrap: () => Promise<unknown> },
) => Promise<boolean> {
  const confirm = useConfirm();
  return async (options, sendRequest) => {
    if (!(await confirm({ destructive: true, ...options }))) {
      return false;
    }
    try {
      await sendRequest().unwrap();
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
