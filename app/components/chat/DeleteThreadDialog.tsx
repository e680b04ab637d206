import type { ReactElement } from 'react';
import { Banner, Dialog } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useStore';
import { useI18n } from '@/i18n';
import { failureOf } from '@/services/failure';
import { useDeleteThreadMutation } from '@/store/api';
import { discarded } from '@/store/chat/conversations';
import type { ThreadSummary } from '@/store/chat/selectors';

export function DeleteThreadDialog({
  thread,
  onClose,
}: {
  thread: ThreadSummary;
  onClose: () => void;
}): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const [deleteThread, { isLoading, error }] = useDeleteThreadMutation();

  async function confirm(): Promise<void> {
    if (thread.unsaved) dispatch(discarded(thread.id));
    else if ((await deleteThread(thread.id)).error) return;
    onClose();
  }

  return (
    <Dialog
      visible
      destructive
      title={t('chat.deleteTitle')}
      message={t('chat.deleteText', { title: thread.title })}
      confirmLabel={t('common.delete')}
      busy={isLoading}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {error ? <Banner kind="error" text={t(`errors.${failureOf(error).code}`)} /> : null}
    </Dialog>
  );
}
