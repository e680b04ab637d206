import { LIMITS, type Profile } from '@astro/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PartnerChoices } from '@/components/match/PartnerChoices';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { FailureBanner, OfflineBanner } from '@/components/shell/banners';
import { ProfileChoices } from '@/components/shell/ProfileChoices';
import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import { BackHeader, Button, Group, Row, Screen, Section, Text } from '@/components/ui';
import { useOnline, useProfiles } from '@/hooks';
import { useI18n } from '@/i18n';
import { useCreateMatchMutation } from '@/store/api';
import { space } from '@/theme';

export default function NewMatch(): ReactElement {
  const { t } = useI18n();
  const online = useOnline();
  const profiles = useProfiles();
  const [createMatch, creation] = useCreateMatchMutation();
  const [baseProfileId, setBase] = useState(profiles.find(({ relation }) => relation === 'self')?.id);
  const [partnerIds, setPartners] = useState<string[]>([]);
  const [adding, setAdding] = useState<{ unsaved: boolean }>();
  const guard = useLeaveGuard(adding?.unsaved ?? false);
  const accountFull = profiles.length >= LIMITS.profiles;

  function chooseBase(id: string): void {
    setBase(id);
    setPartners(partnerIds.filter((other) => other !== id));
  }

  function added({ id }: Profile): void {
    setPartners((chosen) => [...chosen, id].slice(0, LIMITS.partners));
    setAdding(undefined);
  }

  async function compare(): Promise<void> {
    if (!baseProfileId) return;
    const { data } = await createMatch({ baseProfileId, partnerIds });
    if (data) router.replace(`/match/${data.id}`);
  }

  const footer = (
    <View style={styles.footer}>
      <FailureBanner error={creation.error} />
      <Text variant="small" tone="muted" center aria-live="polite">
        {t('match.chosen', { chosen: partnerIds.length, most: LIMITS.partners })}
      </Text>
      <Button
        label={t('match.compare')}
        busy={creation.isLoading}
        disabled={!online || partnerIds.length === 0}
        onPress={compare}
      />
    </View>
  );

  return (
    <Screen header={<BackHeader title={t('match.start')} />} footer={!adding && footer}>
      {adding ? (
        <Section
          title={t('match.addPartner')}
          action={<Button variant="quiet" label={t('common.cancel')} onPress={() => setAdding(undefined)} />}
        >
          <ProfileForm relation="partner" onEdit={(unsaved) => setAdding({ unsaved })} onSaved={added} />
        </Section>
      ) : (
        <>
          <OfflineBanner />
          <ProfileChoices label={t('match.base')} value={baseProfileId} onChange={chooseBase} />
          <Group label={t('match.partners')}>
            <PartnerChoices
              candidates={profiles.filter(({ id }) => id !== baseProfileId)}
              chosen={partnerIds}
              onChange={setPartners}
            />
            <Row
              icon="plus"
              tone="gold"
              title={t('match.addPartner')}
              subtitle={accountFull ? t('errors.profile_limit') : undefined}
              disabled={!online || accountFull || partnerIds.length >= LIMITS.partners}
              onPress={() => setAdding({ unsaved: false })}
            />
          </Group>
        </>
      )}
      {guard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.lg },
});
