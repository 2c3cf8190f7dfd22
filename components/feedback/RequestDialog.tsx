import { useState, type ComponentProps, type ReactNode } from 'react';

import { getFailureMessage } from '@/utils/apiFailure';

import { ConfirmDialog } from './ConfirmDialog';

interface RequestDialogProps extends Pick<
  ComponentProps<typeof ConfirmDialog>,
  'title' | 'message' | 'confirmLabel' | 'isDestructive'
> {
  /** Sends the request. The dialog closes if it resolves, and shows the failure if it rejects. */
  onConfirm: () => Promise<void>;
  describeFailure?: (error: unknown) => string;
  onClose: () => void;
}

/** A ConfirmDialog that holds the loading and failure state of its request. */
export function RequestDialog({
  onConfirm,
  describeFailure = getFailureMessage,
  onClose,
  ...dialogProps
}: RequestDialogProps): ReactNode {
  const [isSending, setIsSending] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();

  async function sendRequest(): Promise<void> {
    setIsSending(true);
    setFailureMessage(undefined);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setFailureMessage(describeFailure(error));
    }
    setIsSending(false);
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={isSending}
      failureMessage={failureMessage}
      onConfirm={() => void sendRequest()}
      onCancel={onClose}
    />
  );
}
