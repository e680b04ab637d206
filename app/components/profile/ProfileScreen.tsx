import type { Profile } from '@astro/contract';
import { useState, type ReactElement } from 'react';
import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import { BackHeader, goBack, Screen, Text } from '@/components/ui';
import { useI18n } from '@/i18n';
import { ProfileForm, type ProfileFormProps } from './ProfileForm';

/** The editor as a screen of its own. It asks before typed details are lost, and goes back once they are saved. */
export function ProfileScreen({
  profile,
  onSaved,
}: Pick<ProfileFormProps, 'profile' | 'onSaved'>): ReactElement {
  const { t } = useI18n();
  const [unsaved, setUnsaved] = useState(false);
  const guard = useLeaveGuard(unsaved);

  function finish(result: Profile): void {
    guard.release();
    onSaved?.(result);
    goBack();
  }

  return (
    <Screen header={<BackHeader title={t(profile ? 'profile.editTitle' : 'profile.newTitle')} />}>
      {!profile && <Text tone="muted">{t('profile.newLead')}</Text>}
      <ProfileForm profile={profile} onEdit={setUnsaved} onSaved={finish} />
      {guard.dialog}
    </Screen>
  );
}
