import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReportScreen } from '@/components/match/ReportScreen';
import { Unloaded } from '@/components/shell/Unloaded';
import { BackHeader, Screen } from '@/components/ui';
import { useMatch } from '@/hooks';
import { useI18n } from '@/i18n';

export default function MatchReport(): ReactElement {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { match, ...state } = useMatch(id);
  if (match) return <ReportScreen match={match} />;
  return (
    <Screen header={<BackHeader title={t('match.report')} />}>
      <Unloaded state={state} />
    </Screen>
  );
}
