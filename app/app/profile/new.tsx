import type { ReactElement } from 'react';
import { ProfileScreen } from '@/components/profile/ProfileScreen';
import { useSwitchProfile } from '@/hooks';

export default function NewProfile(): ReactElement {
  const switchProfile = useSwitchProfile();
  return <ProfileScreen onSaved={({ id }) => switchProfile(id)} />;
}
