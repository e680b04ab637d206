import { useState, type ReactElement, type ReactNode } from 'react';
import { Dialog } from '@/components/ui';
import { useI18n } from '@/i18n';
import { FailureBanner } from './banners';

interface DeleteDialogProps {
  title: string;
  message: string;
  confirmLabel?: string;
  confirmDisabled?: boolean;
  remove: () => PromiseLike<{ error?: unknown }>;
  onDeleted?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before a deletion, and stays open with the reason if it fails. Mount it to show it. */
export function DeleteDialog({
  remove,
  onDeleted,
  onClose,
  confirmLabel,
  children,
  ...dialog
}: DeleteDialogProps): ReactElement {
  const { t } = useI18n();
  const [attempt, setAttempt] = useState<{ busy?: boolean; error?: unknown }>({});

  async function confirm(): Promise<void> {
    setAttempt({ busy: true });
    const { error } = await remove();
    setAttempt({ error });
    if (error) return;
    onClose();
    onDeleted?.();
  }

  return (
    <Dialog
      {...dialog}
      visible
      destructive
      busy={attempt.busy}
      confirmLabel={confirmLabel ?? t('common.delete')}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {children}
      <FailureBanner error={attempt.error} />
    </Dialog>
  );
}
