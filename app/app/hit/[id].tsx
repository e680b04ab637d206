import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { OfflineBanner } from '@/components/shell/banners';
import { Unloaded } from '@/components/shell/Unloaded';
import { BackHeader, Card, PageTitle, Screen, Text } from '@/components/ui';
import { useOnline } from '@/hooks';
import { useAppSelector } from '@/hooks/useStore';
import { useI18n } from '@/i18n';
import { failureOf, OFFLINE } from '@/services/failure';
import { useMarkHitMutation } from '@/store/api';

export default function Hit(): ReactElement {
  const { t, format } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const online = useOnline();
  const kept = useAppSelector((state) => state.alerts.inbox?.items.find((hit) => hit.id === id));
  // Marking returns the hit, so one that the phone has not listed yet opens too.
  const [markHit, marked] = useMarkHitMutation();
  const hit = kept ?? marked.data;
  const read = kept?.read;

  useEffect(() => {
    if (online && !read) void markHit({ id, read: true });
  }, [id, online, read, markHit]);

  const failure = online ? marked.error && failureOf(marked.error) : OFFLINE;
  const refresh = async (): Promise<void> => void (await markHit({ id, read: true }));
  return (
    <Screen header={<BackHeader title={t('alerts.inbox')} />}>
      <OfflineBanner />
      {hit ? (
        <>
          <PageTitle badge={t('alerts.announced', { date: format.date(hit.date) })} title={hit.title} />
          <Card variant="gold">
            <Text variant="label" tone="gold">
              {t('alerts.window')}
            </Text>
            <Text variant="heading">{format.span({ from: hit.windowStart, to: hit.windowEnd })}</Text>
          </Card>
          <Text>{hit.text}</Text>
        </>
      ) : (
        <Unloaded state={{ loading: !failure, failure, refresh }} />
      )}
    </Screen>
  );
}
