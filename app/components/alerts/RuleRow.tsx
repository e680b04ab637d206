import type { AlertRule, Goal } from '@astro/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FailureBanner } from '@/components/shell/banners';
import { Row, Switch, type IconName } from '@/components/ui';
import { useOnline, useProfile, useToday } from '@/hooks';
import { useI18n } from '@/i18n';
import { useUpdateAlertMutation } from '@/store/api';
import { space } from '@/theme';
import { hasEnded } from './draft';

const ICONS: Record<Goal, IconName> = {
  risk: 'trending-up',
  purchase: 'shopping-bag',
  favourable_run: 'sunrise',
  custom: 'edit-3',
};

export function RuleRow({ rule }: { rule: AlertRule }): ReactElement {
  const { t, format } = useI18n();
  const online = useOnline();
  const ended = hasEnded(rule, useToday());
  const name = useProfile(rule.profileId)?.name ?? '';
  const [updateAlert, update] = useUpdateAlertMutation();
  const goal = rule.customText ?? t(`alerts.goals.${rule.goal}`);
  const details = [
    name,
    rule.channels.map((channel) => t(`alerts.channels.${channel}`)).join(', '),
    rule.endsOn && t(ended ? 'alerts.ended' : 'alerts.until', { date: format.date(rule.endsOn) }),
  ];
  const edit = (): void => router.push(`/alert/${rule.id}`);
  return (
    <View testID="alert-rule">
      <View style={styles.line}>
        <Row
          icon={ICONS[rule.goal]}
          title={goal}
          subtitle={details.filter(Boolean).join(' · ')}
          trailing={null}
          onPress={edit}
          style={styles.row}
        />
        <Switch
          label={t('alerts.toggle', { goal, name })}
          value={update.isLoading ? !rule.active : rule.active}
          disabled={!online}
          // One that has ended needs a new date first.
          onChange={(active) => (ended ? edit() : void updateAlert({ id: rule.id, active }))}
        />
      </View>
      <FailureBanner error={update.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  row: { flex: 1 },
});
