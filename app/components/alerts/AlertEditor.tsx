import { addDays, GOALS, type AlertRule } from '@astro/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { FailureBanner, OfflineBanner } from '@/components/shell/banners';
import { DeleteDialog } from '@/components/shell/DeleteDialog';
import { ProfileChoices } from '@/components/shell/ProfileChoices';
import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import {
  BackHeader,
  Button,
  Card,
  Choices,
  goBack,
  Labelled,
  MomentField,
  Screen,
  SwitchRow,
} from '@/components/ui';
import { useActiveProfile, useOnline, useToday } from '@/hooks';
import { useI18n } from '@/i18n';
import { useCreateAlertMutation, useDeleteAlertMutation, useUpdateAlertMutation } from '@/store/api';
import { space } from '@/theme';
import { Channels } from './Channels';
import { CustomGoal } from './CustomGoal';
import { checkDraft, draftOf, hasEnded, type AlertDraft } from './draft';

const SUGGESTED_DAYS = 90;

/** Edits a rule, or without one makes a new rule. */
export function AlertEditor({ rule }: { rule?: AlertRule }): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const online = useOnline();
  const profileId = useActiveProfile()?.id ?? '';
  const [createAlert, creation] = useCreateAlertMutation();
  const [updateAlert, update] = useUpdateAlertMutation();
  const [deleteAlert] = useDeleteAlertMutation();
  const [initial] = useState(() => draftOf(rule, profileId));
  const [draft, setDraft] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const guard = useLeaveGuard(!shallowEqual(draft, initial));

  // A rule that stopped only because its date passed starts again with a new one.
  const active = !rule || rule.active || hasEnded(rule, today);
  const { input, errors } = checkDraft(draft, active, today);
  const shown = submitted ? errors : {};
  const edit = (change: Partial<AlertDraft>): void => setDraft((current) => ({ ...current, ...change }));

  function leave(): void {
    guard.release();
    goBack();
  }

  async function save(): Promise<void> {
    setSubmitted(true);
    if (!input) return;
    const { data } = await (rule ? updateAlert({ ...input, id: rule.id }) : createAlert(input));
    if (data) leave();
  }

  return (
    <Screen header={<BackHeader title={t(rule ? 'alerts.editTitle' : 'alerts.newTitle')} />}>
      <OfflineBanner />
      <ProfileChoices
        label={t('alerts.profile')}
        value={draft.profileId}
        onChange={(id) => edit({ profileId: id })}
      />
      <View style={styles.stack}>
        <Labelled label={t('alerts.goal')} hint={t(`alerts.goalHints.${draft.goal}`)}>
          <Choices
            label={t('alerts.goal')}
            options={GOALS.map((value) => ({ value, label: t(`alerts.goals.${value}`) }))}
            value={draft.goal}
            onChange={(goal) => edit({ goal })}
          />
        </Labelled>
        {draft.goal === 'custom' && (
          <CustomGoal
            value={draft.customText}
            error={shown.customText}
            onChange={(customText) => edit({ customText })}
          />
        )}
      </View>
      <Channels draft={draft} onChange={edit} />
      <Card variant="list">
        <SwitchRow
          icon="calendar"
          title={t('alerts.hasEnd')}
          value={draft.hasEnd}
          onChange={(hasEnd) => edit({ hasEnd, endsOn: draft.endsOn || addDays(today, SUGGESTED_DAYS) })}
        />
        {draft.hasEnd && (
          <View style={styles.date}>
            <MomentField
              mode="date"
              label={t('alerts.endsOn')}
              value={draft.endsOn}
              error={shown.endsOn}
              earliest={today}
              onChange={(endsOn) => edit({ endsOn })}
            />
          </View>
        )}
      </Card>
      <View style={styles.stack}>
        <FailureBanner error={creation.error ?? update.error} />
        <Button
          label={t('common.save')}
          busy={creation.isLoading || update.isLoading}
          disabled={!online}
          onPress={save}
        />
        {rule && (
          <Button
            label={t('alerts.delete')}
            variant="danger"
            disabled={!online}
            onPress={() => setDeleting(true)}
          />
        )}
      </View>
      {rule && deleting && (
        <DeleteDialog
          title={t('alerts.deleteTitle')}
          message={t('alerts.deleteText')}
          remove={() => deleteAlert(rule.id)}
          onDeleted={leave}
          onClose={() => setDeleting(false)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  date: { padding: space.md, paddingTop: space.xs },
});
