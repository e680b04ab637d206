import type { ReactElement } from 'react';
import { DeleteDialog } from '@/components/shell/DeleteDialog';
import { useAppDispatch } from '@/hooks/useStore';
import { useI18n } from '@/i18n';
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
  const [deleteThread] = useDeleteThreadMutation();
  return (
    <DeleteDialog
      title={t('chat.deleteTitle')}
      message={t('chat.deleteText', { title: thread.title })}
      remove={async () => {
        if (!thread.unsaved) return deleteThread(thread.id);
        dispatch(discarded(thread.id));
        return {};
      }}
      onClose={onClose}
    />
  );
}
