import type { ReactElement } from 'react';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { BrandHeader, IconButton, PageTitle, Screen } from '@/components/ui';
import { useSignOut } from '@/hooks';
import { useI18n } from '@/i18n';

/** Saving gives the account its own profile, and the navigator then opens Today. */
export default function Onboarding(): ReactElement {
  const { t } = useI18n();
  const signOut = useSignOut();
  return (
    <Screen
      header={
        <BrandHeader>
          <IconButton icon="log-out" tone="muted" label={t('profile.signOut')} onPress={signOut} />
        </BrandHeader>
      }
    >
      <PageTitle title={t('profile.welcomeTitle')} lead={t('profile.welcomeLead')} />
      <ProfileForm relation="self" />
    </Screen>
  );
}
