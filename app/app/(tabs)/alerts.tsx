import { LIMITS } from '@astro/contract';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HitRow } from '@/components/alerts/HitRow';
import { RuleRow } from '@/components/alerts/RuleRow';
import { ListScreen } from '@/components/shell/ListScreen';
import { Unloaded } from '@/components/shell/Unloaded';
import { Banner, Button, Card, EmptyState, PageTitle, Text } from '@/components/ui';
import { useAlerts, useInbox, useOnline } from '@/hooks';
import { useAppDispatch } from '@/hooks/useStore';
import { useI18n } from '@/i18n';
import { refreshInbox } from '@/store/sync';
import { space } from '@/theme';

export default function AlertsTab(): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const rules = useAlerts();
  const inbox = useInbox();
  const full = rules.items.length >= LIMITS.alertRules;

  // A tab stays mounted, and hits arrive while another is in front.
  useFocusEffect(useCallback(() => dispatch(refreshInbox()), [dispatch]));

  return (
    <ListScreen
      list={{ ...inbox, refresh: async () => void (await Promise.all([rules.refresh(), inbox.refresh()])) }}
      row={(hit) => <HitRow hit={hit} />}
      empty={<EmptyState icon="inbox" title={t('alerts.emptyTitle')} text={t('alerts.emptyText')} />}
    >
      <PageTitle badge={t('alerts.badge')} title={t('alerts.title')} lead={t('alerts.lead')} />
      {rules.failure && !inbox.failure && <Unloaded state={rules} />}
      {rules.items.length > 0 && (
        <Card variant="list">
          {rules.items.map((rule) => (
            <RuleRow key={rule.id} rule={rule} />
          ))}
        </Card>
      )}
      {full && <Banner text={t('errors.alert_limit')} />}
      <Button
        icon="plus"
        label={t('alerts.add')}
        disabled={!online || full}
        onPress={() => router.push('/alert/new')}
      />
      <Text variant="heading" heading={2} style={styles.inbox}>
        {t('alerts.inbox')}
      </Text>
    </ListScreen>
  );
}

const styles = StyleSheet.create({ inbox: { marginTop: space.lg } });
