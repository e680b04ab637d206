import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AlertEditor } from '@/components/alerts/AlertEditor';
import { Unloaded } from '@/components/shell/Unloaded';
import { BackHeader, Screen } from '@/components/ui';
import { useAlerts } from '@/hooks';
import { useI18n } from '@/i18n';

/** `/alert/new` adds a rule. */
export default function EditAlert(): ReactElement {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const rules = useAlerts();
  const rule = rules.items.find((candidate) => candidate.id === id);
  if (rule || id === 'new') return <AlertEditor rule={rule} />;
  return (
    <Screen header={<BackHeader title={t('alerts.editTitle')} />}>
      <Unloaded state={rules} />
    </Screen>
  );
}
