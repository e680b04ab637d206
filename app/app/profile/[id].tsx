import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProfileScreen } from '@/components/profile/ProfileScreen';
import { NotFound } from '@/components/shell/NotFound';
import { useProfile } from '@/hooks';

export default function EditProfile(): ReactElement {
  const profile = useProfile(useLocalSearchParams<{ id: string }>().id);
  return profile ? <ProfileScreen profile={profile} /> : <NotFound />;
}
