import { useState, type ReactElement } from 'react';
import { Dialog, Group, Icon, Row, SwitchRow, Text } from '@/components/ui';
import { useUser } from '@/hooks';
import { usePush } from '@/hooks/usePush';
import { useI18n } from '@/i18n';
import type { AlertDraft } from './draft';

interface ChannelsProps {
  draft: AlertDraft;
  onChange: (change: Partial<AlertDraft>) => void;
}

export function Channels({ draft, onChange }: ChannelsProps): ReactElement {
  const { t } = useI18n();
  const user = useUser();
  const { permission, ask } = usePush();
  const [explaining, setExplaining] = useState(false);
  const denied = permission === 'denied';

  async function prompt(): Promise<void> {
    setExplaining(false);
    if ((await ask()) === 'granted') onChange({ push: true });
  }

  return (
    <Group
      label={t('alerts.channel')}
      note={
        denied && (
          <Text variant="small" tone="muted" role="status">
            {t('alerts.pushDenied')}
          </Text>
        )
      }
    >
      <SwitchRow
        icon="bell"
        title={t('alerts.channels.push')}
        subtitle={t('alerts.pushHint')}
        value={draft.push}
        // Push that was chosen on another device can still be turned off here.
        disabled={denied && !draft.push}
        onChange={(push) => (push && permission !== 'granted' ? setExplaining(true) : onChange({ push }))}
      />
      <SwitchRow
        icon="mail"
        title={t('alerts.channels.email')}
        subtitle={user?.email}
        value={draft.email}
        onChange={(email) => onChange({ email })}
      />
      <Row
        icon="inbox"
        title={t('alerts.channels.inbox')}
        subtitle={t('alerts.inboxHint')}
        trailing={<Icon name="check" tone="gold" />}
      />
      <Dialog
        visible={explaining}
        title={t('alerts.permissionTitle')}
        message={t('alerts.permissionText')}
        confirmLabel={t('alerts.permissionContinue')}
        cancelLabel={t('alerts.permissionLater')}
        onConfirm={prompt}
        onCancel={() => setExplaining(false)}
      />
    </Group>
  );
}
