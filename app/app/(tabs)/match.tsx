import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MatchCard } from '@/components/match/MatchCard';
import { ListScreen } from '@/components/shell/ListScreen';
import { Button, EmptyState, PageTitle } from '@/components/ui';
import { useMatches, useOnline } from '@/hooks';
import { useI18n } from '@/i18n';

export default function MatchTab(): ReactElement {
  const { t } = useI18n();
  const online = useOnline();
  return (
    <ListScreen
      list={useMatches()}
      row={(match) => <MatchCard match={match} />}
      empty={<EmptyState icon="heart" title={t('match.emptyTitle')} text={t('match.emptyText')} />}
    >
      <PageTitle badge={t('match.badge')} title={t('match.title')} lead={t('match.lead')} />
      <Button
        icon="plus"
        label={t('match.start')}
        disabled={!online}
        onPress={() => router.push('/match/new')}
      />
    </ListScreen>
  );
}
