import type { User } from '@astro/contract';
import { useState, type ReactElement } from 'react';
import { FailureBanner } from '@/components/shell/banners';
import { DeleteDialog } from '@/components/shell/DeleteDialog';
import { Banner, Group, Row, SwitchRow } from '@/components/ui';
import { useOnline } from '@/hooks';
import { useI18n } from '@/i18n';
import { useClearHistoryMutation, useUpdateUserMutation } from '@/store/api';

export function ConversationsGroup({ user }: { user: User }): ReactElement {
  const { t } = useI18n();
  const online = useOnline();
  const [updateUser, update] = useUpdateUserMutation();
  const [clearHistory, clearing] = useClearHistoryMutation();
  const [confirming, setConfirming] = useState(false);
  return (
    <Group
      label={t('settings.conversations')}
      note={
        <>
          <FailureBanner error={update.error} />
          {clearing.isSuccess && <Banner kind="success" text={t('settings.cleared')} />}
        </>
      }
    >
      {/* It moves only once the backend agrees: "off" must never show while questions are still stored. */}
      <SwitchRow
        icon="archive"
        title={t('settings.saveChats')}
        subtitle={t(user.saveChats ? 'settings.saveChatsOn' : 'settings.saveChatsOff')}
        value={user.saveChats}
        disabled={!online}
        onChange={(saveChats) => void updateUser({ saveChats })}
      />
      <Row
        icon="trash-2"
        title={t('settings.clearHistory')}
        disabled={!online}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <DeleteDialog
          title={t('settings.clearTitle')}
          message={t('settings.clearText')}
          confirmLabel={t('settings.clearConfirm')}
          remove={() => clearHistory()}
          onClose={() => setConfirming(false)}
        />
      )}
    </Group>
  );
}
