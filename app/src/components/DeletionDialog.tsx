import { useMutation } from '@tanstack/react-query';
import { Dialog } from './Dialog';
import { FailureBanner } from './FailureBanner';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  send: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before deleting something, and closes once the server has done it. */
export function DeletionDialog({ confirmLabel, send, onClose, ...words }: Props) {
  const { mutate, isPending, error } = useMutation({ mutationFn: send, onSuccess: onClose });
  return (
    <Dialog
      {...words}
      visible
      confirm={{ label: confirmLabel, tone: 'danger', busy: isPending, onPress: mutate }}
      onDismiss={onClose}
    >
      <FailureBanner error={error} />
    </Dialog>
  );
}
